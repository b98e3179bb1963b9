import type { Bill } from '@andante/contract/payments';
import { SERVICES } from '@andante/contract/services';
import type { Caller, Context } from '../context';

export const readBill = async (
  { db }: Context,
  caller: Caller,
): Promise<Bill> => {
  const rows = await db
    .selectFrom('billEntries')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select([
      'billEntries.id',
      'billEntries.amountCents',
      'billEntries.createdAt',
      'appointmentId',
      'serviceId',
      'startsAt',
    ])
    .where('billEntries.memberId', '=', caller.id)
    .orderBy('billEntries.createdAt', 'desc')
    .orderBy('kind', 'desc')
    .execute();

  return {
    totalCents: rows.reduce((total, row) => total + row.amountCents, 0),
    entries: rows.map(row => ({
      id: row.id,
      amountCents: row.amountCents,
      serviceName: SERVICES[row.serviceId].name,
      visitId: row.appointmentId,
      visitStart: row.startsAt.toISOString(),
      createdAt: row.createdAt.toISOString(),
    })),
  };
};
