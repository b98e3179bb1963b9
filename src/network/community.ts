import type {
  Article,
  ArticleSummary,
  FeedQuery,
  Like,
} from '@andante/contract/articles';
import type {
  Comment,
  CommenterBlock,
  CommentInput,
  ReportReason,
} from '@andante/contract/comments';
import type { Page } from '@andante/contract/paging';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { paging } from './queryClient';
import { useChange } from './useChange';

export const useFeed = ({ topic, search }: Omit<FeedQuery, 'after'> = {}) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['articles', 'feed', topic ?? 'all', search ?? ''],
    queryFn: ({ pageParam }) =>
      http.get<Page<ArticleSummary>>('/articles', {
        topic,
        search,
        after: pageParam,
      }),
    ...paging,
  });
};

export const useArticle = (articleId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['articles', 'one', articleId],
    queryFn: () => http.get<Article>(`/articles/${articleId}`),
  });
};

export const useSetLiked = (articleId: string) => {
  const { http, queryClient } = useClient();

  return useMutation({
    // Quick taps reach the server in the order they were made.
    scope: { id: `like ${articleId}` },
    mutationFn: (liked: boolean) =>
      liked
        ? http.put<Like>(`/articles/${articleId}/like`)
        : http.delete<Like>(`/articles/${articleId}/like`),
    onSuccess: async like => {
      const queryKey = ['articles', 'one', articleId];

      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData<Article>(
        queryKey,
        article => article && { ...article, ...like },
      );
      queryClient.invalidateQueries({ queryKey: ['articles', 'feed'] });
    },
  });
};

export const useComments = (articleId: string) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['articles', 'one', articleId, 'comments'],
    queryFn: ({ pageParam }) =>
      http.get<Page<Comment>>(`/articles/${articleId}/comments`, {
        after: pageParam,
      }),
    ...paging,
  });
};

/** `onPosted` runs even if the screen has been left by then. */
export const usePostComment = (articleId: string, onPosted: () => void) =>
  useChange(['articles'], async (http, comment: CommentInput) => {
    await http.post(`/articles/${articleId}/comments`, comment);
    onPosted();
  });

export const useDeleteComment = (commentId: string) =>
  useChange(['articles'], http => http.delete(`/comments/${commentId}`));

export const useReportComment = (commentId: string) =>
  useChange(['articles'], (http, reason: ReportReason) =>
    http.put(`/comments/${commentId}/report`, { reason }),
  );

export const useBlockCommenter = (commentId: string) =>
  useChange(['articles'], http => http.put(`/comments/${commentId}/block`));

export const useCommenterBlocks = () => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['articles', 'blocks'],
    queryFn: ({ pageParam }) =>
      http.get<Page<CommenterBlock>>('/commenter-blocks', { after: pageParam }),
    ...paging,
  });
};

export const useUnblock = (blockId: string) =>
  useChange(['articles'], http => http.delete(`/commenter-blocks/${blockId}`));
