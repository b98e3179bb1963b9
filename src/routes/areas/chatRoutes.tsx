import type { Role } from '@andante/contract/account';

export type ChatRoutes = { RefillQueue: undefined };

export const chatScreens = (_role: Role) => null;
