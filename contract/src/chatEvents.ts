import type {
  Message,
  MessageToSend,
  NamedPerson,
  ReadInput,
  ReadMark,
} from './chat';
import type { Refill } from './refills';

/** Each goes to the thread's member and to every coordinator. */
export interface ChatEvents {
  'message:new': (message: Message) => void;
  'thread:read': (mark: ReadMark) => void;
  'thread:typing': (typing: { memberId: string; typist: NamedPerson }) => void;
  'refill:update': (refill: Refill) => void;
}

export interface ChatRequests {
  'message:send': { input: MessageToSend; result: Message };
  'thread:read': { input: ReadInput; result: ReadMark };
  'thread:typing': { input: { memberId?: string }; result: void };
}
