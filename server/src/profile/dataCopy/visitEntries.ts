import { formatMoney } from '@andante/contract/formats';
import { questionsFor } from '@andante/contract/guidance/visitQuestions';
import { MODE_NAMES, SERVICES } from '@andante/contract/services';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../database/connect';
import { comfortFacts, type Fact, inWords, type ReadEntries } from './entry';

// `visit_notes` holds providers' notes and unsent drafts, and must never be joined here.
const listVisits = (db: Db, memberId: string) =>
  db
    .selectFrom('appointments')
    .innerJoin('users', 'users.id', 'providerId')
    .leftJoin('locations', 'locations.id', 'locationId')
    .leftJoin('payments', 'payments.appointmentId', 'appointments.id')
    .leftJoin('visitAnswers', 'visitAnswers.appointmentId', 'appointments.id')
    .leftJoin('visitComfort', 'visitComfort.appointmentId', 'appointments.id')
    .leftJoin(
      'visitSummaries',
      'visitSummaries.appointmentId',
      'appointments.id',
    )
    .select(eb => [
      'serviceId',
      'mode',
      'startsAt',
      'appointments.status',
      'cancelReason',
      'reason',
      'priceCents',
      'preferredName as provider',
      'locations.name as location',
      'payments.status as paymentStatus',
      'cardLast4',
      'answers',
      'preferences',
      'content as summary',
      jsonArrayFrom(
        eb
          .selectFrom('visitTopics')
          .select(['visitTopics.id', 'text'])
          .whereRef('visitTopics.appointmentId', '=', 'appointments.id')
          .orderBy('position'),
      ).as('topics'),
    ])
    .where('memberId', '=', memberId)
    .where('appointments.status', 'not in', ['held', 'released'])
    .orderBy('startsAt', 'desc')
    .execute();

type VisitRow = Awaited<ReturnType<typeof listVisits>>[number];

const bookingFacts = (visit: VisitRow): Fact[] => {
  const price = formatMoney(visit.priceCents);
  const howPaid = visit.cardLast4
    ? `Paid by card ending ${visit.cardLast4}`
    : 'Billed by the clinic';

  return [
    ['With', visit.provider],
    ['Where', visit.location ?? MODE_NAMES[visit.mode]],
    ['Status', inWords(visit.status)],
    ['Why it was cancelled', visit.cancelReason],
    [howPaid, price],
    ['Refund on its way', visit.paymentStatus === 'refund_due' ? price : null],
    ['Refunded', visit.paymentStatus === 'refunded' ? price : null],
  ];
};

const preparationFacts = (visit: VisitRow): Fact[] => [
  ['Reason', visit.reason],
  ['Topics', visit.topics.map(topic => topic.text).join('\n')],
  ...questionsFor(visit.serviceId).map(({ id, text }): Fact => [
    text,
    visit.answers?.[id],
  ]),
  ...comfortFacts(visit.preferences),
];

const summaryFacts = ({ summary, topics }: VisitRow): Fact[] => [
  ['Summary', summary?.overview],
  ...topics.map(({ id, text }): Fact => [text, summary?.answers[id]]),
  ['When to seek help', summary?.seekHelp],
  ['Weeks until follow-up', summary?.followUpWeeks?.toString()],
  ['Reason for follow-up', summary?.followUpReason],
];

export const visitEntries: ReadEntries = async (db, memberId) =>
  (await listVisits(db, memberId)).map(visit => ({
    title: SERVICES[visit.serviceId].name,
    at: visit.startsAt,
    facts: [
      ...bookingFacts(visit),
      ...preparationFacts(visit),
      ...summaryFacts(visit),
    ],
  }));
