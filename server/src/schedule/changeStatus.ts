import type { Visit } from '@andante/contract/visits';
import {
  type MarkedStatus,
  statusProblem,
} from '@andante/contract/visitStatus';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { transact } from '../database/transact';
import { conflict } from '../errors';
import { lockVisit } from '../visits/lockVisit';
import { updateVisit } from '../visits/updateVisit';

/** Moves a visit from `lockVisit` one legal step on, and gives it as it now is. Safe to repeat. */
export const changeLockedStatus = async (
  context: Context,
  tx: Tx,
  caller: Caller,
  visit: Visit,
  status: MarkedStatus,
): Promise<Visit> => {
  if (visit.status === status) {
    return visit;
  }

  const now = context.clock.now();
  const problem = statusProblem(visit, status, now);
  if (problem) {
    throw conflict('status_not_allowed', problem);
  }

  const arrivedAt =
    visit.arrivedAt ?? (status === 'checked_in' ? now.toISOString() : null);
  await updateVisit(context, tx, visit, {
    status,
    arrivedAt: arrivedAt ? new Date(arrivedAt) : null,
  });
  await audit(tx, caller, {
    action: 'write',
    subject: 'bookings',
    memberIds: [visit.member.id],
    at: now,
  });

  return { ...visit, status, arrivedAt };
};

export const changeStatus = (
  context: Context,
  caller: Caller,
  visitId: string,
  status: MarkedStatus,
): Promise<Visit> =>
  transact(context.db, async tx => {
    const visit = await lockVisit(tx, caller, visitId);
    return changeLockedStatus(context, tx, caller, visit, status);
  });
