import { z } from 'zod';
import { userSchema } from './account';
import { currentPassword, newPassword } from './auth';
import { text, zone } from './fields';
import { visitSchema } from './visits';

export const MAX_BIO_LENGTH = 1000;

export const savedProfileSchema = z.object({
  user: userSchema,
  /** Virtual visits that followed the member to a state where their provider isn't licensed. */
  flaggedVisits: z.array(visitSchema),
});
export type SavedProfile = z.infer<typeof savedProfileSchema>;

export const zoneInput = z.object({ zone });

export const bioInput = z.object({ bio: text(MAX_BIO_LENGTH).default('') });
export type BioInput = z.output<typeof bioInput>;

export const passwordInput = z.object({
  /** Left out only for a first password. */
  currentPassword: currentPassword.optional(),
  newPassword,
});
export type PasswordInput = z.output<typeof passwordInput>;

export const passwordRequiredInput = z.object({
  currentPassword,
  isRequired: z.boolean('Say whether the password is required.'),
});
export type PasswordRequiredInput = z.output<typeof passwordRequiredInput>;
