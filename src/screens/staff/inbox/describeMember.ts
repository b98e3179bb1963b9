import type { InboxEntry } from '@andante/contract/inbox';
import { STATE_NAMES } from '@andante/contract/states';

/** "she/they · New York" */
export const describeMember = ({ pronouns, state }: InboxEntry): string =>
  [pronouns, STATE_NAMES[state]].filter(Boolean).join(' · ');
