import { SERVICES } from '@andante/contract/services';
import type { Tx } from '../database/connect';
import type { ClinicFile } from './clinicFile';
import { describeChange } from './describeChange';
import { refuseIfBooked } from './refuseIfBooked';
import { plain } from './spellings';

export const applyClinic = async (
  tx: Tx,
  { clinic }: ClinicFile,
): Promise<string[]> => {
  const before = await tx.selectFrom('clinic').selectAll().executeTakeFirst();
  const wanted = {
    name: clinic.name,
    phone: clinic.phone,
    timezone: clinic.zone,
    chatHours: clinic['chat hours'],
  };
  const row = { ...wanted, chatHours: JSON.stringify(wanted.chatHours) };

  await tx
    .insertInto('clinic')
    .values(row)
    .onConflict(conflict => conflict.column('onlyRow').doUpdateSet(row))
    .execute();
  return describeChange(`clinic ${clinic.name}`, before, wanted);
};

/** A service that the file leaves out is no longer offered. Booked visits keep their price and length. */
export const applyServices = async (
  tx: Tx,
  { services }: ClinicFile,
): Promise<string[]> => {
  const existing = await tx.selectFrom('services').selectAll().execute();
  const listed = services.map(service => ({
    id: service.name,
    category: SERVICES[service.name].category,
    durationMin: service.length,
    priceCents: service.price,
    minAge: service['minimum age'],
    offered: service.offered,
  }));
  const leftOut = existing
    .filter(row => !listed.some(({ id }) => id === row.id))
    .map(row => ({ ...row, offered: false }));
  const changes: string[] = [];

  for (const row of [...listed, ...leftOut]) {
    await tx
      .insertInto('services')
      .values(row)
      .onConflict(conflict => conflict.column('id').doUpdateSet(row))
      .execute();
    changes.push(
      ...describeChange(
        `service ${SERVICES[row.id].name}`,
        existing.find(({ id }) => id === row.id),
        row,
      ),
    );
  }
  return changes;
};

/** A location is known by its name or, when it is renamed, by its address. */
export const applyLocations = async (
  tx: Tx,
  { clinic, locations }: ClinicFile,
  now: Date,
): Promise<string[]> => {
  const unmatched = new Set(
    await tx.selectFrom('locations').selectAll().execute(),
  );
  const names = locations.map(location => plain(location.name));
  const changes: string[] = [];

  for (const { name, address, zone = clinic.zone } of locations) {
    const wanted = {
      name,
      addressText: address,
      timezone: zone,
      closedAt: null,
    };
    const before =
      [...unmatched].find(row => plain(row.name) === plain(name)) ??
      [...unmatched].find(
        row => row.addressText === address && !names.includes(plain(row.name)),
      );

    if (before) {
      unmatched.delete(before);
      await tx
        .updateTable('locations')
        .set(wanted)
        .where('id', '=', before.id)
        .execute();
    } else {
      await tx.insertInto('locations').values(wanted).execute();
    }
    changes.push(
      ...describeChange(
        `location ${name}`,
        before?.closedAt ? undefined : before,
        wanted,
      ),
    );
  }

  for (const location of [...unmatched].filter(row => !row.closedAt)) {
    await refuseIfBooked(tx, 'locationId', location, now);
    await tx
      .updateTable('locations')
      .set({ closedAt: now })
      .where('id', '=', location.id)
      .execute();
    changes.push(`Remove location ${location.name}`);
  }
  return changes;
};
