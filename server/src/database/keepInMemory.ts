import { type Clock, MINUTE_MS } from '@andante/contract/time';
import { changesSince } from './changes';
import type { Db } from './connect';

const KEPT_FOR_MS = 60 * MINUTE_MS;

export interface Source<Value> {
  load(now: Date): Promise<Value>;
  /** Gives a new value with these providers' calendars read again. */
  update?(value: Value, providerIds: string[], now: Date): Promise<Value>;
}

interface Copy<Value> {
  value: Value;
  /** The value is at least as new as this. */
  snapshot: string;
  loadedAt: Date;
}

const isRecent = (time: Date, now: Date) =>
  Math.abs(now.getTime() - time.getTime()) < KEPT_FOR_MS;

/**
 * Gives the way to read something that is too large to load for each request. Every read first
 * asks what has changed, so it misses nothing that any instance has committed.
 *
 * Reads may overlap: each ends with a whole copy, and the next catches up from whichever is left.
 */
export const keepInMemory = <Value>(
  db: Db,
  clock: Clock,
  { load, update = async value => value }: Source<Value>,
): (() => Promise<Value>) => {
  let kept: Copy<Value> | null = null;

  const catchUp = async (copy: Copy<Value> | null): Promise<Copy<Value>> => {
    const now = clock.now();
    const { snapshot, isCatalogChanged, providerIds } = await changesSince(
      db,
      copy?.snapshot ?? null,
    );

    if (!copy || isCatalogChanged || !isRecent(copy.loadedAt, now)) {
      return { value: await load(now), snapshot, loadedAt: now };
    }
    const value = await update(copy.value, providerIds, now);
    return { ...copy, value, snapshot };
  };

  return async () => {
    kept = await catchUp(kept);
    return kept.value;
  };
};
