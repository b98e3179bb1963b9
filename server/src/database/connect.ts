import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction,
} from 'kysely';
import { Pool, types } from 'pg';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

// pg would read a date as local midnight, which names another day in some zones.
types.setTypeParser(types.builtins.DATE, day => day);

export const createPool = (
  databaseUrl: string,
  onError: (error: Error) => void,
): Pool => {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // Compiling a plan costs more than any of our queries takes to run.
    options: '-c jit=off',
  });

  // A connection that drops with no listener ends the process.
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', onError));
  return pool;
};

export const createDb = (pool: Pool): Db =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
