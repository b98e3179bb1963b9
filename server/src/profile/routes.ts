import type { Api } from '../api';
import type { Context } from '../context';

export const profileRoutes = (_api: Api, _context: Context) => {};
