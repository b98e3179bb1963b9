import { z } from 'zod';
import { day } from './fields';

export const signedInDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  platform: z.string(),
  signedInAt: z.string(),
  lastUsedAt: z.string(),
  isThisDevice: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

/** `before` is the `next` of the page before. */
export const accessLogQuery = z.object({ before: day.optional() });

/** What one person on the staff opened and changed in one day. */
export const staffAccessSchema = z.object({
  id: z.string(),
  day: z.string(),
  name: z.string(),
  job: z.string(),
  firstAt: z.string(),
  lastAt: z.string(),
  opened: z.array(z.string()),
  changed: z.array(z.string()),
});
export type StaffAccess = z.infer<typeof staffAccessSchema>;

export const DATA_COPY_FILE = {
  name: 'andante-data.html',
  mimeType: 'text/html',
};
