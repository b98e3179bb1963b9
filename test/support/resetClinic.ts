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

const listTables = async (pool: Pool) => {
  const { rows } = await pool.query<{ name: string; hasTriggers: boolean }>(`
    select tablename as name, exists (
      select from pg_trigger where tgrelid = tablename::regclass and not tgisinternal
    ) as "hasTriggers"
    from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`);
  return rows;
};

type Tables = Awaited<ReturnType<typeof listTables>>;

// In one statement, foreign keys are checked only after every step.
const allAtOnce = (steps: string[]) =>
  `with ${steps.map((step, index) => `step_${index} as (${step})`).join(', ')} select`;

const withoutTriggers = (tables: Tables, statements: string[]) => {
  const turn = (onOrOff: string) =>
    tables
      .filter(table => table.hasTriggers)
      .map(({ name }) => `alter table ${name} ${onOrOff} trigger user`);

  return [...turn('disable'), ...statements, ...turn('enable')].join(';\n');
};

const emptying = (tables: Tables) => [
  allAtOnce(tables.map(({ name }) => `delete from ${name}`)),
  'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
];

export const emptyEveryTable = async ({ context: { pool } }: TestServer) => {
  const tables = await listTables(pool);
  await pool.query(withoutTriggers(tables, emptying(tables)));
};

/** Copies every table, and gives the way to put the copies back. Waiting jobs are dropped then. */
export const saveEveryTable = async ({ context: { pool } }: TestServer) => {
  const tables = await listTables(pool);
  const { rows } = await pool.query<{ name: string; columns: string }>(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and table_name = any($1) and is_generated = 'NEVER'
     group by table_name`,
    [tables.map(table => table.name)],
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
  return async () => {
    await pool.query(
      withoutTriggers(tables, [...emptying(tables), allAtOnce(refilling)]),
    );
    // The triggers would have told the server that its copies in memory are out of date.
    await pool.query('insert into changes default values');
  };
};
