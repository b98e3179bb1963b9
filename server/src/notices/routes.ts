import { idParams } from '@andante/contract/fields';
import {
  deviceTokenInput,
  noticeSchema,
  switchChange,
  switchesSchema,
} from '@andante/contract/notices';
import type { Api } from '../api';
import type { Context } from '../context';
import { saveDeviceToken } from './deviceTokens';
import { readNotice } from './markRead';
import { readSwitches, setSwitch } from './switches';
import { listUnread } from './unread';

export const noticesRoutes = (api: Api, context: Context) => {
  api.get(
    '/notices',
    {
      schema: {
        summary: 'The caller’s unread notices',
        response: { 200: noticeSchema.array() },
      },
    },
    ({ caller }) => listUnread(context, caller),
  );

  api.post(
    '/notices/:id/read',
    {
      schema: {
        summary: 'Open a notice and mark it read',
        params: idParams,
        response: { 200: noticeSchema },
      },
    },
    ({ caller, params }) => readNotice(context, caller, params.id),
  );

  api.get(
    '/notice-switches',
    {
      schema: {
        summary: 'Which notifications are on, and whether mail follows',
        response: { 200: switchesSchema },
      },
    },
    ({ caller }) => readSwitches(context.db, caller.id, context.clock.now()),
  );

  api.patch(
    '/notice-switches',
    {
      schema: {
        summary: 'Turn one kind of notification, or mail, on or off',
        body: switchChange,
        response: { 200: switchesSchema },
      },
    },
    ({ caller, body }) => setSwitch(context, caller, body),
  );

  api.put(
    '/device-token',
    {
      schema: {
        summary: 'Say where to push for this sign-in',
        body: deviceTokenInput,
      },
    },
    ({ caller, body }) => saveDeviceToken(context, caller, body),
  );
};
