import {
  chartEntryParams,
  chartParams,
  retractQuery,
} from '@andante/contract/chart';
import { healthRecordSchema, recordInput } from '@andante/contract/records';
import { z } from 'zod';
import type { Api } from '../api';
import type { Context } from '../context';
import { listRecords, retractRecord, saveRecord } from './records';

export const recordsRoutes = (api: Api, context: Context) => {
  api.get(
    '/charts/:memberId/records',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'A member’s concerns, vaccines, allergies and procedures',
        params: chartParams,
        response: { 200: z.array(healthRecordSchema) },
      },
    },
    ({ caller, params }) => listRecords(context, caller, params.memberId),
  );

  api.put(
    '/charts/:memberId/records/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Add or edit a record',
        params: chartEntryParams,
        body: recordInput,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params, body }, reply) => {
      await saveRecord(context, caller, params, body);
      reply.status(204);
    },
  );

  api.delete(
    '/charts/:memberId/records/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Retract a record',
        params: chartEntryParams,
        querystring: retractQuery,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params, query }, reply) => {
      await retractRecord(context, caller, { ...params, ...query });
      reply.status(204);
    },
  );
};
