import { randomUUID } from 'node:crypto';
import { serviceId } from '@andante/contract/services';
import { CURRENT_TERMS_VERSION } from '@andante/contract/terms';
import type { Insertable } from 'kysely';
import type { Context } from '../../server/src/context';
import type { Tables } from '../../server/src/database/tables';

export type UserDetails = Partial<Insertable<Tables['users']>>;
export type ProviderDetails = Partial<Insertable<Tables['providers']>> &
  Pick<UserDetails, 'preferredName' | 'pronouns' | 'email'>;

export const insertUser = (
  { db, clock }: Context,
  details: UserDetails & Pick<Tables['users'], 'role'>,
) =>
  db
    .insertInto('users')
    .values({
      email: `${details.role}-${randomUUID().slice(0, 8)}@clinic.invalid`,
      createdAt: clock.now(),
      ...details,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

export const insertMember = (context: Context, details: UserDetails = {}) =>
  insertUser(context, {
    role: 'member',
    preferredName: 'Noa',
    pronouns: 'she/they',
    dateOfBirth: '2003-03-14',
    state: 'NY',
    timezone: 'America/New_York',
    consentAt: context.clock.now(),
    termsVersion: CURRENT_TERMS_VERSION,
    ...details,
  });

/** By default she offers every service at every location, is licensed in New York, takes no rest and has no hours. */
export const insertProvider = async (
  context: Context,
  {
    preferredName = 'Dr. Amara Okafor',
    pronouns = 'she/her',
    email,
    ...practice
  }: ProviderDetails = {},
) => {
  const user = await insertUser(context, {
    role: 'provider',
    preferredName,
    pronouns,
    ...(email && { email }),
  });
  const locations = await context.db
    .selectFrom('locations')
    .select('id')
    .execute();

  await context.db
    .insertInto('providers')
    .values({
      userId: user.id,
      shortName: 'Dr. Okafor',
      title: 'Gynecologist',
      timezone: 'America/New_York',
      restMinutes: 0,
      prescribes: true,
      serviceIds: serviceId.options,
      locationIds: locations.map(location => location.id),
      licensedStates: ['NY'],
      ...practice,
    })
    .execute();
  return user;
};
