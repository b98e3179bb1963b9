import type { Api } from '../api';
import type { Context } from '../context';

export const scheduleRoutes = (_api: Api, _context: Context) => {};
