import type { Topic, UpcomingTopics } from '@andante/contract/topics';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { savedOnPhone, useSavedIfMember } from './savedCopies';

const UPCOMING_KEY = ['visits', 'upcomingTopics'];
const topicsKey = (visitId: string) => ['visits', 'topics', visitId];

export const useUpcomingTopics = () => {
  const http = useHttp();

  return useQuery({
    queryKey: UPCOMING_KEY,
    queryFn: () => http.get<UpcomingTopics>('/upcoming-topics'),
    ...savedOnPhone,
  });
};

/** A visit's topics in order, kept live. A member's start from Home's copy, so that they open at once and offline. */
export const useTopics = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useQuery({
    queryKey: topicsKey(visitId),
    queryFn: () => http.get<Topic[]>(`/appointments/${visitId}/topics`),
    initialDataUpdatedAt: 0,
    initialData: () =>
      queryClient.getQueryData<UpcomingTopics>(UPCOMING_KEY)?.[visitId],
    ...useSavedIfMember(),
  });
};

/** A request that answers with the whole list. */
const useListChange = <Input>(
  visitId: string,
  send: (input: Input) => Promise<Topic[]>,
) => {
  const { queryClient } = useClient();

  return useMutation({
    mutationFn: send,
    onSuccess: topics => {
      queryClient.setQueryData(topicsKey(visitId), topics);
      queryClient.invalidateQueries({ queryKey: UPCOMING_KEY });
    },
  });
};

export const useSaveTopic = (visitId: string) => {
  const http = useHttp();

  return useListChange(visitId, ({ id, text }: Pick<Topic, 'id' | 'text'>) =>
    http.put(`/appointments/${visitId}/topics/${id}`, { text }),
  );
};

export const useRemoveTopic = (visitId: string) => {
  const http = useHttp();

  return useListChange(visitId, (id: string) =>
    http.delete(`/appointments/${visitId}/topics/${id}`),
  );
};

export const usePutTopicFirst = (visitId: string) => {
  const http = useHttp();

  return useListChange(visitId, (id: string) =>
    http.post(`/appointments/${visitId}/topics/${id}/first`),
  );
};

type Tick = Pick<Topic, 'id' | 'isTicked'>;

/** The tick shows at once, and is taken back if it can't be saved. */
export const useTickTopic = (visitId: string) => {
  const { http, queryClient } = useClient();
  const queryKey = topicsKey(visitId);

  const show = ({ id, isTicked }: Tick) =>
    queryClient.setQueryData<Topic[]>(queryKey, topics =>
      topics?.map(topic => (topic.id === id ? { ...topic, isTicked } : topic)),
    );

  return useMutation({
    scope: { id: `ticks of ${visitId}` },
    mutationFn: ({ id, isTicked }: Tick) =>
      http.put(`/appointments/${visitId}/topics/${id}/tick`, { isTicked }),
    onMutate: async tick => {
      await queryClient.cancelQueries({ queryKey });
      show(tick);
    },
    onError: (_error, { id, isTicked }) => {
      show({ id, isTicked: !isTicked });
      queryClient.invalidateQueries({ queryKey });
    },
  });
};

export const useMarkTopicsRead = (visitId: string) => {
  const http = useHttp();

  return useMutation({
    mutationFn: (texts: string[]) =>
      http.post(`/appointments/${visitId}/topics-read`, { texts }),
  });
};
