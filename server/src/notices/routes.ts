import type { Api } from '../api';
import type { Context } from '../context';

export const noticesRoutes = (_api: Api, _context: Context) => {};
