import { systemClock } from '@andante/contract/time';
import { ZodError } from 'zod';
import { createDb, createPool } from '../database/connect';
import { migrate } from '../database/migrate';
import { runCommand } from './runCommand';

const main = async () => {
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'Set DATABASE_URL to the address of the clinic’s database.',
    );
  }

  const pool = createPool(process.env.DATABASE_URL, error =>
    console.error(error.message),
  );
  try {
    await migrate(pool);
    process.stdout.write(
      await runCommand(
        createDb(pool),
        process.argv.slice(2),
        systemClock.now(),
      ),
    );
  } finally {
    await pool.end();
  }
};

main().catch(error => {
  console.error(
    error instanceof ZodError
      ? error.issues[0].message
      : error.message || error.code,
  );
  process.exitCode = 1;
});
