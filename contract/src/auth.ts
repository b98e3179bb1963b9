import { z } from 'zod';
import { userSchema } from './account';
import { email, exactText, requiredText } from './fields';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 10;
/** Counted from signing in. */
export const STAFF_SESSION_HOURS = 12;
const MAX_PASSWORD_LENGTH = 200;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from your email.`;
export const signInCode = z
  .string(CODE_MESSAGE)
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_MESSAGE);

const password = exactText(
  MAX_PASSWORD_LENGTH,
  'Enter a password.',
).normalize();

export const currentPassword = password.min(1, 'Enter a password.');
export const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const device = z.object({
  name: requiredText(100, 'Name the device.'),
  platform: requiredText(40, 'Name the platform.'),
});
export type SignInDevice = z.output<typeof device>;

export const codeRequestInput = z.object({ email });

export const verifyInput = z.object({
  email,
  code: signInCode,
  newPassword: newPassword.optional(),
  device,
});
export type VerifyInput = z.output<typeof verifyInput>;

export const loginInput = z.object({
  email,
  password: currentPassword,
  device,
});
export type LoginInput = z.output<typeof loginInput>;

export const refreshInput = z.object({
  refreshToken: requiredText(200, 'Give the refresh token.'),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signInSchema = z.object({
  tokens: tokensSchema,
  user: userSchema,
});
export type SignIn = z.infer<typeof signInSchema>;
