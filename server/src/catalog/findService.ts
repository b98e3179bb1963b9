import type { Service } from '@andante/contract/catalog';
import {
  type Mode,
  type ServiceId,
  SERVICES,
} from '@andante/contract/services';
import type { Db } from '../database/connect';
import { conflict, invalidField } from '../errors';

export const selectOfferedServices = (db: Db) =>
  db
    .selectFrom('services')
    .select(['id', 'durationMin', 'priceCents', 'minAge'])
    .where('offered', '=', true);

/** A service that the clinic offers in this mode, or a refusal that says why not. */
export const findService = async (
  db: Db,
  { serviceId, mode }: { serviceId: ServiceId; mode: Mode },
): Promise<Service> => {
  const service = SERVICES[serviceId];
  if (!service.modes.includes(mode)) {
    throw invalidField('mode', 'This visit takes place in person only.');
  }

  const terms = await selectOfferedServices(db)
    .where('id', '=', serviceId)
    .executeTakeFirstOrThrow(() =>
      conflict(
        'not_offered',
        'The clinic doesn’t offer this visit right now. Your coordinator can help you find another.',
      ),
    );
  return { ...service, ...terms };
};
