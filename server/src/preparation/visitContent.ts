import { isUpcoming } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { canSeeBooking, canSeeVisitContent } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db, Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { conflict, notFound } from '../errors';
import { announceChange, userRoom } from '../realtime/rooms';
import { lockMemberOfVisit } from '../visits/lockVisit';
import { selectVisits, toVisit } from '../visits/selectVisits';

/** The start of a query on what was said in one visit. A hold has nothing yet. */
export const selectVisitContent = (db: Db, caller: Caller, visitId: string) =>
  db
    .selectFrom('appointments')
    .where('appointments.id', '=', visitId)
    .where('appointments.status', 'not in', ['held', 'released'])
    .where(canSeeVisitContent(caller));

/** The same visit, with the columns for `toVisit`. */
export const selectReadableVisit = (db: Db, caller: Caller, visitId: string) =>
  selectVisits(db)
    .where('appointments.id', '=', visitId)
    .where('appointments.status', '!=', 'held')
    .where(canSeeVisitContent(caller));

/** A visit of which the caller is the member or the provider, or 404. */
export const findOwnVisit = async (
  db: Db,
  caller: Caller,
  visitId: string,
): Promise<Visit> =>
  toVisit(
    await selectReadableVisit(db, caller, visitId)
      .where(canSeeBooking(caller))
      .executeTakeFirstOrThrow(notFound),
  );

export const lockOwnVisit = async (
  tx: Tx,
  caller: Caller,
  visitId: string,
): Promise<Visit> => {
  await lockMemberOfVisit(tx, visitId);
  return findOwnVisit(tx, caller, visitId);
};

/** Changes what is said in a visit that hasn't ended, then refreshes the queries under `queryKey` on both sides. */
export const changeOpenVisit = <Result>(
  { db, io, clock }: Context,
  caller: Caller,
  { visitId, queryKey }: { visitId: string; queryKey: string[] },
  change: (tx: Tx, visit: Visit) => Promise<Result>,
): Promise<Result> =>
  transact(db, async tx => {
    const now = clock.now();
    const visit = await lockOwnVisit(tx, caller, visitId);
    if (!isUpcoming(visit, now)) {
      throw conflict(
        'visit_ended',
        'This visit is over, so this can’t be changed now.',
      );
    }

    await audit(tx, caller, {
      action: 'write',
      subject: 'visit_brief',
      memberIds: [visit.member.id],
      at: now,
    });
    afterCommit(tx, () =>
      announceChange(io, queryKey, [
        userRoom(visit.member.id),
        userRoom(visit.provider.id),
      ]),
    );
    return change(tx, visit);
  });
