import { forMember } from '@andante/contract/booking';
import { messageInput, readInput } from '@andante/contract/chat';
import { memberActedFor } from '../access';
import { answer, type Connection } from '../realtime/answer';
import { userRoom } from '../realtime/rooms';
import { markThreadRead } from './markThreadRead';
import { sendMessage } from './sendMessage';
import { threadRooms } from './threadRooms';

const announceTyping = async (
  { context: { db, io }, caller }: Connection,
  namedMemberId?: string,
) => {
  const memberId = await memberActedFor(db, caller, namedMemberId);
  const typist = await db
    .selectFrom('users')
    .select(['id', 'preferredName as name'])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();

  io.to(threadRooms(memberId))
    .except(userRoom(caller.id))
    .emit('thread:typing', { memberId, typist });
};

export const chatEvents = (connection: Connection) => {
  const { context, caller } = connection;

  answer(connection, 'message:send', messageInput, input =>
    sendMessage(context, caller, input),
  );
  answer(connection, 'thread:read', readInput, input =>
    markThreadRead(context, caller, input),
  );
  answer(connection, 'thread:typing', forMember, ({ memberId }) =>
    announceTyping(connection, memberId),
  );
};
