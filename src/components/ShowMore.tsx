import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Button } from './Button';

/** Fetches the next page of a list. Draws nothing at its end. */
export const ShowMore = ({
  query,
}: {
  query: UseInfiniteQueryResult<unknown>;
}) =>
  query.hasNextPage && (
    <Button
      title="Show more"
      variant="soft"
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
