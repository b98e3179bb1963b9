import { Client } from 'pg';

/** Marks an empty database as the sample clinic's, and refuses any other before it is touched. */
export const claimDatabase = async (databaseUrl: string): Promise<void> => {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();

  try {
    const { rows } = await client.query<{ tablename: string }>(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    if (rows.length === 0) {
      await client.query('create table sample_clinic_marker ()');
    } else if (!rows.some(row => row.tablename === 'sample_clinic_marker')) {
      throw new Error(
        'The database at DATABASE_URL holds data that is not the sample clinic. Name an empty one.',
      );
    }
  } finally {
    await client.end();
  }
};
