import { idParams } from '@andante/contract/fields';
import { pageOf } from '@andante/contract/paging';
import { visitListQuery, visitSchema } from '@andante/contract/visits';
import type { Api } from '../api';
import type { Context } from '../context';
import { listVisits, readVisit } from './readVisits';

export const visitsRoutes = (api: Api, context: Context) => {
  api.get(
    '/appointments',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'A member’s upcoming or past visits',
        querystring: visitListQuery,
        response: { 200: pageOf(visitSchema) },
      },
    },
    ({ caller, query }) => listVisits(context, caller, query),
  );

  api.get(
    '/appointments/:id',
    {
      schema: {
        summary: 'One booking',
        params: idParams,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params }) => readVisit(context, caller, params.id),
  );
};
