import { DEVICE } from '../../../support/signInByCode';
import { DETAILS } from './details';
import { ALL_BUT_THE_MEMBER, ANYONE, MEMBER, type Row, SIGNED_IN } from './row';

export const ACCOUNT: Row[] = [
  { call: 'GET /health', allowed: ANYONE },
  { call: 'GET /openapi.json', allowed: ANYONE },
  { call: 'GET /catalog', allowed: SIGNED_IN },
  { call: 'GET /services', allowed: SIGNED_IN },

  { call: 'POST /auth/code', body: { email: ':email' }, allowed: ANYONE },
  {
    call: 'POST /auth/verify',
    body: { email: ':email', code: ':code', device: DEVICE },
    allowed: ANYONE,
  },
  {
    call: 'POST /auth/login',
    body: { email: ':email', password: ':password', device: DEVICE },
    allowed: ANYONE,
  },
  {
    call: 'POST /auth/refresh',
    body: { refreshToken: ':refreshToken' },
    allowed: ANYONE,
  },
  {
    call: 'POST /auth/logout',
    body: { refreshToken: ':refreshToken' },
    allowed: ANYONE,
  },

  {
    call: 'GET /me',
    allowed: [MEMBER],
    shows: DETAILS.email.words,
    ownOnly: ALL_BUT_THE_MEMBER,
  },
  {
    call: 'POST /me/onboarding',
    body: {
      preferredName: 'Noa Lindqvist',
      dateOfBirth: '2003-03-14',
      pronouns: 'she/they',
      state: 'NY',
      phone: '(518) 555-0199',
      zone: 'America/New_York',
      agreesToTelehealth: true,
      acceptsPrivacyTerms: true,
    },
    allowed: [MEMBER],
    shows: DETAILS.email.words,
    ownOnly: ALL_BUT_THE_MEMBER,
  },

  {
    call: 'GET /notices',
    allowed: [MEMBER],
    shows: ':notice',
    ownOnly: ALL_BUT_THE_MEMBER,
  },
  { call: 'POST /notices/:notice/read', allowed: [MEMBER] },
  { call: 'GET /notice-switches', allowed: SIGNED_IN },
  {
    call: 'PATCH /notice-switches',
    body: { name: 'mail', isOn: false },
    allowed: SIGNED_IN,
  },
  {
    call: 'PUT /device-token',
    body: { token: 'a new push token', platform: 'iOS' },
    allowed: SIGNED_IN,
  },
];
