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
      },
    },
    ({ caller, params, body }) => saveRecord(context, caller, params, body),
  );

  api.delete(
    '/charts/:memberId/records/:id',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Retract a record',
        params: chartEntryParams,
        querystring: retractQuery,
      },
    },
    ({ caller, params, query }) =>
      retractRecord(context, caller, { ...params, ...query }),
  );
};
