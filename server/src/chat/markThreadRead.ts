import type { ReadInput, ReadMark } from '@andante/contract/chat';
import { sql } from 'kysely';
import { memberActedFor } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import { afterCommit, transact } from '../database/transact';
import { markNoticesRead } from '../notices/markRead';
import { announceNotices } from '../notices/unread';
import { threadRooms } from './threadRooms';

const READ_COLUMNS = {
  member: 'memberReadSequence',
  staff: 'staffReadSequence',
} as const;

/** A side's mark only moves forward, and never past the last message. */
export const markThreadRead = async (
  { db, io, clock }: Context,
  caller: Caller,
  input: ReadInput,
): Promise<ReadMark> => {
  const memberId = await memberActedFor(db, caller, input.memberId);
  const side = caller.role === 'member' ? 'member' : 'staff';
  const column = READ_COLUMNS[side];

  const sequence = await transact(db, async tx => {
    const thread = await tx
      .updateTable('chatThreads')
      .set(
        column,
        sql`greatest(${sql.ref(column)}, least(${input.sequence}, last_sequence))`,
      )
      .where('memberId', '=', memberId)
      .returningAll()
      .executeTakeFirst();
    if (!thread) {
      return 0;
    }

    // Messages that arrived live were read without a fetch, which would have been audited.
    await audit(tx, caller, {
      action: 'read',
      subject: 'thread',
      memberIds: [memberId],
      at: clock.now(),
    });
    if (side === 'member' && thread[column] >= thread.notifiedSequence) {
      await markNoticesRead(tx, memberId, ['chat_message'], clock.now());
      afterCommit(tx, () => announceNotices(io, memberId));
    }
    return thread[column];
  });

  const mark: ReadMark = { memberId, side, sequence };
  io.to(threadRooms(memberId)).emit('thread:read', mark);
  return mark;
};
