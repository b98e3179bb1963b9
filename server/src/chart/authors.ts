import type { Author } from '@andante/contract/chart';
import { sql } from 'kysely';

/** The provider whom a column names. One who has left the clinic keeps their name on what they wrote. */
export const providerIn = (column: string) => sql<Author>`(
  select json_build_object('id', users.id, 'name', users.preferred_name, 'shortName', providers.short_name)
  from providers join users on users.id = providers.user_id
  where providers.user_id = ${sql.ref(column)}
)`;

/** The columns of the contract's ChartEntry, for a query on one table. */
export const ENTRY_COLUMNS = [
  'id',
  'version',
  providerIn('createdBy').as('author'),
  providerIn('updatedBy').as('editor'),
] as const;

export const writtenBy = (providerId: string, at: Date) => ({
  createdBy: providerId,
  createdAt: at,
  updatedBy: providerId,
  updatedAt: at,
});

export const changedBy = (providerId: string, at: Date) => ({
  version: sql<number>`version + 1`,
  updatedBy: providerId,
  updatedAt: at,
});

export const retractedBy = (providerId: string, at: Date) => ({
  ...changedBy(providerId, at),
  retractedAt: at,
});
