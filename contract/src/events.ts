import type { CallEvents, CallRequests } from './callEvents';
import type { ChatEvents, ChatRequests } from './chatEvents';
import type { ErrorBody } from './errors';
import type { PushMessage } from './notices';

/** What the server sends over the socket. */
export interface ServerEvents extends ChatEvents, CallEvents {
  /** Queries whose key starts with `queryKey` are out of date. */
  changed: (change: { queryKey: string[] }) => void;
  push: (message: PushMessage) => void;
}

/** What the app sends over the socket, each with its input and its result. */
export interface SocketRequests extends ChatRequests, CallRequests {}

export type Acknowledgement<Result> =
  | { ok: true; result: Result }
  | { ok: false; status: number; error: ErrorBody };
