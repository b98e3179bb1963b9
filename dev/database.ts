import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

// pg would take its default user from $USER, which is not always set.
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/andante_dev`;

const withName = (databaseUrl: string, name: string) =>
  new URL(`/${name}${new URL(databaseUrl).search}`, databaseUrl).toString();

const askServer = async (statement: string, values: string[] = []) => {
  const client = new Client({
    connectionString: withName(DEV_DATABASE_URL, 'postgres'),
  });
  await client.connect();

  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
};

export const createDevDatabaseIfMissing = async () => {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const found = await askServer('select from pg_database where datname = $1', [
    name,
  ]);

  if (found.length === 0) {
    await askServer(`create database ${escapeIdentifier(name)}`);
  }
};

/** A new database beside the dev one. Unless it is `durable`, commits don't wait for the disk. */
export const createThrowawayDatabase = async ({
  durable = false,
  template = 'template1',
} = {}) => {
  const name = `andante_throwaway_${randomBytes(6).toString('hex')}`;
  await askServer(
    `create database ${name} template ${escapeIdentifier(template)}`,
  );
  await askServer(
    `alter database ${name} set synchronous_commit = ${durable ? 'on' : 'off'}`,
  );

  return {
    name,
    url: withName(DEV_DATABASE_URL, name),
    drop: () => askServer(`drop database ${name} with (force)`),
  };
};
