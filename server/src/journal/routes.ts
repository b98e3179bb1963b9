import type { Api } from '../api';
import type { Context } from '../context';

export const journalRoutes = (_api: Api, _context: Context) => {};
