import type { Visit } from '@andante/contract/visits';
import { audit } from '../audit';
import {
  type BookingUpdate,
  postBookingUpdate,
} from '../chat/postBookingUpdate';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit } from '../database/transact';
import { notify } from '../notices/notify';
import { announceVisit } from '../visits/announceVisit';
import { selectVisits, toVisit } from '../visits/selectVisits';

/** What follows every change to a booking: the audit log, the member's notice and thread, and open screens. */
export const recordChange = async (
  context: Context,
  tx: Tx,
  actor: Pick<Caller, 'id' | 'role'>,
  visitId: string,
  change: BookingUpdate['change'],
): Promise<Visit> => {
  const now = context.clock.now();
  const visit = toVisit(
    await selectVisits(tx).where('id', '=', visitId).executeTakeFirstOrThrow(),
  );

  await audit(tx, actor, {
    action: 'write',
    subject: 'bookings',
    memberIds: [visit.member.id],
    at: now,
  });
  if (actor.role !== 'member') {
    await notify(tx, visit.member.id, { kind: 'visit_changed', visitId }, now);
  }
  if (actor.role === 'coordinator') {
    await postBookingUpdate(context, tx, {
      change,
      visit,
      coordinatorId: actor.id,
    });
  }

  afterCommit(tx, () => announceVisit(context, visit));
  return visit;
};
