import { idParams } from '@andante/contract/fields';
import { visitSchema } from '@andante/contract/visits';
import { statusInput } from '@andante/contract/visitStatus';
import type { FastifyContextConfig } from 'fastify';
import type { Api } from '../api';
import type { Context } from '../context';
import { changeStatus } from './changeStatus';

const config: FastifyContextConfig = { allow: ['provider'] };

export const scheduleRoutes = (api: Api, context: Context) => {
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
