import type { PinLock } from '../../../shared/pin/pinLock';
import { countOf } from '../../../utils/words';

/** Spends one try. Gives null for the right PIN, and otherwise what to tell the user. */
export const tryPin = async (
  lock: PinLock,
  typed: string,
): Promise<string | null> => {
  if (await lock.check(typed)) {
    return null;
  }

  const triesLeft = countOf(lock.settings()?.triesLeft ?? 0, 'try', 'tries');
  return `That isn’t the PIN.\n${triesLeft} left before Andante signs out.`;
};
