import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../shared/hooks/useDevice';
import { useTheme } from '../styles/theme';

export interface Refreshable {
  isStale: boolean;
  isRefetchError: boolean;
  refetch(options?: { cancelRefetch: boolean }): Promise<unknown>;
}

/** Refetches a screen's queries on a pull, and the stale ones when the screen comes back into view. */
export const usePullToRefresh = (queries: Refreshable[]) => {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);
  const latest = useRef(queries);
  latest.current = queries;

  useFocusEffect(
    useCallback(() => {
      latest.current
        .filter(query => query.isStale)
        .forEach(query => query.refetch({ cancelRefetch: false }));
    }, []),
  );

  const refresh = async () => {
    setIsPulled(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsPulled(false);
  };

  if (queries.length === 0) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
};
