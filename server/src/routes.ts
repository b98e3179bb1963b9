import { sql } from 'kysely';
import { accountRoutes } from './account/routes';
import { alertsRoutes } from './alerts/routes';
import type { Api } from './api';
import { authRoutes } from './auth/routes';
import { bookingRoutes } from './booking/routes';
import { callsRoutes } from './calls/routes';
import { catalogRoutes } from './catalog/routes';
import { chartRoutes } from './chart/routes';
import { chatRoutes } from './chat/routes';
import { communityRoutes } from './community/routes';
import type { Context } from './context';
import { journalRoutes } from './journal/routes';
import { noticesRoutes } from './notices/routes';
import { pagesRoutes } from './pages/routes';
import { paymentsRoutes } from './payments/routes';
import { photosRoutes } from './photos/routes';
import { planRoutes } from './plan/routes';
import { preparationRoutes } from './preparation/routes';
import { profileRoutes } from './profile/routes';
import { recordsRoutes } from './records/routes';
import { refillsRoutes } from './refills/routes';
import { scheduleRoutes } from './schedule/routes';
import { slotsRoutes } from './slots/routes';
import { summariesRoutes } from './summaries/routes';
import { visitsRoutes } from './visits/routes';

export const addRoutes = (api: Api, context: Context): void => {
  api.get(
    '/health',
    {
      config: { allow: 'anyone' },
      schema: { summary: 'Whether this instance can reach its database' },
    },
    async () => {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' };
    },
  );

  let document: Buffer | undefined;
  api.get(
    '/openapi.json',
    { config: { allow: 'anyone' }, schema: { summary: 'This document' } },
    (_request, reply) => {
      document ??= Buffer.from(JSON.stringify(api.swagger()));
      return reply.type('application/json; charset=utf-8').send(document);
    },
  );

  authRoutes(api, context);
  accountRoutes(api, context);
  catalogRoutes(api, context);
  visitsRoutes(api, context);
  slotsRoutes(api, context);
  bookingRoutes(api, context);
  paymentsRoutes(api, context);
  alertsRoutes(api, context);
  scheduleRoutes(api, context);
  noticesRoutes(api, context);
  preparationRoutes(api, context);
  summariesRoutes(api, context);
  callsRoutes(api, context);
  chatRoutes(api, context);
  refillsRoutes(api, context);
  photosRoutes(api, context);
  recordsRoutes(api, context);
  planRoutes(api, context);
  journalRoutes(api, context);
  chartRoutes(api, context);
  communityRoutes(api, context);
  profileRoutes(api, context);
  pagesRoutes(api, context);
};
