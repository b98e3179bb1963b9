import { minutesBetween } from '@andante/contract/time';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import type { Services } from '../services/services';

export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;
const ITEM = 'pin';

interface SavedPin {
  userId: string;
  salt: string;
  digest: string;
  triesLeft: number;
  /** How long the app may be put away before it asks. */
  graceMinutes: number;
}

// No hash makes four digits hard to guess: the keychain and the count of tries protect them.
const digestOf = (pin: string, salt: string) =>
  bytesToHex(sha256(Buffer.from(salt + pin)));

/** One user's PIN on this phone, and whether it has locked the app. With a PIN, the app starts locked. */
export const openPinLock = async (
  { keychain, device, clock }: Pick<Services, 'keychain' | 'device' | 'clock'>,
  userId: string,
) => {
  const listeners = new Set<() => void>();
  let saved: SavedPin | null = JSON.parse((await keychain.get(ITEM)) ?? 'null');
  let isLocked = saved !== null;
  let putAwayAt: Date | null = null;

  const announce = () => listeners.forEach(listener => listener());

  const setLocked = (value: boolean) => {
    isLocked = value;
    announce();
  };

  const save = async (pin: SavedPin) => {
    await keychain.set(ITEM, JSON.stringify(pin));
    saved = pin;
    announce();
  };

  const erase = async () => {
    await keychain.remove(ITEM);
    saved = null;
    setLocked(false);
  };

  /** The try is stored before its outcome is told, so that closing the app can't undo it. */
  const check = async (typed: string): Promise<boolean> => {
    if (!saved?.triesLeft) {
      return false;
    }

    const isRight = digestOf(typed, saved.salt) === saved.digest;
    await save({
      ...saved,
      triesLeft: isRight ? PIN_TRIES : saved.triesLeft - 1,
    });
    return isRight;
  };

  const choose = (pin: string) => {
    const salt = bytesToHex(device.randomBytes(16));

    return save({
      userId,
      salt,
      digest: digestOf(pin, salt),
      triesLeft: PIN_TRIES,
      graceMinutes: saved?.graceMinutes ?? 0,
    });
  };

  /** Locks at once, whatever the grace, so that coming back never shows a frame of the app. */
  const putAway = () => {
    if (saved && !isLocked) {
      putAwayAt = clock.now();
      setLocked(true);
    }
  };

  const bringBack = () => {
    const minutesAway = putAwayAt
      ? minutesBetween(putAwayAt, clock.now())
      : Infinity;
    putAwayAt = null;
    // Less than no time means that the phone's clock was set back.
    if (saved && minutesAway >= 0 && minutesAway < saved.graceMinutes) {
      setLocked(false);
    }
  };

  if (saved && saved.userId !== userId) {
    await erase();
  }

  return {
    check,
    choose,
    erase,
    putAway,
    bringBack,
    unlock: () => setLocked(false),
    setGrace: async (graceMinutes: number) => {
      if (saved) {
        await save({ ...saved, graceMinutes });
      }
    },
    isLocked: () => isLocked,
    /** Null without a PIN. */
    settings: (): Pick<SavedPin, 'triesLeft' | 'graceMinutes'> | null => saved,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export type PinLock = Awaited<ReturnType<typeof openPinLock>>;
