import type { TestClinic } from './clinic';

export const DEVICE = { name: 'Test phone', platform: 'iOS' };

/** Asks for a code, reads it from the mailbox and sends it back. */
export const signInByCode = async (
  { visitor, mailbox }: TestClinic,
  email: string,
  details = {},
) => {
  await visitor.post('/auth/code', { email });

  return visitor.post('/auth/verify', {
    email,
    code: mailbox.codeFor(email.trim().toLowerCase()),
    device: DEVICE,
    ...details,
  });
};
