import type { Api } from '../api';
import type { Context } from '../context';

export const chatRoutes = (_api: Api, _context: Context) => {};
