import { REFILL } from '../../../support/chat';
import { DETAILS } from './details';
import {
  COORDINATOR,
  MEMBER,
  OTHER_MEMBER,
  OTHER_PROVIDER,
  PROVIDER,
  type Row,
} from './row';

const MESSAGE = {
  memberId: ':member',
  clientId: ':newId',
  text: 'Is the rash any better',
  answersUpTo: 1,
};
const READ_MARK = { memberId: ':member', sequence: 2 };

export const CHAT: Row[] = [
  {
    call: 'GET /thread',
    query: { memberId: ':member' },
    allowed: [MEMBER, COORDINATOR],
    shows: DETAILS.message.words,
    audit: 'read thread',
  },
  {
    call: 'GET /thread/messages',
    query: { memberId: ':member', before: 2 },
    allowed: [MEMBER, COORDINATOR],
    shows: DETAILS.message.words,
    audit: 'read thread',
  },
  {
    call: 'POST /thread/messages',
    body: MESSAGE,
    allowed: [MEMBER, COORDINATOR],
    audit: 'write thread',
  },
  {
    call: 'POST /thread/read',
    body: READ_MARK,
    allowed: [MEMBER, COORDINATOR],
    audit: 'read thread',
  },
  {
    call: 'EVENT message:send',
    body: MESSAGE,
    allowed: [MEMBER, COORDINATOR],
    audit: 'write thread',
  },
  {
    call: 'EVENT message:send with a refill',
    body: {
      memberId: ':member',
      clientId: ':newId',
      photoId: ':labelPhoto',
      refill: REFILL,
    },
    allowed: [MEMBER],
    invalidFrom: [COORDINATOR],
  },
  {
    call: 'EVENT message:send with a suggestion',
    body: {
      memberId: ':member',
      clientId: ':newId',
      suggestion: {
        serviceId: 'uti',
        opening: {
          providerId: ':provider',
          mode: 'in_person',
          locationId: ':location',
          start: '2027-01-12T15:00:00.000Z',
        },
      },
    },
    allowed: [COORDINATOR],
    invalidFrom: [MEMBER],
    audit: 'write thread',
  },
  {
    call: 'EVENT thread:read',
    body: READ_MARK,
    allowed: [MEMBER, COORDINATOR],
    audit: 'read thread',
  },
  {
    call: 'EVENT thread:typing',
    body: { memberId: ':member' },
    allowed: [MEMBER, COORDINATOR],
  },

  {
    call: 'PUT /photos/:newId',
    body: ':jpeg',
    allowed: [MEMBER, OTHER_MEMBER, COORDINATOR],
  },
  {
    call: 'GET /photos/:chatPhoto',
    query: { size: 'small' },
    allowed: [MEMBER, COORDINATOR],
    audit: 'read thread',
  },
  {
    call: 'GET /photos/:labelPhoto',
    allowed: [MEMBER, PROVIDER, COORDINATOR],
    audit: 'read',
  },

  {
    call: 'GET /inbox',
    query: { view: 'all', search: 'lindqvist' },
    allowed: [COORDINATOR],
    shows: ':member',
    audit: 'read thread',
  },
  {
    call: 'GET /inbox/summary',
    allowed: [COORDINATOR],
    shows: DETAILS.medicine.words,
    audit: 'read refills',
  },
  {
    call: 'GET /inbox/to-phone',
    allowed: [COORDINATOR],
    shows: DETAILS.phone.words,
    audit: 'read bookings',
  },
  { call: 'GET /inbox/:member', allowed: [COORDINATOR], audit: 'read thread' },
  {
    call: 'PUT /inbox/:member/coordinator',
    body: { coordinatorId: ':coordinator', fromCoordinatorId: null },
    allowed: [COORDINATOR],
    audit: 'write thread',
  },
  {
    call: 'POST /inbox/:member/no-reply',
    body: { answersUpTo: 2 },
    allowed: [COORDINATOR],
    audit: 'write thread',
  },
  {
    call: 'GET /inbox/:member/notes',
    allowed: [COORDINATOR],
    shows: DETAILS.threadNote.words,
    audit: 'read thread',
  },
  {
    call: 'POST /inbox/:member/notes',
    body: { id: ':newId', text: 'Lives with her parents' },
    allowed: [COORDINATOR],
    audit: 'write thread',
  },
  { call: 'GET /coordinators', allowed: [COORDINATOR] },
  { call: 'GET /saved-replies', allowed: [COORDINATOR], shows: ':savedReply' },
  {
    call: 'PUT /saved-replies/:savedReply',
    body: { title: 'Running late', text: 'Thanks for waiting' },
    allowed: [COORDINATOR],
  },
  { call: 'DELETE /saved-replies/:savedReply', allowed: [COORDINATOR] },

  {
    call: 'GET /refills',
    query: { status: 'sent_to_provider' },
    allowed: [COORDINATOR],
    shows: DETAILS.medicine.words,
    audit: 'read refills',
  },
  {
    call: 'POST /refills/:refill/forward',
    body: { providerId: ':otherProvider' },
    allowed: [COORDINATOR],
    audit: 'write refills',
  },
  {
    call: 'POST /refills/:strandedRefill/close',
    allowed: [COORDINATOR],
  },
  {
    call: 'POST /refills/:refill/decision',
    body: { status: 'declined', note: 'Book a pressure check first' },
    allowed: [PROVIDER],
    audit: 'write refills',
  },
  {
    call: 'GET /refill-queue',
    query: { status: 'sent_to_provider' },
    allowed: [PROVIDER],
    shows: DETAILS.medicine.words,
    ownOnly: [OTHER_PROVIDER],
    audit: 'read refills',
  },
  {
    call: 'GET /refill-queue/count',
    allowed: [PROVIDER],
    shows: '"count":1',
    ownOnly: [OTHER_PROVIDER],
  },
];
