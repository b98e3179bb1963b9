import type { User } from '@andante/contract/account';
import type { Selectable } from 'kysely';
import type { UsersTable } from '../auth/tables';

export const toUser = (row: Selectable<UsersTable>): User => ({
  id: row.id,
  role: row.role,
  email: row.email ?? '',
  preferredName: row.preferredName,
  dateOfBirth: row.dateOfBirth,
  pronouns: row.pronouns,
  state: row.state,
  phone: row.phone,
  timezone: row.timezone,
  consentAt: row.consentAt?.toISOString() ?? null,
  termsVersion: row.termsVersion,
  hasPassword: row.passwordHash !== null,
  passwordRequired: row.passwordRequired,
});
