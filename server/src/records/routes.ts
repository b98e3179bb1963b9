import type { Api } from '../api';
import type { Context } from '../context';

export const recordsRoutes = (_api: Api, _context: Context) => {};
