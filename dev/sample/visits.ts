import type { ServiceId } from '@andante/contract/services';
import {
  addHours,
  addMinutes,
  MINUTE_MS,
  weekdayOf,
} from '@andante/contract/time';
import { insertVisit, type VisitDetails } from '../../test/builders/visits';
import type { Sample, SampleName } from './sample';

const FIVE_MINUTES_MS = 5 * MINUTE_MS;

/** Noa's next visit starts within ten minutes, so that a call can be tried at once. */
export const seedVisits = async ({
  context,
  now,
  day,
  at,
  idOf,
  locationId,
}: Sample) => {
  const soon = new Date(
    Math.floor(addMinutes(now, 10).getTime() / FIVE_MINUTES_MS) *
      FIVE_MINUTES_MS,
  );
  const nextTuesday = 9 - weekdayOf(day(0));
  const atAlder = { locationId: await locationId('Alder House') };

  const visit = async (
    member: SampleName,
    provider: SampleName,
    serviceId: ServiceId,
    startsAt: Date,
    details: VisitDetails = {},
  ) =>
    insertVisit(context, {
      memberId: await idOf(member),
      providerId: await idOf(provider),
      serviceId,
      startsAt,
      status: startsAt < now ? 'completed' : 'booked',
      createdAt: addHours(startsAt < now ? startsAt : now, -72),
      ...details,
    });

  return {
    noaUti: await visit('noa', 'reyes', 'uti', at(-90, '16:00')),
    noaFirstPeriodCare: await visit(
      'noa',
      'okafor',
      'period-care',
      at(-28, '14:00'),
      { reason: 'My cramps keep me home from work.' },
    ),
    noaFirstCounseling: await visit(
      'noa',
      'haddad',
      'anxiety-depression',
      at(-21, '17:00'),
    ),
    noaToday: await visit('noa', 'okafor', 'period-care', soon, {
      reason: 'The cramps were worse again this month.',
    }),
    noaBirthControl: await visit(
      'noa',
      'okafor',
      'birth-control',
      at(nextTuesday, '10:00'),
      {
        ...atAlder,
        reason:
          'I keep missing pills on late shifts and I’m curious about an IUD.',
      },
    ),
    noaCounseling: await visit(
      'noa',
      'haddad',
      'anxiety-depression',
      at(nextTuesday + 9, '17:00'),
    ),
    deeEarlier: await visit(
      'dee',
      'okafor',
      'vaginal-health',
      addHours(soon, -4),
      atAlder,
    ),
    camilleEarlier: await visit(
      'camille',
      'okafor',
      'endometriosis',
      addMinutes(soon, -90),
    ),
    ariLater: await visit('ari', 'okafor', 'pcos', addMinutes(soon, 90)),
    priyaNextWeek: await visit(
      'priya',
      'okafor',
      'birth-control',
      at(nextTuesday, '14:00'),
    ),
  };
};

export type SampleVisits = Awaited<ReturnType<typeof seedVisits>>;
