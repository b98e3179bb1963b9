import type {
  ArticleInput,
  ArticleSummary,
  EditableArticle,
  EditorListQuery,
} from '@andante/contract/articles';
import type { ReportedPage, ReportedQuery } from '@andante/contract/comments';
import type { Page } from '@andante/contract/paging';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { paging } from './queryClient';

export const useEditorArticles = (status: EditorListQuery['status']) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['editor', 'articles', status ?? 'all'],
    queryFn: ({ pageParam }) =>
      http.get<Page<ArticleSummary>>('/editor/articles', {
        status,
        after: pageParam,
      }),
    ...paging,
  });
};

export const useEditableArticle = (articleId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['editor', 'article', articleId],
    queryFn: () => http.get<EditableArticle>(`/editor/articles/${articleId}`),
  });
};

const useRefreshEditor = () => {
  const { queryClient } = useClient();

  return () => {
    queryClient.invalidateQueries({ queryKey: ['editor'] });
    queryClient.invalidateQueries({ queryKey: ['articles'] });
  };
};

/** `onSaved` runs even if the screen has been left by then. */
export const useSaveArticle = (onSaved: () => void) => {
  const http = useHttp();

  return useMutation({
    mutationFn: ({ id, ...article }: ArticleInput & { id: string }) =>
      http.put<EditableArticle>(`/editor/articles/${id}`, article),
    onSuccess: onSaved,
    // A refusal may mean that there is a newer revision to fetch.
    onSettled: useRefreshEditor(),
  });
};

export const useDeleteDraft = (onDeleted: () => void) => {
  const http = useHttp();

  return useMutation({
    mutationFn: (articleId: string) =>
      http.delete(`/editor/articles/${articleId}`),
    onSuccess: onDeleted,
    onSettled: useRefreshEditor(),
  });
};

export const useReportedComments = (status: ReportedQuery['status']) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['editor', 'comments', status],
    queryFn: ({ pageParam }) =>
      http.get<ReportedPage>('/editor/comments', { status, after: pageParam }),
    ...paging,
  });
};

export const useReviewComment = (commentId: string) => {
  const http = useHttp();

  return useMutation({
    mutationFn: (decision: { hidden: boolean }) =>
      http.put(`/editor/comments/${commentId}/review`, decision),
    onSuccess: useRefreshEditor(),
  });
};
