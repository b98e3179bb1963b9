import { DETAILS } from './details';
import {
  MEMBER,
  OTHER_MEMBER,
  OTHER_PROVIDER,
  PROVIDER,
  type Row,
} from './row';

const COMFORT = {
  choices: ['stop_signal'],
  stopSignal: 'A raised hand',
  bodyWords: 'Plain words are fine',
};

const SUMMARY = {
  overview: 'We talked about the ring',
  answers: {},
  seekHelp: 'If your leg swells',
  followUpWeeks: 6,
  followUpReason: 'To check your pressure',
  note: 'Smokes now and then',
};

export const VISITS: Row[] = [
  {
    call: 'GET /upcoming-topics',
    allowed: [MEMBER],
    shows: DETAILS.topic.words,
    ownOnly: [OTHER_MEMBER],
  },
  {
    call: 'GET /appointments/:visit/topics',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.topic.words,
    audit: 'read visit_brief',
  },
  {
    call: 'PUT /appointments/:visit/topics/:topic',
    body: { text: 'Pain during sex' },
    allowed: [MEMBER],
  },
  { call: 'DELETE /appointments/:visit/topics/:topic', allowed: [MEMBER] },
  { call: 'POST /appointments/:visit/topics/:topic/first', allowed: [MEMBER] },
  {
    call: 'PUT /appointments/:visit/topics/:topic/tick',
    body: { isTicked: true },
    allowed: [MEMBER, PROVIDER],
    audit: 'write visit_brief',
  },
  {
    call: 'POST /appointments/:visit/topics-read',
    body: { texts: [DETAILS.topic.words] },
    allowed: [PROVIDER],
  },

  {
    call: 'GET /members/:member/words',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.story.words,
    audit: 'read chart',
  },
  {
    call: 'PUT /me/story',
    body: {
      history: 'Asthma as a child',
      medicines: 'Iron tablets',
      tried: 'A heating pad',
    },
    allowed: [MEMBER, OTHER_MEMBER],
  },
  { call: 'PUT /me/comfort', body: COMFORT, allowed: [MEMBER, OTHER_MEMBER] },
  {
    call: 'GET /appointments/:visit/preparation',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.reason.words,
    audit: 'read visit_brief',
  },
  {
    call: 'PUT /appointments/:visit/comfort',
    body: { ...COMFORT, forEveryVisit: false },
    allowed: [MEMBER],
  },
  { call: 'DELETE /appointments/:visit/comfort', allowed: [MEMBER] },
  {
    call: 'PUT /appointments/:visit/answers',
    body: { methodsUsed: 'Condoms, mostly', lastPeriod: '2026-12-20' },
    allowed: [MEMBER],
  },

  {
    call: 'PUT /appointments/:visitAtClinic/delay',
    body: { minutes: 10 },
    allowed: [PROVIDER],
    audit: 'write bookings',
  },
  { call: 'POST /appointments/:visitAtClinic/arrival', allowed: [MEMBER] },

  {
    call: 'GET /appointments/:visit/brief',
    allowed: [PROVIDER],
    shows: DETAILS.allergy.words,
    audit: 'read visit_brief',
  },
  {
    call: 'GET /appointments/:pastVisit/summary',
    allowed: [MEMBER, PROVIDER],
    shows: DETAILS.summary.words,
    audit: 'read visit_summary',
  },
  {
    call: 'PUT /appointments/:pastVisit/summary',
    body: SUMMARY,
    allowed: [PROVIDER],
    audit: 'write visit_summary',
  },
  {
    call: 'GET /appointments/:pastVisit/note',
    allowed: [PROVIDER],
    shows: DETAILS.note.words,
    audit: 'read visit_summary',
  },
  {
    call: 'GET /appointments/:pastVisit/draft',
    allowed: [PROVIDER],
    shows: DETAILS.note.words,
    audit: 'read visit_summary',
  },
  {
    call: 'PUT /appointments/:pastVisit/draft',
    body: SUMMARY,
    allowed: [PROVIDER],
    audit: 'write visit_summary',
  },
  {
    call: 'GET /unfinished-summaries',
    allowed: [PROVIDER],
    shows: ':call',
    ownOnly: [OTHER_PROVIDER],
    audit: 'read bookings',
  },

  // Their provider is a gynecologist, so what was said in counseling is closed to her.
  {
    call: 'GET /appointments/:counseling/topics',
    allowed: [MEMBER],
    shows: DETAILS.counselingTopic.words,
  },
  {
    call: 'GET /appointments/:counseling/summary',
    allowed: [MEMBER],
    shows: DETAILS.counselingSummary.words,
  },
  { call: 'GET /appointments/:counseling/preparation', allowed: [MEMBER] },
  { call: 'GET /appointments/:counseling/brief', allowed: [] },
  { call: 'GET /appointments/:counseling/note', allowed: [] },
  { call: 'GET /appointments/:counseling/draft', allowed: [] },
];
