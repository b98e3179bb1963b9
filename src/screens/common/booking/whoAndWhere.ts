import type { Catalog } from '@andante/contract/catalog';

/** The provider and location that an opening, schedule or alert names by id. */
export const whoAndWhere = (
  catalog: Catalog | undefined,
  ids: { providerId: string | null; locationId: string | null },
) => ({
  provider: catalog?.providers.find(({ id }) => id === ids.providerId) ?? null,
  location: catalog?.locations.find(({ id }) => id === ids.locationId) ?? null,
});
