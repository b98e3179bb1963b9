import { SERVICES } from '@andante/contract/services';
import { addDays, startOfDay } from '@andante/contract/time';
import { stringify } from 'csv-stringify/sync';
import moment from 'moment-timezone';
import { readClinic } from '../catalog/readCatalog';
import type { Db } from '../database/connect';
import { findAccount } from './accounts';

// The mark lets Excel see UTF-8, and a name that starts like a formula stays text.
const toCsv = (rows: (string | null)[][]) =>
  stringify(rows, { bom: true, escape_formulas: true, quoted_string: true });

const clinicTime = (time: Date, zone: string) =>
  moment.tz(time, zone).format('YYYY-MM-DD HH:mm:ss');

/** Each charge and credit made on these days, in the clinic's zone. */
export const exportBill = async (
  db: Db,
  { from = '1970-01-01', to = '2199-12-31' }: { from?: string; to?: string },
): Promise<string> => {
  const { timezone } = await readClinic(db);
  const entries = await db
    .selectFrom('billEntries')
    .innerJoin('users', 'users.id', 'billEntries.memberId')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select([
      'billEntries.createdAt',
      'kind',
      'billEntries.amountCents',
      'users.id',
      'preferredName',
      'email',
      'billingEmail',
      'serviceId',
      'startsAt',
      'paymentId',
    ])
    .where('billEntries.createdAt', '>=', startOfDay(from, timezone))
    .where('billEntries.createdAt', '<', startOfDay(addDays(to, 1), timezone))
    .orderBy('billEntries.createdAt')
    .orderBy('kind')
    .execute();

  return toCsv([
    [
      `Entered (${timezone})`,
      'Member id',
      'Member',
      'Email',
      'Service',
      'Visit',
      'Charge',
      'Credit',
      'Payment id',
    ],
    ...entries.map(entry => {
      const dollars = (Math.abs(entry.amountCents) / 100).toFixed(2);
      const chargeAndCredit =
        entry.kind === 'charge' ? [dollars, null] : [null, dollars];

      return [
        clinicTime(entry.createdAt, timezone),
        entry.id,
        entry.preferredName,
        entry.email ?? entry.billingEmail,
        SERVICES[entry.serviceId].name,
        clinicTime(entry.startsAt, timezone),
        ...chargeAndCredit,
        entry.paymentId,
      ];
    }),
  ]);
};

export const exportAuditTrail = async (
  db: Db,
  emailOrId: string,
): Promise<string> => {
  const { timezone } = await readClinic(db);
  const member = await findAccount(db, emailOrId);
  const entries = await db
    .selectFrom('auditLog')
    .innerJoin('users', 'users.id', 'actorId')
    .select(['at', 'preferredName', 'email', 'role', 'action', 'subject'])
    .where('memberId', '=', member.id)
    .orderBy('at')
    .execute();

  return toCsv([
    [`When (${timezone})`, 'Who', 'Email', 'Role', 'Action', 'What'],
    ...entries.map(entry => [
      clinicTime(entry.at, timezone),
      entry.preferredName,
      entry.email,
      entry.role,
      entry.action,
      entry.subject,
    ]),
  ]);
};
