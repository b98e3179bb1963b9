import { idParams } from '@andante/contract/fields';
import {
  cancelDayInput,
  dayQuery,
  dayVisitSchema,
  hoursInput,
  hoursOutcomeSchema,
  removeHoursQuery,
  restInput,
  timeOffInput,
  weekQuery,
  weekSchema,
} from '@andante/contract/schedule';
import { visitSchema } from '@andante/contract/visits';
import { statusInput } from '@andante/contract/visitStatus';
import type { FastifyContextConfig } from 'fastify';
import { z } from 'zod';
import type { Api } from '../api';
import type { Context } from '../context';
import { cancelDay } from './cancelDay';
import { setRest } from './changeHours';
import { changeStatus } from './changeStatus';
import { readDay } from './readDay';
import { readWeek } from './readWeek';
import { addHours, removeHours, replaceHours } from './saveHours';
import { addTimeOff, removeTimeOff } from './timeOff';

const config: FastifyContextConfig = { allow: ['provider'] };

const dayRoutes = (api: Api, context: Context) => {
  api.get(
    '/schedule/day',
    {
      config,
      schema: {
        summary: 'The provider’s visits on one day, with their topics',
        querystring: dayQuery,
        response: { 200: dayVisitSchema.array() },
      },
    },
    ({ caller, query }) => readDay(context, caller, query),
  );

  api.post(
    '/schedule/day/cancel',
    {
      config,
      schema: {
        summary: 'Close a day, and cancel and refund its visits',
        body: cancelDayInput,
        response: { 200: z.object({ cancelled: z.number() }) },
      },
    },
    ({ caller, body }) => cancelDay(context, caller, body),
  );

  api.put(
    '/appointments/:id/status',
    {
      config,
      schema: {
        summary: 'Mark a visit checked in, in progress, completed or a no-show',
        params: idParams,
        body: statusInput,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      changeStatus(context, caller, params.id, body.status),
  );
};

const hoursRoutes = (api: Api, context: Context) => {
  const response = { 200: hoursOutcomeSchema };

  api.get(
    '/schedule/week',
    {
      config,
      schema: {
        summary: 'Seven days of the provider’s hours and time off',
        querystring: weekQuery,
        response: { 200: weekSchema },
      },
    },
    ({ caller, query }) => readWeek(context, caller, query.from),
  );

  api.post(
    '/schedule/hours',
    {
      config,
      schema: {
        summary: 'Add weekly hours or a one-off block',
        body: hoursInput,
        response,
      },
    },
    ({ caller, body }) => addHours(context, caller, body),
  );

  api.put(
    '/schedule/hours/:id',
    {
      config,
      schema: {
        summary: 'Change weekly hours or a one-off block',
        params: idParams,
        body: hoursInput,
        response,
      },
    },
    ({ caller, params, body }) =>
      replaceHours(context, caller, params.id, body),
  );

  api.delete(
    '/schedule/hours/:id',
    {
      config,
      schema: {
        summary: 'Remove weekly hours or a one-off block',
        params: idParams,
        querystring: removeHoursQuery,
        response,
      },
    },
    ({ caller, params, query }) =>
      removeHours(context, caller, params.id, query.keepsVisits),
  );

  api.post(
    '/schedule/time-off',
    {
      config,
      schema: { summary: 'Add time off', body: timeOffInput, response },
    },
    ({ caller, body }) => addTimeOff(context, caller, body),
  );

  api.delete(
    '/schedule/time-off/:id',
    {
      config,
      schema: { summary: 'Remove time off', params: idParams, response },
    },
    ({ caller, params }) => removeTimeOff(context, caller, params.id),
  );

  api.put(
    '/schedule/rest',
    {
      config,
      schema: {
        summary: 'Set the rest between visits',
        body: restInput,
        response,
      },
    },
    ({ caller, body }) => setRest(context, caller, body.minutes),
  );
};

export const scheduleRoutes = (api: Api, context: Context) => {
  dayRoutes(api, context);
  hoursRoutes(api, context);
};
