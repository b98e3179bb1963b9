import type { Api } from '../api';
import type { Context } from '../context';

export const photosRoutes = (_api: Api, _context: Context) => {};
