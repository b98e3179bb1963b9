import { isDeepStrictEqual } from 'node:util';
import type { AlertInput, OpeningAlert } from '@andante/contract/booking';
import type { Catalog } from '@andante/contract/catalog';
import { addDays, startOfDay } from '@andante/contract/time';
import {
  canChangeForFree,
  freeChangeDeadline,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import type { Caller, Context } from '../context';
import { transact } from '../database/transact';
import { conflict, invalidField, notFound } from '../errors';
import { findFirstOpening } from '../slots/findSlots';
import { lockMember } from '../visits/lockVisit';
import { findVisit } from '../visits/readVisits';

const MAX_ALERTS = 10;
const COLUMNS = [
  'id',
  'serviceId',
  'mode',
  'providerId',
  'locationId',
  'firstDay as from',
  'lastDay as to',
  'movingVisitId',
] as const;

export const listAlerts = (
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  caller: Caller,
): Promise<OpeningAlert[]> =>
  db
    .selectFrom('openingAlerts')
    .select(COLUMNS)
    .where('memberId', '=', caller.id)
    .where('lapsesAt', '>', clock.now())
    .orderBy('createdAt')
    .execute();

const checkFilters = (
  { providers, locations }: Catalog,
  { providerId, locationId }: AlertInput,
) => {
  if (providerId && !providers.some(({ id }) => id === providerId)) {
    throw invalidField('providerId', 'Choose one of the clinic’s providers.');
  }
  if (locationId && !locations.some(({ id }) => id === locationId)) {
    throw invalidField('locationId', 'Choose one of the clinic’s locations.');
  }
};

/** An alert lapses after its last day, or when the visit that it would move can no longer be moved. */
const lapseOf = (input: AlertInput, visit: Visit | null, now: Date) => {
  if (visit && !canChangeForFree(visit, now)) {
    throw conflict(
      'too_late_to_move',
      'Free changes have ended for this visit.',
    );
  }

  const lastMoment = startOfDay(addDays(input.to, 1), input.zone);
  const lapsesAt =
    visit && freeChangeDeadline(visit.start) < lastMoment
      ? freeChangeDeadline(visit.start)
      : lastMoment;
  if (lapsesAt <= now) {
    throw invalidField('to', 'These dates have passed. Choose later ones.');
  }
  return lapsesAt;
};

export const createAlert = async (
  context: Context,
  caller: Caller,
  input: AlertInput,
): Promise<OpeningAlert> => {
  const { db, clock } = context;
  const now = clock.now();
  const { catalog } = await context.catalog();
  checkFilters(catalog, input);
  const opening = await findFirstOpening(context, {
    ...input,
    memberId: caller.id,
  });

  return transact(db, async tx => {
    await lockMember(tx, caller.id);

    const visit = input.movingVisitId
      ? await findVisit(tx, caller, input.movingVisitId)
      : null;
    const lapsesAt = lapseOf(input, visit, now);
    // Only a time before any that the member could take today is news.
    const [earlierThan] = [opening?.start, visit?.start].filter(Boolean).sort();

    const {
      serviceId,
      mode,
      providerId = null,
      locationId = null,
      movingVisitId = null,
      from,
      to,
      state,
      zone,
    } = input;
    const wanted = { serviceId, mode, providerId, locationId, movingVisitId };
    const existing = await listAlerts({ db: tx, clock }, caller);
    const twin = existing.find(({ id, ...alert }) =>
      isDeepStrictEqual(alert, { ...wanted, from, to }),
    );
    if (twin) {
      return twin;
    }
    if (existing.length >= MAX_ALERTS) {
      throw conflict(
        'too_many_alerts',
        `We can watch for up to ${MAX_ALERTS} openings. Stop one first.`,
      );
    }

    return tx
      .insertInto('openingAlerts')
      .values({
        ...wanted,
        memberId: caller.id,
        state,
        zone,
        firstDay: from,
        lastDay: to,
        earlierThan: earlierThan ? new Date(earlierThan) : null,
        lapsesAt,
        createdAt: now,
      })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
};

export const stopAlert = async (
  { db }: Context,
  caller: Caller,
  alertId: string,
): Promise<void> => {
  await db
    .deleteFrom('openingAlerts')
    .where('id', '=', alertId)
    .where('memberId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
};

export const forgetLapsedAlerts = async ({
  db,
  clock,
}: Context): Promise<void> => {
  await db
    .deleteFrom('openingAlerts')
    .where('lapsesAt', '<=', clock.now())
    .execute();
};
