import { readConfig } from '../server/src/config';

/** Settings for a server that only this computer talks to. */
export const localSettings = (databaseUrl: string) => ({
  DATABASE_URL: databaseUrl,
  TOKEN_SECRET: 'a secret for development only, never for a clinic',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'Andante <hello@andante.invalid>',
  PORT: '0',
  LOG_LEVEL: 'error',
});

export const localConfig = (
  databaseUrl: string,
  overrides: Record<string, string | undefined> = {},
) => readConfig({ ...localSettings(databaseUrl), ...overrides });
