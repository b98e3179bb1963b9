import {
  chartEntryParams,
  chartParams,
  retractQuery,
} from '@andante/contract/chart';
import { idParams } from '@andante/contract/fields';
import {
  actionItemInput,
  cautionInput,
  cautionSchema,
  goalInput,
  planSchema,
  tickInput,
} from '@andante/contract/plan';
import { z } from 'zod';
import type { Api } from '../api';
import type { Context } from '../context';
import {
  retractActionItem,
  saveActionItem,
  tickActionItem,
} from './actionItems';
import {
  acknowledgeCaution,
  addCaution,
  liftCaution,
  listCautions,
} from './cautions';
import { retractGoal, saveGoal } from './goals';
import { readPlan } from './readPlan';

export const planRoutes = (api: Api, context: Context) => {
  api.get(
    '/charts/:memberId/plan',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'A member’s goals and action items',
        params: chartParams,
        response: { 200: planSchema },
      },
    },
    ({ caller, params }) => readPlan(context, caller, params.memberId),
  );

  api.put(
    '/charts/:memberId/goals/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Add or edit a goal',
        params: chartEntryParams,
        body: goalInput,
      },
    },
    ({ caller, params, body }) => saveGoal(context, caller, params, body),
  );

  api.delete(
    '/charts/:memberId/goals/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Retract a goal and its action items',
        params: chartEntryParams,
        querystring: retractQuery,
      },
    },
    ({ caller, params, query }) =>
      retractGoal(context, caller, { ...params, ...query }),
  );

  api.put(
    '/charts/:memberId/action-items/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Add or edit an action item',
        params: chartEntryParams,
        body: actionItemInput,
      },
    },
    ({ caller, params, body }) => saveActionItem(context, caller, params, body),
  );

  api.delete(
    '/charts/:memberId/action-items/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Retract an action item',
        params: chartEntryParams,
        querystring: retractQuery,
      },
    },
    ({ caller, params, query }) =>
      retractActionItem(context, caller, { ...params, ...query }),
  );

  api.put(
    '/action-items/:id/tick',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Tick an action item, or undo the tick',
        params: idParams,
        body: tickInput,
      },
    },
    ({ caller, params, body }) =>
      tickActionItem(context, caller, params.id, body),
  );

  api.get(
    '/charts/:memberId/cautions',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'The care team’s cautions about a member',
        params: chartParams,
        response: { 200: z.array(cautionSchema) },
      },
    },
    ({ caller, params }) => listCautions(context, caller, params.memberId),
  );

  api.post(
    '/charts/:memberId/cautions',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Set a caution for the care team',
        params: chartParams,
        body: cautionInput,
      },
    },
    ({ caller, params, body }) =>
      addCaution(context, caller, params.memberId, body),
  );

  api.put(
    '/charts/:memberId/cautions/:id/acknowledgement',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Acknowledge a colleague’s caution',
        params: chartEntryParams,
      },
    },
    ({ caller, params }) => acknowledgeCaution(context, caller, params),
  );

  api.delete(
    '/charts/:memberId/cautions/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Lift a caution',
        params: chartEntryParams,
      },
    },
    ({ caller, params }) => liftCaution(context, caller, params),
  );
};
