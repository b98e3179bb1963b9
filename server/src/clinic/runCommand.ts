import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { day } from '@andante/contract/fields';
import type { Db } from '../database/connect';
import { correctBirthDate, restoreSignIn } from './accounts';
import { applyClinicFile } from './applyClinicFile';
import { exportAuditTrail, exportBill } from './exports';
import { readClinicFile } from './readClinicFile';

const USAGE = `Usage: npm run -s clinic -- COMMAND

  apply FILE [--dry-run]               Make the clinic match a clinic file
  bill [--from DAY] [--to DAY]         Print the clinic's bill as CSV
  audit EMAIL                          Print a member's audit trail as CSV
  birth-date EMAIL --to DAY            Correct a member's birth date
  restore-sign-in EMAIL [--email NEW]  Let someone who is locked out sign in by code`;

const OPTIONS = {
  'dry-run': { type: 'boolean' },
  from: { type: 'string' },
  to: { type: 'string' },
  email: { type: 'string' },
} as const;

const apply = async (
  db: Db,
  path: string,
  options: { now: Date; dryRun?: boolean },
) => {
  const changes = await applyClinicFile(
    db,
    readClinicFile(await readFile(path, 'utf8')),
    options,
  );
  if (changes.length === 0) {
    return 'Nothing to change.\n';
  }
  return [
    ...changes,
    options.dryRun ? 'Dry run: nothing was changed.\n' : 'Done.\n',
  ].join('\n');
};

/** Runs one of the operator's commands, and gives what it prints. */
export const runCommand = async (
  db: Db,
  args: string[],
  now: Date,
): Promise<string> => {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  const [command, subject] = positionals;
  if (positionals.length !== (command === 'bill' ? 1 : 2)) {
    throw new Error(USAGE);
  }
  if (
    ![values.from, values.to].every(
      given => day.optional().safeParse(given).success,
    )
  ) {
    throw new Error('Write a day as year-month-day, such as 2027-01-31.');
  }
  if (values['dry-run'] && command !== 'apply') {
    throw new Error('Only apply has a dry run.');
  }

  switch (command) {
    case 'apply':
      return apply(db, subject, { now, dryRun: values['dry-run'] });
    case 'bill':
      return exportBill(db, values);
    case 'audit':
      return exportAuditTrail(db, subject);
    case 'birth-date':
      if (!values.to) {
        throw new Error(USAGE);
      }
      await correctBirthDate(db, subject, values.to, now);
      return `The birth date of ${subject} is now ${values.to}.\n`;
    case 'restore-sign-in':
      await restoreSignIn(db, subject, values.email);
      return `${values.email ?? subject} can now sign in with a mailed code.\n`;
    default:
      throw new Error(USAGE);
  }
};
