import type { Role } from '@andante/contract/account';

export type HealthRoutes = { Members: undefined; Chart: { memberId: string } };

export const healthScreens = (_role: Role) => null;
