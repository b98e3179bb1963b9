import {
  canJoin,
  isUpcoming,
  JOIN_EARLY_MINUTES,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import type { Caller } from '../context';
import type { Tx } from '../database/connect';
import { conflict, notFound } from '../errors';
import { lockVisit } from '../visits/lockVisit';

export const callClosed = () =>
  conflict('call_closed', 'This call isn’t open.');

/** Locks a virtual visit that can be joined now, for its own member or provider only. */
export const lockOpenCall = async (
  tx: Tx,
  caller: Caller,
  visitId: string,
  now: Date,
): Promise<Visit> => {
  // Coordinators can see every booking, but take part in no call.
  if (caller.role === 'coordinator') {
    throw notFound();
  }

  const visit = await lockVisit(tx, caller, visitId);
  if (visit.mode !== 'virtual') {
    throw conflict('not_virtual', 'This visit is in person.');
  }
  if (!isUpcoming(visit, now)) {
    throw callClosed();
  }
  if (!canJoin(visit, now)) {
    throw conflict(
      'too_early',
      `You can join from ${JOIN_EARLY_MINUTES} minutes before the start.`,
    );
  }
  return visit;
};
