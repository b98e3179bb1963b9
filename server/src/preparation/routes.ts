import type { Api } from '../api';
import type { Context } from '../context';

export const preparationRoutes = (_api: Api, _context: Context) => {};
