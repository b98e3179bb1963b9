import { sql } from 'kysely';
import type { Db } from '../../server/src/database/connect';
import type { LedgerEntry } from '../fakes/gateway';

const MOVES: Record<string, string> = {
  succeeded: 'charge',
  refunded: 'charge,refund',
  failed: '',
};

/** Each way in which the visits, the payments and the gateway's ledger disagree, once all has settled. */
export const moneyFaults = async (
  db: Db,
  ledger: LedgerEntry[],
): Promise<string[]> => {
  const overlaps = await sql<{ id: string }>`
    with live as (select * from appointments where status not in ('cancelled', 'released'))
    select a.id from live a join live b on a.id < b.id and a.starts_at < b.ends_at and b.starts_at < a.ends_at
      and (a.provider_id = b.provider_id or a.member_id = b.member_id)`.execute(
    db,
  );
  const visits = await db
    .selectFrom('appointments')
    .leftJoin('payments', 'payments.appointmentId', 'appointments.id')
    .select([
      'appointments.id',
      'appointments.status',
      'priceCents',
      'payments.id as key',
      'payments.status as payment',
    ])
    .execute();

  const faults = overlaps.rows.map(({ id }) => `${id} overlaps another visit`);
  for (const { id, status, priceCents, key, payment } of visits) {
    const moves = ledger.filter(entry => entry.key === key);

    if (status === 'booked' && payment !== 'succeeded') {
      faults.push(`${id} is booked but its payment is ${payment}`);
    }
    if (
      payment === 'succeeded' &&
      (status === 'held' || status === 'released')
    ) {
      faults.push(`${id} kept money without a visit`);
    }
    if (
      payment &&
      (moves.map(move => move.kind).join() !== MOVES[payment] ||
        moves.some(move => move.amountCents !== priceCents))
    ) {
      faults.push(
        `${id} is ${payment} but the gateway has ${JSON.stringify(moves)}`,
      );
    }
  }

  const keys = new Set(visits.map(visit => visit.key));
  return [
    ...faults,
    ...ledger
      .filter(entry => !keys.has(entry.key))
      .map(entry => `${entry.key} moved money with no payment`),
  ];
};
