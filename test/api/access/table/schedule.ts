import { OTHER_PROVIDER, PROVIDER, type Row } from './row';

const DAY_OF_THE_VISIT = { day: '2027-01-09', zone: 'America/New_York' };
const MORNING = { startMinute: 9 * 60, endMinute: 12 * 60 };

export const SCHEDULE: Row[] = [
  {
    call: 'GET /schedule/day',
    query: DAY_OF_THE_VISIT,
    allowed: [PROVIDER],
    shows: ':visit',
    ownOnly: [OTHER_PROVIDER],
    audit: 'read visit_brief',
  },
  {
    call: 'POST /schedule/day/cancel',
    body: { ...DAY_OF_THE_VISIT, reason: 'Called to a birth' },
    allowed: [PROVIDER],
    shows: '"cancelled":1',
    ownOnly: [OTHER_PROVIDER],
    audit: 'write bookings',
  },
  {
    call: 'PUT /appointments/:visitAtClinic/status',
    body: { status: 'checked_in' },
    allowed: [PROVIDER],
    audit: 'write bookings',
  },

  {
    call: 'GET /schedule/week',
    query: { from: '2027-01-04' },
    allowed: [PROVIDER],
    shows: ':visitAtClinic',
    ownOnly: [OTHER_PROVIDER],
    audit: 'read bookings',
  },
  {
    call: 'POST /schedule/hours',
    body: { ...MORNING, repeats: false, day: '2027-01-10' },
    allowed: [PROVIDER, OTHER_PROVIDER],
  },
  {
    call: 'PUT /schedule/hours/:saturdayHours',
    body: {
      ...MORNING,
      repeats: true,
      weekdays: [6],
      locationId: ':location',
      keepsVisits: true,
    },
    allowed: [PROVIDER],
    shows: ':visit',
    audit: 'read bookings',
  },
  {
    call: 'DELETE /schedule/hours/:saturdayHours',
    query: { keepsVisits: true },
    allowed: [PROVIDER],
    shows: ':visit',
    audit: 'read bookings',
  },
  {
    call: 'POST /schedule/time-off',
    body: { ...MORNING, from: '2027-01-09', to: '2027-01-10' },
    allowed: [PROVIDER],
    shows: ':visit',
    ownOnly: [OTHER_PROVIDER],
    audit: 'read bookings',
  },
  { call: 'DELETE /schedule/time-off/:timeOff', allowed: [PROVIDER] },
  {
    call: 'PUT /schedule/rest',
    body: { minutes: 15 },
    allowed: [PROVIDER, OTHER_PROVIDER],
  },
];
