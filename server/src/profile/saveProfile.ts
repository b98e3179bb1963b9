import type { ProfileInput, User } from '@andante/contract/account';
import { ADULT_AGE, ageOn } from '@andante/contract/age';
import type { SavedProfile } from '@andante/contract/profile';
import { dayIn } from '@andante/contract/time';
import { WAITING_STATUSES } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { profileColumns } from '../account/profileColumns';
import { readMe } from '../account/readMe';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { transact } from '../database/transact';
import { invalidField } from '../errors';
import { announceChange, userRoom } from '../realtime/rooms';
import { announceVisit } from '../visits/announceVisit';
import { lockMember } from '../visits/lockVisit';
import { findVisit, isUpcomingAt } from '../visits/readVisits';

/** Virtual visits booked for the member's own state go with them. One booked for a trip stays as it is. */
const moveVisitsTo = async (
  tx: Tx,
  caller: Caller,
  newState: string,
  now: Date,
) => {
  const oldState = tx
    .selectFrom('users')
    .select('state')
    .where('id', '=', caller.id);
  const moved = await tx
    .updateTable('appointments')
    .set({ memberState: newState })
    .where('memberId', '=', caller.id)
    .where('memberState', '=', oldState)
    .where('memberState', '!=', newState)
    .where('status', 'in', WAITING_STATUSES)
    .where(isUpcomingAt(now))
    .returning('id')
    .execute();

  const visits: Visit[] = [];
  for (const { id } of moved) {
    visits.push(await findVisit(tx, caller, id));
  }
  return visits.sort((a, b) => a.start.localeCompare(b.start));
};

/** Some services have a minimum age, so only the clinic makes a minor older. */
const refuseAgingUp = (
  { dateOfBirth, timezone }: Pick<User, 'dateOfBirth' | 'timezone'>,
  newDateOfBirth: string,
  now: Date,
) => {
  if (!dateOfBirth || newDateOfBirth >= dateOfBirth) {
    return;
  }

  if (ageOn(dateOfBirth, dayIn(now, timezone)) < ADULT_AGE) {
    throw invalidField(
      'dateOfBirth',
      'Only the clinic can change this to an earlier date. Message your coordinator.',
    );
  }
};

export const saveProfile = async (
  context: Context,
  caller: Caller,
  input: ProfileInput,
): Promise<SavedProfile> => {
  const now = context.clock.now();
  const columns = profileColumns(input, now);

  const movedVisits = await transact(context.db, async tx => {
    const member = await lockMember(tx, caller.id);
    refuseAgingUp(member, input.dateOfBirth, now);

    const visits = await moveVisitsTo(tx, caller, input.state, now);
    await tx
      .updateTable('users')
      .set(columns)
      .where('id', '=', caller.id)
      .execute();
    return visits;
  });

  announceChange(context.io, ['me'], [userRoom(caller.id)]);
  movedVisits.forEach(visit => announceVisit(context, visit));
  return {
    user: await readMe(context, caller),
    flaggedVisits: movedVisits.filter(visit => visit.licenseMismatch),
  };
};

/** Not announced, or two open phones in different zones would take turns forever. */
export const saveZone = async (
  context: Context,
  caller: Caller,
  timezone: string,
): Promise<User> => {
  await context.db
    .updateTable('users')
    .set({ timezone })
    .where('id', '=', caller.id)
    .execute();

  return readMe(context, caller);
};

export const saveBio = async (
  { db }: Context,
  caller: Caller,
  bio: string,
): Promise<void> => {
  await db
    .updateTable('providers')
    .set({ bio })
    .where('userId', '=', caller.id)
    .execute();
};
