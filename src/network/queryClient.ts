import type { Page } from '@andante/contract/paging';
import {
  focusManager,
  type InfiniteData,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import type { Services } from '../shared/services/services';
import { isRefusal } from '../utils/apiError';

export const createQueryClient = ({ connectivity, device }: Services) => {
  onlineManager.setEventListener(connectivity.subscribe);
  focusManager.setEventListener(device.onFrontChange);

  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // By default an offline mutation waits in memory, so a cancel could land after its deadline.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
};

/** Spread into `useInfiniteQuery` for any route that answers with a Page. */
export const paging = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { next: string | null }) => page.next,
};

export const itemsOf = <Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] => data?.pages.flatMap(page => page.items) ?? [];

/** Fetches afresh, since an answer that is on its way may be from before the change. */
export const catchUp = async (queryClient: QueryClient, queryKey: string[]) => {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
};
