import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { applyClinic, applyLocations, applyServices } from './applyCatalog';
import { applyStaff } from './applyStaff';
import type { ClinicFile } from './clinicFile';
import { releaseRefills, releaseThreads } from './releaseWork';

/** Makes the database match the file, all or nothing, and says what changed. A dry run rolls it back. */
export const applyClinicFile = async (
  db: Db,
  file: ClinicFile,
  { now, dryRun = false }: { now: Date; dryRun?: boolean },
): Promise<string[]> => {
  const tx = await db.startTransaction().execute();

  try {
    // Booking locks a provider's row, so it waits. Nobody can book with someone who is being removed.
    await sql`lock table providers in exclusive mode`.execute(tx);
    const changes = [
      ...(await applyClinic(tx, file)),
      ...(await applyServices(tx, file)),
      ...(await applyLocations(tx, file, now)),
      ...(await applyStaff(tx, file, now)),
      ...(await releaseThreads(tx)),
      ...(await releaseRefills(tx, now)),
    ];

    await (dryRun ? tx.rollback() : tx.commit()).execute();
    return changes;
  } catch (error) {
    await tx.rollback().execute();
    throw error;
  }
};
