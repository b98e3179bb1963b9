import type { Tx } from '../database/connect';

/** Queues a visit's reminders. Called when it is booked and each time it moves. */
export const scheduleReminders = async (
  _tx: Tx,
  _visit: { id: string; start: string },
  _now: Date,
): Promise<void> => {};
