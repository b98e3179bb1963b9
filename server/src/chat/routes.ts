import { forMember } from '@andante/contract/booking';
import {
  messageInput,
  messageSchema,
  olderMessagesQuery,
  readInput,
  readMarkSchema,
  threadSchema,
} from '@andante/contract/chat';
import type { Api } from '../api';
import type { Context } from '../context';
import { inboxRoutes } from './inbox/routes';
import { markThreadRead } from './markThreadRead';
import { readOlderMessages, readThread } from './readThread';
import { sendMessage } from './sendMessage';

export const chatRoutes = (api: Api, context: Context) => {
  api.get(
    '/thread',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'A member’s thread, with its latest messages',
        querystring: forMember,
        response: { 200: threadSchema },
      },
    },
    ({ caller, query }) => readThread(context, caller, query.memberId),
  );

  api.get(
    '/thread/messages',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'The page of messages before a sequence, oldest first',
        querystring: olderMessagesQuery,
        response: { 200: messageSchema.array() },
      },
    },
    ({ caller, query }) => readOlderMessages(context, caller, query),
  );

  api.post(
    '/thread/messages',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'Send a message, as the socket’s message:send does',
        body: messageInput,
        response: { 200: messageSchema },
      },
    },
    ({ caller, body }) => sendMessage(context, caller, body),
  );

  api.post(
    '/thread/read',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'Mark messages read, as the socket’s thread:read does',
        body: readInput,
        response: { 200: readMarkSchema },
      },
    },
    ({ caller, body }) => markThreadRead(context, caller, body),
  );

  inboxRoutes(api, context);
};
