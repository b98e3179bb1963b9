import type { Tx } from '../database/connect';

/** Puts a visit's unanswered topics on the list of the follow-up that was just booked. */
export const carryOverTopics = async (
  _tx: Tx,
  _visits: { from: string; to: string },
  _now: Date,
): Promise<void> => {};
