import type { ReactNode } from 'react';

export interface TabProps {
  memberId: string;
  name: string;
  header: ReactNode;
}
