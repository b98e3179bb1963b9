export interface ChatEvents {}

export interface ChatRequests {
  'thread:read': { input: { sequence: number }; result: void };
}
