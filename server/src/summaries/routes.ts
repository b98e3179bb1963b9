import type { Api } from '../api';
import type { Context } from '../context';

export const summariesRoutes = (_api: Api, _context: Context) => {};
