import type { JournalEntry } from '@andante/contract/journal';

export interface TickWork {
  lane: 'plan';
  kind: 'tick';
  itemId: string;
  /** Null undoes the tick. */
  doneAt: string | null;
}

export interface JournalWork {
  lane: 'plan';
  kind: 'write' | 'edit' | 'share' | 'delete';
  /** The entry as the member left it. */
  entry: JournalEntry;
}

export type PlanWork = TickWork | JournalWork;

/** Whether losing this work would lose something that the member wrote. */
export const holdsWords = ({ kind }: PlanWork): boolean =>
  kind === 'write' || kind === 'edit';
