import type { Api } from '../api';
import type { Context } from '../context';

export const chartRoutes = (_api: Api, _context: Context) => {};
