export type ChatWork = { lane: 'chat' };
