import type { Api } from '../api';
import type { Context } from '../context';

export const callsRoutes = (_api: Api, _context: Context) => {};
