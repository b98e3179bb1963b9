import type { Bill, PaymentMethod } from '@andante/contract/payments';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { CardDetails } from '../shared/services/cards.service';
import { useServices } from '../shared/services/services';
import { ApiError } from '../utils/apiError';
import { useClient, useHttp } from './client';

const cardsKey = (memberId = 'mine') => ['paymentMethods', memberId];

/** The signed-in member's saved cards, or those of the member that a coordinator names. */
export const useCards = (memberId?: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: cardsKey(memberId),
    queryFn: () => http.get<PaymentMethod[]>('/payment-methods', { memberId }),
  });
};

/** Every change answers with the whole list. */
const useCardChange = <Input>(
  change: (input: Input) => Promise<PaymentMethod[]>,
) => {
  const { queryClient } = useClient();

  return useMutation({
    mutationFn: change,
    onSuccess: cards => queryClient.setQueryData(cardsKey(), cards),
  });
};

export const NO_CARD_PROCESSOR =
  'This version of Andante can’t save cards. Update the app, or message your coordinator.';

const cardRefused = (message: string) =>
  new ApiError(402, { code: 'card_refused', message });

export const useAddCard = () => {
  const http = useHttp();
  const { cards } = useServices();

  return useCardChange(async (details: CardDetails) => {
    if (!cards) {
      throw cardRefused(NO_CARD_PROCESSOR);
    }
    const card = await cards.tokenize(details).catch(({ message }: Error) => {
      throw cardRefused(message);
    });
    return http.post('/payment-methods', card);
  });
};

export const useChooseDefaultCard = () => {
  const http = useHttp();
  return useCardChange((cardId: string) =>
    http.post(`/payment-methods/${cardId}/default`),
  );
};

export const useRemoveCard = () => {
  const http = useHttp();
  return useCardChange((cardId: string) =>
    http.delete(`/payment-methods/${cardId}`),
  );
};

export const useBill = () => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'bill'],
    queryFn: () => http.get<Bill>('/bill'),
  });
};
