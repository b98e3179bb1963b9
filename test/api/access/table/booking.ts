import { COORDINATOR, MEMBER, OTHER_MEMBER, PROVIDER, type Row } from './row';

const SEARCH = {
  serviceId: 'birth-control',
  mode: 'virtual',
  providerId: ':provider',
  locationId: ':location',
  state: 'NY',
  from: '2027-01-08',
  to: '2027-01-08',
  zone: 'America/New_York',
  movingVisitId: ':visit',
};

const OPEN_TIME = {
  providerId: ':provider',
  mode: 'virtual',
  start: '2027-01-12T15:00:00.000Z',
  state: 'NY',
};

export const BOOKING: Row[] = [
  {
    call: 'GET /slots',
    query: { ...SEARCH, memberId: ':member' },
    allowed: [MEMBER, COORDINATOR],
    shows: ':provider',
  },
  {
    call: 'GET /slots/next',
    query: { state: 'NY', memberId: ':member' },
    allowed: [MEMBER, COORDINATOR],
    shows: ':provider',
  },
  {
    call: 'POST /holds',
    body: {
      ...OPEN_TIME,
      serviceId: 'birth-control',
      memberId: ':member',
      clientKey: ':newId',
      followUpOf: ':pastVisit',
    },
    allowed: [MEMBER, COORDINATOR],
    audit: 'write bookings',
  },
  {
    call: 'DELETE /holds/:hold',
    allowed: [MEMBER, COORDINATOR],
    audit: 'write bookings',
  },
  {
    call: 'POST /holds/:hold/pay',
    body: {
      paymentMethodId: ':card',
      reason: 'A missed pill',
      memberAgreed: true,
    },
    allowed: [MEMBER, COORDINATOR],
    audit: 'write bookings',
  },

  {
    call: 'GET /appointments',
    query: { when: 'upcoming', memberId: ':member' },
    allowed: [MEMBER, COORDINATOR],
    shows: ':visit',
    audit: 'read bookings',
  },
  {
    call: 'GET /appointments/:visit',
    allowed: [MEMBER, PROVIDER, COORDINATOR],
    audit: 'read bookings',
  },
  {
    call: 'POST /appointments/:visit/cancel',
    body: { reason: 'Down with the flu', acceptsNoRefund: false },
    allowed: [MEMBER, PROVIDER, COORDINATOR],
    audit: 'write bookings',
  },
  {
    call: 'POST /appointments/:visit/reschedule',
    body: { ...OPEN_TIME, waiveReason: 'She was in hospital' },
    allowed: [MEMBER, COORDINATOR],
    audit: 'write bookings',
  },
  {
    call: 'POST /appointments/:missedVisit/waive-fee',
    body: { reason: 'She was in hospital' },
    allowed: [COORDINATOR],
    audit: 'write bookings',
  },
  { call: 'POST /appointments/:visit/change-seen', allowed: [MEMBER] },

  // A provider's bookings are their own visits, not the rest of the team's.
  {
    call: 'GET /appointments/:counseling',
    allowed: [MEMBER, COORDINATOR],
    audit: 'read bookings',
  },

  {
    call: 'GET /payment-methods',
    query: { memberId: ':member' },
    allowed: [MEMBER, COORDINATOR],
    shows: ':card',
    audit: 'read payment_methods',
  },
  {
    call: 'POST /payment-methods',
    body: {
      token: 'a new card token',
      brand: 'Visa',
      last4: '1881',
      expiryMonth: 8,
      expiryYear: 2030,
    },
    allowed: [MEMBER],
    shows: ':card',
    ownOnly: [OTHER_MEMBER],
  },
  { call: 'POST /payment-methods/:card/default', allowed: [MEMBER] },
  { call: 'DELETE /payment-methods/:card', allowed: [MEMBER] },
  {
    call: 'GET /bill',
    allowed: [MEMBER],
    shows: ':pastVisit',
    ownOnly: [OTHER_MEMBER],
  },

  {
    call: 'GET /alerts',
    allowed: [MEMBER],
    shows: ':alert',
    ownOnly: [OTHER_MEMBER],
  },
  { call: 'POST /alerts', body: SEARCH, allowed: [MEMBER] },
  { call: 'DELETE /alerts/:alert', allowed: [MEMBER] },
];
