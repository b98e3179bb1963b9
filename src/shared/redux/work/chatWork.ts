import type { Suggestion } from '@andante/contract/chat';
import type { RefillInput } from '@andante/contract/refills';

/** A message on its way to a member's thread. */
export interface ChatWork {
  lane: 'chat';
  memberId: string;
  text: string;
  /** The picked file. Its bytes are never stored. */
  photoUri?: string;
  refill?: RefillInput;
  suggestion?: Suggestion;
  answersUpTo?: number;
}
