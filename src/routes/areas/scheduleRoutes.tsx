import type { Role } from '@andante/contract/account';

export type ScheduleRoutes = {};

export const scheduleScreens = (_role: Role) => null;
