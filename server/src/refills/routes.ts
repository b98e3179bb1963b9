import type { Api } from '../api';
import type { Context } from '../context';

export const refillsRoutes = (_api: Api, _context: Context) => {};
