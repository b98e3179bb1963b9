import type { Db } from '../database/connect';

export const selectCoordinators = (db: Db) =>
  db
    .selectFrom('users')
    .select(['id', 'preferredName as name'])
    .where('role', '=', 'coordinator')
    .where('deletedAt', 'is', null)
    .orderBy('preferredName');
