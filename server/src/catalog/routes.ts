import { catalogSchema, serviceSchema } from '@andante/contract/catalog';
import type { Api } from '../api';
import type { Context } from '../context';
import { listServices, readCatalog } from './readCatalog';

export const catalogRoutes = (api: Api, context: Context) => {
  api.get(
    '/catalog',
    {
      schema: {
        summary: 'The clinic with its services, locations and providers',
        response: { 200: catalogSchema },
      },
    },
    () => readCatalog(context),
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
