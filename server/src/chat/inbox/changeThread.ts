import type { AssignInput } from '@andante/contract/inbox';
import { sql } from 'kysely';
import { memberActedFor } from '../../access';
import { audit } from '../../audit';
import type { Caller, Context } from '../../context';
import type { Tx } from '../../database/connect';
import { transact } from '../../database/transact';
import { conflict, invalidField, notFound } from '../../errors';
import { announceChange, roleRoom } from '../../realtime/rooms';
import { selectCoordinators } from '../selectCoordinators';
import { threadRooms } from '../threadRooms';

/** Makes a coordinator's change to a thread within reach, audits it and refreshes every inbox. */
export const changeThread = async (
  { db, io, clock }: Context,
  caller: Caller,
  memberId: string,
  change: (tx: Tx) => Promise<unknown>,
): Promise<void> => {
  await transact(db, async tx => {
    await memberActedFor(tx, caller, memberId);
    await change(tx);
    await audit(tx, caller, {
      action: 'write',
      subject: 'thread',
      memberIds: [memberId],
      at: clock.now(),
    });
  });

  announceChange(io, ['inbox'], [roleRoom('coordinator')]);
};

/** Claims, hands over or lets go of a thread. Safe to repeat. */
export const assignThread = async (
  context: Context,
  caller: Caller,
  memberId: string,
  { coordinatorId, fromCoordinatorId }: AssignInput,
): Promise<void> => {
  await changeThread(context, caller, memberId, async tx => {
    const { coordinatorId: holderId } = await tx
      .selectFrom('chatThreads')
      .select('coordinatorId')
      .where('memberId', '=', memberId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (holderId !== fromCoordinatorId && holderId !== coordinatorId) {
      throw conflict('changed_hands', 'This thread has just changed hands.');
    }

    if (coordinatorId) {
      await selectCoordinators(tx)
        .where('id', '=', coordinatorId)
        .executeTakeFirstOrThrow(() =>
          invalidField('coordinatorId', 'Choose a coordinator.'),
        );
    }
    await tx
      .updateTable('chatThreads')
      .set({ coordinatorId })
      .where('memberId', '=', memberId)
      .execute();
  });

  announceChange(context.io, ['thread', memberId], threadRooms(memberId));
};

export const markNoReplyNeeded = (
  context: Context,
  caller: Caller,
  memberId: string,
  answersUpTo: number,
): Promise<void> =>
  changeThread(context, caller, memberId, tx =>
    tx
      .updateTable('chatThreads')
      .set({ waitingSince: sql`waiting_after(chat_threads, ${answersUpTo})` })
      .where('memberId', '=', memberId)
      .execute(),
  );
