import { profileInput, userSchema } from '@andante/contract/account';
import { idParams } from '@andante/contract/fields';
import { pageOf } from '@andante/contract/paging';
import {
  accessLogQuery,
  DATA_COPY_FILE,
  signedInDeviceSchema,
  staffAccessSchema,
} from '@andante/contract/privacy';
import {
  bioInput,
  passwordInput,
  passwordRequiredInput,
  savedProfileSchema,
  zoneInput,
} from '@andante/contract/profile';
import { z } from 'zod';
import type { Api } from '../api';
import type { Context } from '../context';
import { changePassword, setPasswordRequired } from './changePassword';
import { copyData } from './dataCopy/copyData';
import { listDevices, signOutDevice, signOutOtherDevices } from './devices';
import { readAccessLog } from './readAccessLog';
import { saveBio, saveProfile, saveZone } from './saveProfile';

export const profileRoutes = (api: Api, context: Context) => {
  api.put(
    '/me/profile',
    {
      config: { allow: ['member'] },
      schema: {
        summary:
          'Save the profile, and flag the visits that a new state affects',
        body: profileInput,
        response: { 200: savedProfileSchema },
      },
    },
    ({ caller, body }) => saveProfile(context, caller, body),
  );

  api.put(
    '/me/zone',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Save the time zone that the member’s phone is in',
        body: zoneInput,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) => saveZone(context, caller, body.zone),
  );

  api.put(
    '/me/bio',
    {
      config: { allow: ['provider'] },
      schema: { summary: 'Save the provider’s bio', body: bioInput },
    },
    ({ caller, body }) => saveBio(context, caller, body.bio),
  );

  api.put(
    '/me/password',
    {
      schema: {
        summary: 'Set or change the password, and sign other devices out',
        body: passwordInput,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) => changePassword(context, caller, body),
  );

  api.put(
    '/me/password-required',
    {
      schema: {
        summary: 'Choose whether signing in always needs the password',
        body: passwordRequiredInput,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) => setPasswordRequired(context, caller, body),
  );

  api.get(
    '/me/sessions',
    {
      schema: {
        summary: 'The devices that are signed in',
        response: { 200: z.array(signedInDeviceSchema) },
      },
    },
    ({ caller }) => listDevices(context, caller),
  );

  api.delete(
    '/me/sessions',
    { schema: { summary: 'Sign every other device out' } },
    ({ caller }) => signOutOtherDevices(context, caller),
  );

  api.delete(
    '/me/sessions/:id',
    { schema: { summary: 'Sign one device out', params: idParams } },
    ({ caller, params }) => signOutDevice(context, caller, params.id),
  );

  api.get(
    '/me/access-log',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Who on the staff opened the member’s data, and when',
        querystring: accessLogQuery,
        response: { 200: pageOf(staffAccessSchema) },
      },
    },
    ({ caller, query }) => readAccessLog(context, caller, query.before),
  );

  api.get(
    '/me/data',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'A copy of the member’s data, as one HTML file',
      },
    },
    async ({ caller }, reply) => {
      const file = await copyData(context, caller);
      const { name, mimeType } = DATA_COPY_FILE;

      return reply
        .type(`${mimeType}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(file);
    },
  );
};
