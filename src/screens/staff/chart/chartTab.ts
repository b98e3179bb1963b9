import type { ReactNode } from 'react';

export type ChartTab = 'overview' | 'records' | 'plan' | 'journal' | 'visits';

/** Each tab is a whole screen under the chart's header, since some scroll and some are paged lists. */
export interface ChartTabProps {
  memberId: string;
  header: ReactNode;
  onOpenTab(tab: ChartTab): void;
}
