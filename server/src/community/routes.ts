import type { Api } from '../api';
import type { Context } from '../context';

export const communityRoutes = (_api: Api, _context: Context) => {};
