import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { notLoadedArt } from '../assets/art/scenes';
import { messageOf } from '../utils/apiError';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';
import { Column } from './Layout';
import { ErrorNote } from './Note';
import { Text } from './Text';

export type Progress = Pick<
  UseQueryResult,
  'error' | 'isPaused' | 'isFetching'
> & {
  refetch(): unknown;
};

/** Several queries as one, for `NotLoaded`. */
export const allOf = (queries: Progress[]): Progress => ({
  error: queries.find(query => query.error)?.error ?? null,
  isPaused: queries.some(query => query.isPaused),
  isFetching: queries.some(query => query.isFetching),
  refetch: () => queries.forEach(query => query.refetch()),
});

const OFFLINE_MESSAGE = 'This will load as soon as you’re back online.';

/** Stands in for data that isn't here: loading, offline, or failed with a retry. */
export const NotLoaded = ({
  query,
  compact,
}: {
  query: Progress;
  compact?: boolean;
}) => {
  if (query.isPaused) {
    return compact ? (
      <Text color="muted">{OFFLINE_MESSAGE}</Text>
    ) : (
      <EmptyState
        art={notLoadedArt}
        title="You’re offline"
        message={OFFLINE_MESSAGE}
      />
    );
  }
  if (!query.error) {
    return <Loading />;
  }

  const retry = (
    <Button
      title="Try again"
      variant={compact ? 'soft' : 'primary'}
      compact={compact}
      busy={query.isFetching}
      onPress={query.refetch}
    />
  );
  return compact ? (
    <Column gap={8}>
      <ErrorNote error={query.error} />
      {retry}
    </Column>
  ) : (
    <EmptyState
      art={notLoadedArt}
      title="That didn’t load"
      message={messageOf(query.error)}
    >
      {retry}
    </EmptyState>
  );
};

interface Props<Data> {
  query: Progress & { data: Data | undefined };
  /** For one part of a screen: no artwork. */
  compact?: boolean;
  children(data: Data): ReactNode;
}

export const QueryState = <Data,>({ query, compact, children }: Props<Data>) =>
  query.data === undefined ? (
    <NotLoaded query={query} compact={compact} />
  ) : (
    children(query.data)
  );
