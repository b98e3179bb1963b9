import type { Brief } from '@andante/contract/brief';
import type { Page } from '@andante/contract/paging';
import type {
  AfterVisit,
  Draft,
  SavedDraft,
  UnfinishedSummary,
} from '@andante/contract/summaries';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { paging } from './queryClient';
import { useSavedIfMember } from './savedCopies';

const UNFINISHED_KEY = ['visits', 'unfinishedSummaries'];

export const useBrief = (visitId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'brief', visitId],
    queryFn: () => http.get<Brief>(`/appointments/${visitId}/brief`),
    // An allergy may have just been added in the chart.
    staleTime: 0,
  });
};

export const useAfterVisit = (visitId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'summary', visitId],
    queryFn: () => http.get<AfterVisit>(`/appointments/${visitId}/summary`),
    ...useSavedIfMember(),
  });
};

export const useVisitNote = (visitId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'note', visitId],
    queryFn: () => http.get<{ note: string }>(`/appointments/${visitId}/note`),
  });
};

export const useUnfinishedSummaries = () => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: UNFINISHED_KEY,
    queryFn: ({ pageParam }) =>
      http.get<Page<UnfinishedSummary>>('/unfinished-summaries', {
        after: pageParam,
      }),
    ...paging,
  });
};

/** Never served from the cache, so that writing can't resume from an old copy. */
export const useSavedDraft = (visitId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['summaryDraft', visitId],
    queryFn: () => http.get<SavedDraft>(`/appointments/${visitId}/draft`),
    gcTime: 0,
  });
};

// Saving and sending take turns, so that a slow save can't undo a later one.
const writingScope = (visitId: string) => ({ id: `summary of ${visitId}` });

/** `onSaved` is called even if the screen has been left by then. */
export const useSaveDraft = (
  visitId: string,
  onSaved: (draft: Partial<Draft>) => void,
) => {
  const { http, queryClient } = useClient();
  const draftKey = ['summaryDraft', visitId];

  return useMutation({
    scope: writingScope(visitId),
    mutationFn: (draft: Partial<Draft>) =>
      http.put<SavedDraft>(`/appointments/${visitId}/draft`, draft),
    onSuccess: (saved, draft) => {
      if (
        queryClient.getQueryData<SavedDraft>(draftKey)?.state !== saved.state
      ) {
        queryClient.invalidateQueries({ queryKey: UNFINISHED_KEY });
      }
      queryClient.invalidateQueries({ queryKey: ['visits', 'note', visitId] });
      // With the screen closed, this would start a copy that outlives it.
      queryClient.setQueryData<SavedDraft>(draftKey, shown => shown && saved);
      onSaved(draft);
    },
  });
};

export const useSendSummary = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useMutation({
    scope: writingScope(visitId),
    mutationFn: (draft: Draft) =>
      http.put(`/appointments/${visitId}/summary`, draft),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['visits'] }),
  });
};
