import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { createDb } from './connect';

const FOLDER = path.join(__dirname, '../../migrations');

const getMigrations = async () => {
  const migrations: Record<string, Migration> = {};

  for (const file of await readdir(FOLDER)) {
    const statements = await readFile(path.join(FOLDER, file), 'utf8');
    migrations[path.basename(file, '.sql')] = {
      up: async db => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
};

/** Brings the database up to date. Safe while other instances do the same. */
export const migrate = async (pool: Pool): Promise<void> => {
  await runMigrations({
    pgPool: pool,
    logger: new Logger(() => () => undefined),
  });

  const { error } = await new Migrator({
    db: createDb(pool),
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
};
