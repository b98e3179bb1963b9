import { catalogSchema, serviceSchema } from '@andante/contract/catalog';
import type { FastifyReply } from 'fastify';
import type { Api } from '../api';
import type { Context } from '../context';
import { listServices } from './readCatalog';

export const catalogRoutes = (api: Api, context: Context) => {
  api.get(
    '/catalog',
    {
      schema: {
        summary: 'The clinic with its services, locations and providers',
        response: { 200: catalogSchema },
      },
    },
    async (_request, reply: FastifyReply) => {
      const { json } = await context.catalog();
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  api.get(
    '/services',
    {
      schema: {
        summary: 'The services on offer',
        response: { 200: serviceSchema.array() },
      },
    },
    () => listServices(context.db),
  );
};
