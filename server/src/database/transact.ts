import type { Db, Tx } from './connect';

const effectsOf = new WeakMap<Tx, (() => void)[]>();

/** Runs `work` in one transaction, then whatever it put off with `afterCommit`. */
export const transact = async <Result>(
  db: Db,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> => {
  const effects: (() => void)[] = [];

  const result = await db.transaction().execute(tx => {
    effectsOf.set(tx, effects);
    return work(tx);
  });

  effects.forEach(effect => effect());
  return result;
};

/** Puts off a socket event until its cause is committed. A rollback drops it. */
export const afterCommit = (tx: Tx, effect: () => void): void => {
  const effects = effectsOf.get(tx);
  if (!effects) {
    throw new Error('afterCommit needs a transaction started by transact');
  }
  effects.push(effect);
};
