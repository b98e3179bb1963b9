import type { JournalEntry, MoodPoint } from '@andante/contract/journal';
import type { Page } from '@andante/contract/paging';
import type { Plan } from '@andante/contract/plan';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { OutboxItem } from '../../shared/redux/reducers/outboxReducer';
import { holdsWords, type PlanWork } from '../../shared/redux/work/planWork';
import { hasCode } from '../../utils/apiError';
import type { Http } from '../http';
import { applyJournalWork, applyTick } from './applyPlanWork';
import type { SendTools } from './sendTools';

const request = (http: Http, work: PlanWork): Promise<void> => {
  if (work.kind === 'tick') {
    return http.put(`/action-items/${work.itemId}/tick`, {
      doneAt: work.doneAt,
    });
  }

  const { id, text, mood, sharedWithCareTeam } = work.entry;
  switch (work.kind) {
    case 'write':
      return http.post('/journal', work.entry);
    case 'edit':
      return http.put(`/journal/${id}`, { text, mood });
    case 'share':
      return http.put(`/journal/${id}/sharing`, { sharedWithCareTeam });
    case 'delete':
      return http.delete(`/journal/${id}`);
  }
};

const applyToCache = (queryClient: QueryClient, work: PlanWork) => {
  if (work.kind === 'tick') {
    queryClient.setQueriesData<Plan>(
      { queryKey: ['plan'] },
      plan => plan && applyTick(plan, work),
    );
    return;
  }

  queryClient.setQueriesData<MoodPoint[]>(
    { queryKey: ['journal', 'moods'] },
    moods => moods && applyJournalWork(moods, work),
  );
  queryClient.setQueriesData<InfiniteData<Page<JournalEntry>>>(
    { queryKey: ['journal', 'entries'] },
    journal =>
      journal && {
        ...journal,
        pages: journal.pages.map((page, index) =>
          work.kind === 'write' && index > 0
            ? page
            : { ...page, items: applyJournalWork(page.items, work) },
        ),
      },
  );
};

export const sendPlanWork = async (
  { http, queryClient }: SendTools,
  { work }: OutboxItem<PlanWork>,
): Promise<void> => {
  try {
    await request(http, work);
  } catch (error) {
    // Work on something that is gone needs nobody's attention, unless it holds their words.
    if (holdsWords(work) || !hasCode(error, 'not_found')) {
      throw error;
    }
  }

  // An answer already on its way is older than this work, and would undo it on screen.
  const queryKey = [work.kind === 'tick' ? 'plan' : 'journal'];
  await queryClient.cancelQueries({ queryKey });
  applyToCache(queryClient, work);
  queryClient.invalidateQueries({ queryKey });
};
