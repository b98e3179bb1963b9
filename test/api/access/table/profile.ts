import { DETAILS } from './details';
import {
  ALL_BUT_THE_MEMBER,
  ANYONE,
  MEMBER,
  OTHER_MEMBER,
  OTHER_PROVIDER,
  PROVIDER,
  type Row,
  SIGNED_IN,
} from './row';

export const PROFILE: Row[] = [
  {
    call: 'PUT /me/profile',
    body: {
      preferredName: 'Noa Berg',
      dateOfBirth: '2003-03-14',
      pronouns: 'she/they',
      state: 'NJ',
      phone: '(518) 555-0199',
      zone: 'America/New_York',
    },
    allowed: [MEMBER],
    shows: ':visit',
    ownOnly: [OTHER_MEMBER],
  },
  {
    call: 'PUT /me/zone',
    body: { zone: 'America/Chicago' },
    allowed: [MEMBER],
    shows: ':member',
    ownOnly: [OTHER_MEMBER],
  },
  {
    call: 'PUT /me/bio',
    body: { bio: 'I take my time' },
    allowed: [PROVIDER, OTHER_PROVIDER],
  },

  {
    call: 'PUT /me/password',
    body: {
      currentPassword: ':password',
      newPassword: 'a slow walk back home',
    },
    allowed: [MEMBER],
    shows: ':member',
    ownOnly: ALL_BUT_THE_MEMBER,
  },
  {
    call: 'PUT /me/password-required',
    body: { currentPassword: ':password', isRequired: true },
    allowed: [MEMBER],
    shows: ':member',
    ownOnly: ALL_BUT_THE_MEMBER,
  },
  {
    call: 'GET /me/sessions',
    allowed: [MEMBER],
    shows: ':session',
    ownOnly: ALL_BUT_THE_MEMBER,
  },
  { call: 'DELETE /me/sessions', allowed: SIGNED_IN },
  { call: 'DELETE /me/sessions/:session', allowed: [MEMBER] },

  {
    call: 'GET /me/access-log',
    query: { before: '2027-01-08' },
    allowed: [MEMBER],
    shows: ':coordinator',
    ownOnly: [OTHER_MEMBER],
  },
  {
    call: 'GET /me/data',
    allowed: [MEMBER],
    shows: DETAILS.privateEntry.words,
    ownOnly: [OTHER_MEMBER],
  },
  {
    call: 'GET /me/deletion',
    allowed: [MEMBER],
    shows: ':visit',
    ownOnly: [OTHER_MEMBER],
  },
  {
    call: 'DELETE /me',
    query: { forfeitedCents: 9000 },
    allowed: [MEMBER, OTHER_MEMBER],
  },

  { call: 'GET /privacy', allowed: ANYONE },
  { call: 'GET /delete-account', allowed: ANYONE },
  {
    call: 'POST /delete-account',
    body: { step: 'code', email: ':email', code: ':code' },
    allowed: ANYONE,
    shows: 'Before you go',
  },
];
