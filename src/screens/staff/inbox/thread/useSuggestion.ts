import { type ServiceId, serviceId } from '@andante/contract/services';
import { useDraft } from '../../../../shared/hooks/useDraft';

/** The visit attached to an unsent reply. It is kept for as long as the reply's words are. */
export const useSuggestion = (memberId: string) => {
  const [kept, keep] = useDraft(`suggestion:${memberId}`);
  const suggested = serviceId.safeParse(kept).data;

  return {
    suggestion: suggested && { serviceId: suggested },
    suggest: (id: ServiceId) => keep(id),
    dropSuggestion: () => keep(''),
  };
};
