import type { Tx } from '../database/connect';
import type { ClinicFile } from './clinicFile';
import { describeChange } from './describeChange';
import { refuseIfBooked } from './refuseIfBooked';
import { plain } from './spellings';

const HOURS_TABLES = ['weeklyHours', 'availabilityBlocks'] as const;

const sortedSet = <Item>(items: Item[] = []) => [...new Set(items)].sort();

/** What a provider offers, and where. The bio is only a first one, since providers edit their own. */
export const applyPractice = async (
  tx: Tx,
  file: ClinicFile,
  person: ClinicFile['staff'][number],
  userId: string,
): Promise<string[]> => {
  const before = await tx
    .selectFrom('providers')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  const locations = await tx
    .selectFrom('locations')
    .select(['id', 'name'])
    .orderBy('name')
    .execute();
  const locationIds = locations
    .filter(({ name }) => person.locations?.map(plain).includes(plain(name)))
    .map(({ id }) => id);
  const namesOf = (ids: string[]) =>
    locations.filter(({ id }) => ids.includes(id)).map(({ name }) => name);

  const wanted = {
    shortName: person['short name'] ?? person.name,
    title: person.title ?? '',
    timezone: person.zone ?? file.clinic.zone,
    prescribes: person.prescribes ?? false,
    serviceIds: sortedSet(person.services?.flat()),
    licensedStates: sortedSet(person['licensed in']),
  };
  await tx
    .insertInto('providers')
    .values({ ...wanted, locationIds, userId, bio: person.bio })
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({ ...wanted, locationIds }),
    )
    .execute();

  for (const table of HOURS_TABLES) {
    await tx
      .deleteFrom(table)
      .where('providerId', '=', userId)
      .where('mode', '=', 'in_person')
      .where(eb =>
        eb.not(eb('locationId', '=', eb.fn.any(eb.val(locationIds)))),
      )
      .execute();
  }
  return describeChange(
    `provider ${person.name}`,
    before && { ...before, locations: namesOf(before.locationIds) },
    { ...wanted, locations: namesOf(locationIds) },
  );
};

export const closePractice = async (
  tx: Tx,
  provider: { id: string; name: string },
  now: Date,
): Promise<void> => {
  await refuseIfBooked(tx, 'providerId', provider, now);

  await tx
    .updateTable('providers')
    .set({ serviceIds: [], prescribes: false })
    .where('userId', '=', provider.id)
    .execute();
  for (const table of HOURS_TABLES) {
    await tx.deleteFrom(table).where('providerId', '=', provider.id).execute();
  }
};
