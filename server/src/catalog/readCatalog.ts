import {
  type Catalog,
  catalogSchema,
  type Clinic,
  type Location,
  type Provider,
  type Service,
} from '@andante/contract/catalog';
import { serviceId, SERVICES } from '@andante/contract/services';
import type { Db } from '../database/connect';
import type { Source } from '../database/keepInMemory';
import { Refusal } from '../errors';
import type { PaymentGateway } from '../payments/gateway';
import { selectOfferedServices } from './findService';

export const readClinic = (db: Db): Promise<Clinic> =>
  db
    .selectFrom('clinic')
    .select(['name', 'phone', 'timezone', 'chatHours'])
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          503,
          'clinic_not_open',
          'The clinic hasn’t opened yet. Please check back soon.',
        ),
    );

export const listServices = async (db: Db): Promise<Service[]> => {
  const rows = await selectOfferedServices(db).execute();
  const order = serviceId.options;

  return rows
    .map(row => ({ ...row, ...SERVICES[row.id] }))
    .sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
};

const listProviders = (db: Db): Promise<Provider[]> =>
  db
    .selectFrom('providers')
    .innerJoin('users', 'users.id', 'providers.userId')
    .select([
      'id',
      'preferredName as name',
      'shortName',
      'pronouns',
      'title',
      'bio',
      'prescribes',
      'serviceIds',
      'locationIds',
      'licensedStates',
    ])
    .where('role', '=', 'provider')
    .where('deletedAt', 'is', null)
    .orderBy('preferredName')
    .execute();

export const listLocations = (db: Db): Promise<Location[]> =>
  db
    .selectFrom('locations')
    .select(['id', 'name', 'addressText', 'timezone'])
    .where('closedAt', 'is', null)
    .orderBy('name')
    .execute();

export interface CatalogCopy {
  catalog: Catalog;
  /** Everyone is sent the same, so it is written out once. */
  json: Buffer;
}

export const catalogSource = (
  db: Db,
  gateway: PaymentGateway,
): Source<CatalogCopy> => ({
  load: async () => {
    const [clinic, services, providers, locations] = await Promise.all([
      readClinic(db),
      listServices(db),
      listProviders(db),
      listLocations(db),
    ]);
    const catalog = catalogSchema.encode({
      clinic,
      billing: gateway.billing,
      services,
      providers,
      locations,
    });

    return { catalog, json: Buffer.from(JSON.stringify(catalog)) };
  },
});
