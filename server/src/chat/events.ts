import type { Connection } from '../realtime/answer';

export const chatEvents = (_connection: Connection) => {};
