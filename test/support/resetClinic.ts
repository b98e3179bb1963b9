import type { Pool } from 'pg';
import type { TestServer } from './startServer';

export const closeEverySocket = async ({
  context: { io, pool },
}: TestServer) => {
  io.local.disconnectSockets(true);

  // Work that a closing socket starts has yet to borrow its connection.
  await new Promise(resolve => setImmediate(resolve));
  while (pool.idleCount < pool.totalCount) {
    await new Promise(resolve =>
      pool.once('release', () => setImmediate(resolve)),
    );
  }
};

/** Leaves out `changes`, by which the server learns that its copies in memory are stale. */
const listTables = async (pool: Pool) => {
  const { rows } = await pool.query<{ name: string }>(`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'changes'`);
  return rows.map(table => table.name);
};

// In one statement, foreign keys are checked only after every step.
const allAtOnce = (steps: string[]) =>
  `with ${steps.map((step, index) => `step_${index} as (${step})`).join(', ')} select`;

const emptying = (tables: string[]) => `
  alter table audit_log disable trigger append_only;
  ${allAtOnce(tables.map(name => `delete from ${name}`))};
  alter table audit_log enable trigger append_only;
  select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));`;

// The saved articles hold their counts already.
const withoutCounting = (statement: string) => `
  alter table likes disable trigger count_likes;
  alter table comments disable trigger count_visible_comments;
  ${statement};
  alter table likes enable trigger count_likes;
  alter table comments enable trigger count_visible_comments;`;

export const emptyEveryTable = async ({ context: { pool } }: TestServer) => {
  await pool.query(emptying(await listTables(pool)));
};

/** Copies every table, and gives the way to put the copies back. Waiting jobs are dropped then. */
export const saveEveryTable = async ({ context: { pool } }: TestServer) => {
  const tables = await listTables(pool);
  const { rows } = await pool.query<{ name: string; columns: string }>(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and table_name = any($1) and is_generated = 'NEVER'
     group by table_name`,
    [tables],
  );

  const saving = rows.map(
    ({ name, columns }) =>
      `create table saved.${name} as select ${columns} from ${name}`,
  );
  const refilling = rows.map(
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value select * from saved.${name}`,
  );

  await pool.query(['create schema saved', ...saving].join(';\n'));
  return () =>
    pool.query(emptying(tables) + withoutCounting(allAtOnce(refilling)));
};
