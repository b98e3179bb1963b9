import type { Connection } from '../realtime/answer';

export const callsEvents = (_connection: Connection) => {};
