import type { Role } from '@andante/contract/account';

export type ProfileRoutes = { Profile: undefined };

export const profileScreens = (_role: Role) => null;
