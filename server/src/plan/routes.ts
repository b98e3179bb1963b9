import type { Api } from '../api';
import type { Context } from '../context';

export const planRoutes = (_api: Api, _context: Context) => {};
