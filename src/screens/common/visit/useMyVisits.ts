import { isUpcoming } from '@andante/contract/visitRules';
import { itemsOf } from '../../../network/queryClient';
import { useVisits } from '../../../network/visits';
import { useNow } from '../../../shared/hooks/useNow';

const RESORT_SECONDS = 30;

/** The member's two lists. A visit passes from one to the other as time goes by, offline too. */
export const useMyVisits = () => {
  const now = useNow(RESORT_SECONDS);
  const upcomingQuery = useVisits('upcoming');
  const pastQuery = useVisits('past');

  const listedUpcoming = itemsOf(upcomingQuery.data);
  const listedPast = itemsOf(pastQuery.data);
  const justEnded = listedUpcoming
    .filter(visit => !isUpcoming(visit, now))
    .filter(visit => !listedPast.some(({ id }) => id === visit.id))
    .reverse();

  return {
    upcoming: {
      query: upcomingQuery,
      visits: listedUpcoming.filter(visit => isUpcoming(visit, now)),
    },
    past: { query: pastQuery, visits: [...justEnded, ...listedPast] },
  };
};
