import type { Comfort, VisitComfortInput } from '@andante/contract/comfort';
import type {
  Answers,
  MemberWords,
  Preparation,
  StoryInput,
} from '@andante/contract/preparation';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { useSavedIfMember } from './savedCopies';

export const useMemberWords = (memberId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'preparation', 'usual', memberId],
    queryFn: () => http.get<MemberWords>(`/members/${memberId}/words`),
    ...useSavedIfMember(),
  });
};

export const usePreparation = (visitId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'preparation', visitId],
    queryFn: () =>
      http.get<Preparation>(`/appointments/${visitId}/preparation`),
    ...useSavedIfMember(),
  });
};

/** Changes go one at a time, so that the last of several quick taps wins. */
const usePreparationChange = <Input = void>(
  send: (input: Input) => Promise<void>,
) => {
  const { queryClient } = useClient();

  return useMutation({
    scope: { id: 'preparation' },
    mutationFn: send,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ['visits', 'preparation'] }),
  });
};

export const useSaveStory = () => {
  const http = useHttp();
  return usePreparationChange((story: StoryInput) =>
    http.put('/me/story', story),
  );
};

export const useSaveUsualComfort = () => {
  const http = useHttp();
  return usePreparationChange((comfort: Comfort) =>
    http.put('/me/comfort', comfort),
  );
};

export const useSaveVisitComfort = (visitId: string) => {
  const { http, queryClient } = useClient();

  return usePreparationChange(async (input: VisitComfortInput) => {
    await http.put(`/appointments/${visitId}/comfort`, input);

    // Shown ahead of the refetch, since the next tap builds on it.
    const { forEveryVisit, ...comfort } = input;
    const change = forEveryVisit
      ? { usualComfort: comfort, visitComfort: null }
      : { visitComfort: comfort };
    queryClient.setQueryData<Preparation>(
      ['visits', 'preparation', visitId],
      shown => shown && { ...shown, ...change },
    );
  });
};

export const useReturnToUsualComfort = (visitId: string) => {
  const http = useHttp();
  return usePreparationChange(() =>
    http.delete(`/appointments/${visitId}/comfort`),
  );
};

export const useSaveAnswers = (visitId: string) => {
  const http = useHttp();
  return usePreparationChange((answers: Answers) =>
    http.put(`/appointments/${visitId}/answers`, answers),
  );
};
