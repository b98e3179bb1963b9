import { DETAILS } from './details';
import {
  MEMBER,
  OTHER_MEMBER,
  OTHER_PROVIDER,
  PROVIDER,
  type Row,
} from './row';

export const CHART: Row[] = [
  {
    call: 'GET /charts',
    query: { search: 'lindqvist' },
    allowed: [PROVIDER],
    shows: ':member',
    ownOnly: [OTHER_PROVIDER],
    audit: 'read bookings',
  },
  {
    call: 'GET /charts/:member',
    allowed: [PROVIDER],
    shows: DETAILS.birthDate.words,
    audit: 'read chart',
  },
  {
    call: 'GET /charts/:member/visits',
    allowed: [PROVIDER],
    shows: ':pastVisit',
    audit: 'read bookings',
  },

  {
    call: 'GET /charts/:member/records',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.allergy.words,
    audit: 'read records',
  },
  {
    call: 'PUT /charts/:member/records/:record',
    body: {
      version: 1,
      kind: 'allergy',
      title: 'Latex gloves',
      plainSummary: 'They bring up hives',
      date: '2020-05-01',
      severity: 'mild',
      status: 'active',
    },
    allowed: [PROVIDER],
    audit: 'write records',
  },
  {
    call: 'DELETE /charts/:member/records/:record',
    query: { version: 1 },
    allowed: [PROVIDER],
    audit: 'write records',
  },

  {
    call: 'GET /charts/:member/plan',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.actionItem.words,
    audit: 'read plan',
  },
  {
    call: 'PUT /charts/:member/goals/:goal',
    body: { version: 1, title: 'Better sleep', category: 'healthy_living' },
    allowed: [PROVIDER],
    audit: 'write plan',
  },
  {
    call: 'DELETE /charts/:member/goals/:goal',
    query: { version: 1 },
    allowed: [PROVIDER],
    audit: 'write plan',
  },
  {
    call: 'PUT /charts/:member/action-items/:newId',
    body: {
      version: 0,
      goalId: ':goal',
      text: 'Take iron daily',
      dueDate: '2027-02-01',
      visitId: ':pastVisit',
    },
    allowed: [PROVIDER],
    audit: 'write plan',
  },
  {
    call: 'DELETE /charts/:member/action-items/:actionItem',
    query: { version: 1 },
    allowed: [PROVIDER],
    audit: 'write plan',
  },
  {
    call: 'PUT /action-items/:actionItem/tick',
    body: { doneAt: '2027-01-07T14:00:00.000Z' },
    allowed: [MEMBER],
  },

  {
    call: 'GET /charts/:member/cautions',
    allowed: [PROVIDER],
    shows: DETAILS.caution.words,
    audit: 'read cautions',
  },
  {
    call: 'POST /charts/:member/cautions',
    body: { text: 'No food diary' },
    allowed: [PROVIDER],
    audit: 'write cautions',
  },
  {
    call: 'PUT /charts/:member/cautions/:caution/acknowledgement',
    allowed: [PROVIDER],
    audit: 'write cautions',
  },
  {
    call: 'DELETE /charts/:member/cautions/:caution',
    allowed: [PROVIDER],
    audit: 'write cautions',
  },

  {
    call: 'GET /charts/:member/journal',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.sharedEntry.words,
    audit: 'read journal',
  },
  {
    call: 'GET /charts/:member/moods',
    allowed: [MEMBER, PROVIDER],
    shows: ':entry',
    audit: 'read journal',
  },
  {
    call: 'POST /journal',
    body: {
      id: ':newId',
      text: 'Slept badly again',
      mood: 2,
      sharedWithCareTeam: true,
      createdAt: '2027-01-07T14:00:00.000Z',
    },
    allowed: [MEMBER, OTHER_MEMBER],
  },
  {
    call: 'PUT /journal/:entry',
    body: { text: 'Slept badly again', mood: 2 },
    allowed: [MEMBER],
  },
  {
    call: 'PUT /journal/:entry/sharing',
    body: { sharedWithCareTeam: false },
    allowed: [MEMBER],
  },
  { call: 'DELETE /journal/:entry', allowed: [MEMBER] },
];
