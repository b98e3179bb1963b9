import type { Refill, RefillInput } from '@andante/contract/refills';
import type { Tx } from '../database/connect';
import { rereadRefill } from './selectRefills';

/** In the transaction that posts its message. */
export const addRefill = async (
  tx: Tx,
  request: RefillInput & { memberId: string; drugLabelRef?: string },
  now: Date,
): Promise<Refill> => {
  const { id } = await tx
    .insertInto('refillRequests')
    .values({ ...request, status: 'new', createdAt: now, updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  return rereadRefill(tx, id);
};
