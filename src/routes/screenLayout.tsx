import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CoveredContext, useIsCovered } from '../shared/hooks/useIsCovered';

const CoveredWhenLeft = ({ children }: { children: ReactNode }) => {
  const isCovered = useIsCovered();
  const isFocused = useIsFocused();

  return (
    <CoveredContext value={isCovered || !isFocused}>{children}</CoveredContext>
  );
};

/** A tapped notification can open another screen at any time, and a sheet must not stay above that. */
export const screenLayout = ({ children }: { children: ReactNode }) => (
  <CoveredWhenLeft>{children}</CoveredWhenLeft>
);
