import type { CallRequests } from '@andante/contract/callEvents';
import {
  candidateSignal,
  checkInInput,
  descriptionSignal,
  seatInput,
} from '@andante/contract/calls';
import type { SocketRequests } from '@andante/contract/events';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { z } from 'zod';
import { Refusal } from '../errors';
import { answer, type Connection } from '../realtime/answer';
import { findRecipient } from './findRecipient';
import { joinCall, stayInCall } from './joinCall';
import { leaveCall, noteDroppedSocket } from './leaveCall';

export const EVENTS_A_MINUTE = 600;

const tooManyEvents = () =>
  new Refusal(
    429,
    'too_many_tries',
    'This call is sending too much. Please try again in a minute.',
  );

export const callsEvents = (connection: Connection) => {
  const { context, socket } = connection;
  // A socket lives on one instance, so its count needs no database.
  const limiter = new RateLimiterMemory({
    points: EVENTS_A_MINUTE,
    duration: 60,
  });
  let hasCalled = false;

  const on = <Name extends keyof CallRequests, Input>(
    name: Name,
    schema: z.ZodType<Input>,
    action: (input: Input) => Promise<SocketRequests[Name]['result']>,
  ) =>
    answer(connection, name, schema, async input => {
      hasCalled = true;
      await limiter
        .consume(socket.id)
        .catch(() => Promise.reject(tooManyEvents()));
      return action(input);
    });

  on('call:join', checkInInput, input => joinCall(connection, input));
  on('call:stay', checkInInput, input => stayInCall(connection, input));
  on('call:leave', seatInput, input => leaveCall(connection, input));

  on('call:offer', descriptionSignal, async signal => {
    (await findRecipient(connection, signal)).emit('call:offer', signal);
  });
  on('call:answer', descriptionSignal, async signal => {
    (await findRecipient(connection, signal)).emit('call:answer', signal);
  });
  on('call:ice', candidateSignal, async signal => {
    (await findRecipient(connection, signal)).emit('call:ice', signal);
  });

  socket.on('disconnect', () => {
    if (hasCalled) {
      noteDroppedSocket(connection).catch(error =>
        context.log.warn({ err: error }, 'dropped call not recorded'),
      );
    }
  });
};
