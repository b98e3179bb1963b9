import { ADULT_AGE, ageOn } from '@andante/contract/age';
import type { SwitchChange, Switches } from '@andante/contract/notices';
import { dayIn } from '@andante/contract/time';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { announceChange, userRoom } from '../realtime/rooms';

const KIND_DEFAULTS: Omit<Switches, 'mail'> = {
  visit_reminder: true,
  visit_changed: true,
  summary_ready: true,
  opening: true,
  chat_message: true,
  refill_update: true,
  action_item: true,
};

export const readSwitches = async (
  db: Db,
  userId: string,
  now: Date,
): Promise<Switches> => {
  const { dateOfBirth, timezone, chosen } = await db
    .selectFrom('users')
    .select(eb => [
      'dateOfBirth',
      'timezone',
      jsonArrayFrom(
        eb
          .selectFrom('noticeSwitches')
          .select(['name', 'isOn'])
          .where('userId', '=', userId),
      ).as('chosen'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  // Parents often read a minor's mail, so only adult members start with it on.
  const mail =
    dateOfBirth !== null &&
    ageOn(dateOfBirth, dayIn(now, timezone)) >= ADULT_AGE;

  return {
    ...KIND_DEFAULTS,
    mail,
    ...Object.fromEntries(chosen.map(({ name, isOn }) => [name, isOn])),
  };
};

export const setSwitch = async (
  { db, io, clock }: Context,
  caller: Caller,
  { name, isOn }: SwitchChange,
): Promise<Switches> => {
  await db
    .insertInto('noticeSwitches')
    .values({ userId: caller.id, name, isOn })
    .onConflict(chosen =>
      chosen.columns(['userId', 'name']).doUpdateSet({ isOn }),
    )
    .execute();

  announceChange(io, ['notices', 'switches'], [userRoom(caller.id)]);
  return readSwitches(db, caller.id, clock.now());
};
