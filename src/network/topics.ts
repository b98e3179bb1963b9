import type { Topic, TopicCounts } from '@andante/contract/topics';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { savedOnPhone, useSavedIfMember } from './savedCopies';

const topicsKey = (visitId: string) => ['visits', 'topics', visitId];

/** A visit's topics in order, kept live for its member and its provider. */
export const useTopics = (visitId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: topicsKey(visitId),
    queryFn: () => http.get<Topic[]>(`/appointments/${visitId}/topics`),
    ...useSavedIfMember(),
  });
};

export const useTopicCounts = () => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'topicCounts'],
    queryFn: () => http.get<TopicCounts>('/topic-counts'),
    ...savedOnPhone,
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
      queryClient.invalidateQueries({ queryKey: ['visits', 'topicCounts'] });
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
