import { createTransport } from 'nodemailer';
import type { Config } from './config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Under the app's 15 seconds, so that a stalled mail server gets our own message.
const TIMEOUT_MS = 10_000;

export const createSmtpMailer = (
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
): Mailer => {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    send: async mail => {
      await transport.sendMail({ from: config.MAIL_FROM, ...mail });
    },
  };
};
