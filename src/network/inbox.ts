import type { NamedPerson } from '@andante/contract/chat';
import type {
  AssignInput,
  InboxDetails,
  InboxEntry,
  InboxSummary,
  InboxView,
  SavedReply,
  SavedReplyInput,
  ThreadNote,
  ThreadNoteInput,
  VisitToPhone,
} from '@andante/contract/inbox';
import type { Page } from '@andante/contract/paging';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useHttp } from './client';
import { paging } from './queryClient';
import { useChange } from './useChange';
import { usePolling } from './usePolling';

export const useInbox = (view: InboxView, search = '') => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['inbox', 'threads', view, search],
    queryFn: ({ pageParam }) =>
      http.get<Page<InboxEntry>>('/inbox', { view, search, after: pageParam }),
    ...paging,
    ...usePolling(),
  });
};

export const useInboxSummary = () => {
  const http = useHttp();

  return useQuery({
    queryKey: ['inbox', 'summary'],
    queryFn: () => http.get<InboxSummary>('/inbox/summary'),
    ...usePolling(),
  });
};

export const useVisitsToPhone = () => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['inbox', 'toPhone'],
    queryFn: ({ pageParam }) =>
      http.get<Page<VisitToPhone>>('/inbox/to-phone', { after: pageParam }),
    ...paging,
  });
};

export const useInboxDetails = (memberId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['inbox', 'details', memberId],
    queryFn: () => http.get<InboxDetails>(`/inbox/${memberId}`),
    ...usePolling(),
  });
};

export const useCoordinators = () => {
  const http = useHttp();

  return useQuery({
    queryKey: ['coordinators'],
    queryFn: () => http.get<NamedPerson[]>('/coordinators'),
  });
};

export const useAssignThread = (memberId: string) =>
  useChange(['inbox'], (http, input: AssignInput) =>
    http.put(`/inbox/${memberId}/coordinator`, input),
  );

export const useMarkNoReplyNeeded = (memberId: string) =>
  useChange(['inbox'], (http, answersUpTo: number) =>
    http.post(`/inbox/${memberId}/no-reply`, { answersUpTo }),
  );

export const useThreadNotes = (memberId: string) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['inbox', 'notes', memberId],
    queryFn: ({ pageParam }) =>
      http.get<Page<ThreadNote>>(`/inbox/${memberId}/notes`, {
        after: pageParam,
      }),
    ...paging,
  });
};

/** `onAdded` runs even if the tab has been left by then. */
export const useAddThreadNote = (memberId: string, onAdded: () => void) =>
  useChange(['inbox'], async (http, note: ThreadNoteInput) => {
    await http.post(`/inbox/${memberId}/notes`, note);
    onAdded();
  });

export const useSavedReplies = () => {
  const http = useHttp();

  return useQuery({
    queryKey: ['savedReplies'],
    queryFn: () => http.get<SavedReply[]>('/saved-replies'),
  });
};

export const useSaveReply = (replyId: string) =>
  useChange(['savedReplies'], (http, reply: SavedReplyInput) =>
    http.put<SavedReply>(`/saved-replies/${replyId}`, reply),
  );

export const useDeleteSavedReply = (replyId: string) =>
  useChange(['savedReplies'], http => http.delete(`/saved-replies/${replyId}`));
