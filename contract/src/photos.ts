import { z } from 'zod';

export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

export const photoQuery = z.object({
  size: z.enum(['small', 'large']).default('large'),
});
export type PhotoSize = z.output<typeof photoQuery>['size'];
