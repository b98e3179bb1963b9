import type { Visit } from '@andante/contract/visits';
import type { Updateable } from 'kysely';
import type { AppointmentsTable } from '../booking/tables';
import type { Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit } from '../database/transact';
import { announceVisit } from './announceVisit';

/** Changes a visit from `lockVisit`, and refreshes the screens that show it. */
export const updateVisit = async (
  context: Context,
  tx: Tx,
  visit: Visit,
  changes: Updateable<AppointmentsTable>,
): Promise<void> => {
  await tx
    .updateTable('appointments')
    .set(changes)
    .where('id', '=', visit.id)
    .execute();
  afterCommit(tx, () => announceVisit(context, visit));
};
