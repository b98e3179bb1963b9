import type { Role } from '@andante/contract/account';

export type CallRoutes = { VideoVisit: { visitId: string } };

export const callScreens = (_role: Role) => null;
