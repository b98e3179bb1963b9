import { createThrowawayDatabase } from '../../dev/database';
import { createPool } from '../../server/src/database/connect';
import { migrate } from '../../server/src/database/migrate';

/** Migrates once for the whole run. Each test file then starts from a copy. */
export default async function createMigratedDatabase() {
  const database = await createThrowawayDatabase();
  const pool = createPool(database.url, console.error);
  await migrate(pool);
  await pool.end();

  process.env.MIGRATED_DATABASE = database.name;
  globalThis.migratedDatabase = database;
}
