import type { Visit } from '@andante/contract/visits';
import type { Caller } from '../context';
import type { Tx } from '../database/connect';
import { notFound } from '../errors';
import { findVisit } from './readVisits';

/*
 * Every change to a visit locks its member first. One that takes a time then
 * locks that time's provider. The one order rules out deadlocks.
 */

export const lockMember = (tx: Tx, memberId: string) =>
  tx
    .selectFrom('users')
    .select(['dateOfBirth', 'timezone'])
    .where('id', '=', memberId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

/** Also taken, alone, to change a provider's hours. */
export const lockProvider = async (
  tx: Tx,
  providerId: string,
): Promise<void> => {
  await tx
    .selectFrom('providers')
    .select('userId')
    .where('userId', '=', providerId)
    .forNoKeyUpdate()
    .execute();
};

export const lockMemberOfVisit = async (
  tx: Tx,
  visitId: string,
): Promise<void> => {
  await tx
    .selectFrom('users')
    .select('id')
    .where(
      'id',
      '=',
      tx
        .selectFrom('appointments')
        .select('memberId')
        .where('id', '=', visitId),
    )
    .forNoKeyUpdate()
    .execute();
};

/** Reads a booking within the caller's reach, which nobody else can change until `tx` ends. */
export const lockVisit = async (
  tx: Tx,
  caller: Caller,
  visitId: string,
): Promise<Visit> => {
  await lockMemberOfVisit(tx, visitId);
  return findVisit(tx, caller, visitId);
};
