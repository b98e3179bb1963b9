import type { Visit } from '@andante/contract/visits';
import type { Caller, Context } from '../context';
import { afterCommit, transact } from '../database/transact';
import { announceVisit } from '../visits/announceVisit';
import { lockVisit } from '../visits/lockVisit';
import { findVisit } from '../visits/readVisits';
import { updateVisit } from '../visits/updateVisit';
import { lockOpenCall } from './lockOpenCall';

/** Any state is accepted, so that nobody has a reason to give a false one. The visit then shows any mismatch. */
export const correctMemberState = (
  context: Context,
  caller: Caller,
  visitId: string,
  memberState: string,
): Promise<Visit> =>
  transact(context.db, async tx => {
    const visit = await lockOpenCall(tx, caller, visitId, context.clock.now());

    await updateVisit(context, tx, visit, { memberState });
    return findVisit(tx, caller, visitId);
  });

/** Asking counts as arriving, so a blocked microphone never makes a no-show. */
export const askForPhoneCall = (
  context: Context,
  caller: Caller,
  visitId: string,
  phone: string,
): Promise<void> =>
  transact(context.db, async tx => {
    const now = context.clock.now();
    const visit = await lockOpenCall(tx, caller, visitId, now);
    const request = { phone, visitStartsAt: new Date(visit.start) };

    await tx
      .insertInto('phoneRequests')
      .values({ ...request, appointmentId: visitId })
      .onConflict(asked => asked.column('appointmentId').doUpdateSet(request))
      .execute();
    await updateVisit(context, tx, visit, {
      arrivedAt: new Date(visit.arrivedAt ?? now),
    });
  });

export const withdrawPhoneRequest = (
  context: Context,
  caller: Caller,
  visitId: string,
): Promise<void> =>
  transact(context.db, async tx => {
    const visit = await lockVisit(tx, caller, visitId);

    await tx
      .deleteFrom('phoneRequests')
      .where('appointmentId', '=', visitId)
      .execute();
    afterCommit(tx, () => announceVisit(context, visit));
  });
