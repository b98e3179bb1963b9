import { addDays, dayIn } from '@andante/contract/time';
import moment from 'moment-timezone';
import type { Context } from '../../server/src/context';

const CLINIC_ZONE = 'America/New_York';

/** Each signs in as <name>@example.com. */
export type SampleName =
  | 'noa'
  | 'wren'
  | 'ari'
  | 'camille'
  | 'dee'
  | 'jules'
  | 'priya'
  | 'kit'
  | 'robin'
  | 'okafor'
  | 'reyes'
  | 'lindqvist'
  | 'tran'
  | 'haddad'
  | 'brooks'
  | 'navarro'
  | 'adeyemi'
  | 'tess'
  | 'omar'
  | 'ines';

/** What each part of the sample clinic is written with. */
export const sampleTools = (context: Context) => {
  const now = context.clock.now();
  const day = (daysFromToday: number) =>
    addDays(dayIn(now, CLINIC_ZONE), daysFromToday);
  const user = (name: SampleName) =>
    context.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', `${name}@example.com`)
      .executeTakeFirstOrThrow();

  return {
    context,
    db: context.db,
    now,
    day,
    /** A clinic time such as '14:30', some days from today. */
    at: (daysFromToday: number, time: string) =>
      moment.tz(`${day(daysFromToday)} ${time}`, CLINIC_ZONE).toDate(),
    user,
    idOf: async (name: SampleName) => (await user(name)).id,
    locationId: async (name: 'Alder House' | 'Millpond') =>
      (
        await context.db
          .selectFrom('locations')
          .select('id')
          .where('name', '=', name)
          .executeTakeFirstOrThrow()
      ).id,
  };
};

export type Sample = ReturnType<typeof sampleTools>;
