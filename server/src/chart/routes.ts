import {
  chartListQuery,
  chartMemberSchema,
  chartParams,
  chartSchema,
  chartVisitSchema,
} from '@andante/contract/chart';
import { pageOf, pageQuery } from '@andante/contract/paging';
import type { Api } from '../api';
import type { Context } from '../context';
import { listChartMembers, listChartVisits, readChart } from './readChart';

export const chartRoutes = (api: Api, context: Context) => {
  api.get(
    '/charts',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'A provider’s members, by name',
        querystring: chartListQuery,
        response: { 200: pageOf(chartMemberSchema) },
      },
    },
    ({ caller, query }) => listChartMembers(context, caller, query),
  );

  api.get(
    '/charts/:memberId',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Who a member is, and their next visit with the caller',
        params: chartParams,
        response: { 200: chartSchema },
      },
    },
    ({ caller, params }) => readChart(context, caller, params.memberId),
  );

  api.get(
    '/charts/:memberId/visits',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'A member’s visits with the care team',
        params: chartParams,
        querystring: pageQuery,
        response: { 200: pageOf(chartVisitSchema) },
      },
    },
    ({ caller, params, query }) =>
      listChartVisits(context, caller, params.memberId, query.after),
  );
};
