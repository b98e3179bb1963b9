import { usePreparation } from '../../../network/preparation';
import { useBrief } from '../../../network/summaries';
import { useTopics } from '../../../network/topics';
import { useVisit } from '../../../network/visits';
import { hasCode } from '../../../utils/apiError';

/** The brief's parts load side by side and show together, so that a missing allergy is never taken for none. */
export const useWholeBrief = (visitId: string) => {
  const visit = useVisit(visitId);
  const topics = useTopics(visitId);
  const preparation = usePreparation(visitId);
  const brief = useBrief(visitId);

  return {
    queries: [visit, topics, preparation, brief],
    hasMovedAway: hasCode(visit.error, 'not_found'),
    visit: visit.data,
    whole: brief.data &&
      topics.data &&
      preparation.data && {
        ...brief.data,
        topics: topics.data,
        preparation: preparation.data,
      },
  };
};
