import { SERVICES } from '@andante/contract/services';
import type { Visit, VisitStatus } from '@andante/contract/visits';
import type { InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../database/connect';

/** The start of every query for bookings. Add an access rule, then map the rows with `toVisit`. */
export const selectVisits = (db: Db) =>
  db
    .selectFrom('appointments')
    .select([
      'appointments.id',
      'appointments.status',
      'appointments.serviceId',
      'appointments.mode',
      'appointments.startsAt',
      'appointments.endsAt',
      'appointments.memberState',
      'appointments.priceCents',
      'appointments.holdExpiresAt',
      'appointments.delayMinutes',
      'appointments.arrivedAt',
      'appointments.nonRefundable',
      'appointments.changeUnseenSince',
      'appointments.cancelledAt',
      'appointments.cancelledBy',
      'appointments.cancelReason',
    ])
    .select(eb => [
      jsonObjectFrom(
        eb
          .selectFrom('users')
          .select([
            'users.id',
            'users.preferredName as name',
            'users.pronouns',
            'users.state',
          ])
          .whereRef('users.id', '=', 'appointments.memberId'),
      )
        .$notNull()
        .as('member'),
      jsonObjectFrom(
        eb
          .selectFrom('providers')
          .innerJoin('users', 'users.id', 'providers.userId')
          .select([
            'users.id',
            'users.preferredName as name',
            'users.pronouns',
            'shortName',
            'title',
            'licensedStates',
          ])
          .whereRef('providers.userId', '=', 'appointments.providerId'),
      )
        .$notNull()
        .as('provider'),
      jsonObjectFrom(
        eb
          .selectFrom('locations')
          .select(['locations.id', 'name', 'addressText', 'timezone'])
          .whereRef('locations.id', '=', 'appointments.locationId'),
      ).as('location'),
      jsonObjectFrom(
        eb
          .selectFrom('payments')
          .select([
            'payments.id',
            'payments.status',
            'amountCents',
            'cardBrand',
            'cardLast4',
            'payments.createdAt',
            'refundedAt',
          ])
          .whereRef('appointmentId', '=', 'appointments.id'),
      ).as('payment'),
    ])
    .where('appointments.status', '!=', 'released')
    .$narrowType<{ status: VisitStatus }>();

type VisitRow = InferResult<ReturnType<typeof selectVisits>>[number];

const toPayment = ({
  cardBrand,
  cardLast4,
  createdAt,
  refundedAt,
  ...payment
}: NonNullable<VisitRow['payment']>): Visit['payment'] => ({
  ...payment,
  card: cardBrand && cardLast4 ? { brand: cardBrand, last4: cardLast4 } : null,
  createdAt: new Date(createdAt).toISOString(),
  refundedAt: refundedAt && new Date(refundedAt).toISOString(),
});

export const toVisit = (row: VisitRow): Visit => {
  const { licensedStates, ...provider } = row.provider;
  const { name, category } = SERVICES[row.serviceId];

  return {
    id: row.id,
    status: row.status,
    service: { id: row.serviceId, name, category },
    provider,
    member: row.member,
    mode: row.mode,
    location: row.location,
    start: row.startsAt.toISOString(),
    end: row.endsAt.toISOString(),
    memberState: row.memberState,
    licenseMismatch:
      row.memberState !== null && !licensedStates.includes(row.memberState),
    priceCents: row.priceCents,
    holdExpiresAt: row.holdExpiresAt?.toISOString() ?? null,
    delayMinutes: row.delayMinutes,
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
    nonRefundable: row.nonRefundable,
    hasUnseenChange: row.changeUnseenSince !== null,
    cancellation: row.cancelledAt && {
      at: row.cancelledAt.toISOString(),
      byStaff: row.cancelledBy !== row.member.id,
      reason: row.cancelReason,
    },
    payment: row.payment && toPayment(row.payment),
  };
};
