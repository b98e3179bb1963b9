import type { ServiceId } from '@andante/contract/services';
import { addMinutes } from '@andante/contract/time';
import type { Insertable } from 'kysely';
import type { Context } from '../../server/src/context';
import type { Tables } from '../../server/src/database/tables';
import { selectVisits, toVisit } from '../../server/src/visits/selectVisits';

export type VisitDetails = Partial<Insertable<Tables['appointments']>>;

/** A paid visit, written straight to the database so that it can be at any time and in any status. */
export const insertVisit = async (
  { db, clock }: Context,
  details: VisitDetails & {
    memberId: string;
    providerId: string;
    serviceId: ServiceId;
    startsAt: Date;
  },
) => {
  const { durationMin, priceCents } = await db
    .selectFrom('services')
    .selectAll()
    .where('id', '=', details.serviceId)
    .executeTakeFirstOrThrow();
  const createdAt = details.createdAt ?? clock.now();

  const { id } = await db
    .insertInto('appointments')
    .values({
      mode: details.locationId ? 'in_person' : 'virtual',
      memberState: details.locationId ? null : 'NY',
      status: 'booked',
      endsAt: addMinutes(details.startsAt, durationMin),
      priceCents,
      createdBy: details.memberId,
      createdAt,
      ...details,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  await db
    .insertInto('payments')
    .values({
      appointmentId: id,
      amountCents: priceCents,
      status: 'succeeded',
      cardBrand: 'Visa',
      cardLast4: '4242',
      createdAt,
    })
    .execute();
  return toVisit(
    await selectVisits(db).where('id', '=', id).executeTakeFirstOrThrow(),
  );
};

export const insertCard = ({ db, clock }: Context, memberId: string) =>
  db
    .insertInto('paymentMethods')
    .values({
      memberId,
      token: 'card_4242',
      brand: 'Visa',
      last4: '4242',
      expiryMonth: 8,
      expiryYear: clock.now().getFullYear() + 2,
      isDefault: true,
      createdAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
