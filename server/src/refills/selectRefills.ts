import type { Refill } from '@andante/contract/refills';
import type { InferResult } from 'kysely';
import type { Db } from '../database/connect';

/** The start of every query for refills. Add an access rule, then map the rows with `toRefill`. */
export const selectRefills = (db: Db) =>
  db
    .selectFrom('refillRequests')
    .leftJoin('providers', 'providers.userId', 'refillRequests.providerId')
    .selectAll('refillRequests')
    .select('providers.shortName');

type RefillRow = InferResult<ReturnType<typeof selectRefills>>[number];

export const toRefill = (row: RefillRow): Refill => ({
  id: row.id,
  memberId: row.memberId,
  medicationName: row.medicationName,
  pharmacy: row.pharmacy,
  status: row.status,
  drugLabelRef: row.drugLabelRef,
  provider:
    row.providerId && row.shortName
      ? { id: row.providerId, shortName: row.shortName }
      : null,
  note: row.note,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/** A refill that the caller has just written. */
export const rereadRefill = async (db: Db, refillId: string) =>
  toRefill(
    await selectRefills(db)
      .where('id', '=', refillId)
      .executeTakeFirstOrThrow(),
  );
