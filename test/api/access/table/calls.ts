import { ALL_ON } from '../../../support/calls';
import { DETAILS } from './details';
import {
  MEMBER,
  OTHER_MEMBER,
  OTHER_PROVIDER,
  PROVIDER,
  type Row,
} from './row';

const SEAT = { visitId: ':call', seatId: ':seat' };
const SIGNAL = { ...SEAT, toSeatId: ':seat', attempt: 1 };

export const CALLS: Row[] = [
  {
    call: 'GET /calls/arrivals',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.phone.words,
    ownOnly: [OTHER_MEMBER, OTHER_PROVIDER],
    audit: 'read bookings',
  },
  {
    call: 'PUT /appointments/:call/member-state',
    body: { state: 'NJ' },
    allowed: [MEMBER],
  },
  {
    call: 'PUT /appointments/:call/phone-request',
    body: { phone: '(518) 555-0199' },
    allowed: [MEMBER],
  },
  { call: 'DELETE /appointments/:call/phone-request', allowed: [MEMBER] },

  {
    call: 'EVENT call:join',
    body: { ...SEAT, devices: ALL_ON },
    allowed: [MEMBER, PROVIDER],
    audit: 'write bookings',
  },
  {
    call: 'EVENT call:stay',
    body: { ...SEAT, devices: ALL_ON },
    allowed: [MEMBER, PROVIDER],
  },
  { call: 'EVENT call:leave', body: SEAT, allowed: [MEMBER, PROVIDER] },
  {
    call: 'EVENT call:offer',
    body: { ...SIGNAL, sdp: 'v=0' },
    allowed: [MEMBER, PROVIDER],
  },
  {
    call: 'EVENT call:answer',
    body: { ...SIGNAL, sdp: 'v=0' },
    allowed: [MEMBER, PROVIDER],
  },
  {
    call: 'EVENT call:ice',
    body: {
      ...SIGNAL,
      candidate: { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
    },
    allowed: [MEMBER, PROVIDER],
  },
];
