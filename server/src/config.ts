import { z } from 'zod';

const commaList = z
  .string()
  .default('')
  .transform(list =>
    list
      .split(',')
      .map(item => item.trim())
      .filter(Boolean),
  );

const settings = z
  .object({
    DATABASE_URL: z
      .string('is required')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    TOKEN_SECRET: z
      .string('is required')
      .min(32, 'must be at least 32 characters'),
    SMTP_URL: z
      .string('is required')
      .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
    MAIL_FROM: z
      .string('is required')
      .includes('@', 'must hold an email address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be a number')
      .int()
      .min(0)
      .max(65535)
      .default(4000),
    TRUSTED_PROXIES: commaList,
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    STUN_URLS: commaList.pipe(
      z.array(
        z.string().regex(/^stuns?:[^/]/, 'must look like stun:host:3478'),
      ),
    ),
    TURN_URLS: commaList.pipe(
      z.array(
        z.string().regex(/^turns?:[^/]/, 'must look like turn:host:3478'),
      ),
    ),
    TURN_SECRET: z.string().default(''),
  })
  .refine(given => given.TURN_URLS.length === 0 || given.TURN_SECRET !== '', {
    path: ['TURN_SECRET'],
    error: 'is required with TURN_URLS',
  });

export type Config = z.output<typeof settings>;

export const readConfig = (
  environment: Record<string, string | undefined>,
): Config => {
  const result = settings.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `  ${String(issue.path[0])} ${issue.message}`,
    );
    throw new Error(['Some settings need fixing:', ...problems].join('\n'));
  }
  return result.data;
};
