import { ALL_BUT_THE_MEMBER, EDITOR, MEMBER, type Row, SIGNED_IN } from './row';

export const COMMUNITY: Row[] = [
  {
    call: 'GET /articles',
    query: { topic: 'periods', search: 'period pain' },
    allowed: SIGNED_IN,
    shows: ':article',
  },
  { call: 'GET /articles/:article', allowed: SIGNED_IN },
  { call: 'GET /articles/:draft', allowed: [] },
  { call: 'PUT /articles/:article/like', allowed: SIGNED_IN },
  { call: 'DELETE /articles/:article/like', allowed: SIGNED_IN },

  {
    call: 'GET /articles/:article/comments',
    allowed: SIGNED_IN,
    shows: ':membersComment',
  },
  {
    call: 'POST /articles/:article/comments',
    body: { id: ':newId', text: 'Mine last a week' },
    allowed: SIGNED_IN,
  },
  { call: 'DELETE /comments/:membersComment', allowed: [MEMBER] },
  {
    call: 'PUT /comments/:strangersComment/report',
    body: { reason: 'spam' },
    allowed: SIGNED_IN,
  },
  { call: 'PUT /comments/:strangersComment/block', allowed: SIGNED_IN },
  {
    call: 'GET /commenter-blocks',
    allowed: [MEMBER],
    shows: ':block',
    ownOnly: ALL_BUT_THE_MEMBER,
  },
  { call: 'DELETE /commenter-blocks/:block', allowed: [MEMBER] },

  {
    call: 'GET /editor/articles',
    query: { status: 'draft' },
    allowed: [EDITOR],
    shows: ':draft',
  },
  { call: 'GET /editor/articles/:draft', allowed: [EDITOR] },
  {
    call: 'PUT /editor/articles/:draft',
    body: {
      revision: 1,
      title: 'Your first exam',
      topic: 'sex_ed',
      authorId: ':provider',
      serviceId: 'well-woman-exam',
      body: 'You set the pace',
      published: true,
    },
    allowed: [EDITOR],
  },
  { call: 'DELETE /editor/articles/:draft', allowed: [EDITOR] },
  {
    call: 'GET /editor/comments',
    query: { status: 'waiting' },
    allowed: [EDITOR],
    shows: ':strangersComment',
  },
  {
    call: 'PUT /editor/comments/:strangersComment/review',
    body: { hidden: true },
    allowed: [EDITOR],
  },
];
