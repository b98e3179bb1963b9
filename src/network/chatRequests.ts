import type {
  Message,
  MessageToSend,
  ReadInput,
  ReadMark,
} from '@andante/contract/chat';
import { hasCode } from '../utils/apiError';
import type { SendTools } from './outbox/sendTools';

type Links = Pick<SendTools, 'http' | 'socket'>;

const orOverHttp = async <Result>(
  overSocket: Promise<Result>,
  overHttp: () => Promise<Result>,
) => {
  try {
    return await overSocket;
  } catch (error) {
    if (!hasCode(error, 'unreachable')) {
      throw error;
    }
    return overHttp();
  }
};

export const postMessage = ({ http, socket }: Links, input: MessageToSend) =>
  orOverHttp(socket.request('message:send', input), () =>
    http.post<Message>('/thread/messages', input),
  );

export const postReadMark = ({ http, socket }: Links, input: ReadInput) =>
  orOverHttp(socket.request('thread:read', input), () =>
    http.post<ReadMark>('/thread/read', input),
  );
