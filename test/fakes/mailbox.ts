import type { Mail } from '../../server/src/mail';

export const codeIn = (text: string) => /code is (\d{6})/.exec(text)?.[1];

export const createFakeMailbox = () => {
  const sent: Mail[] = [];

  return {
    sent,
    send: async (mail: Mail) => {
      sent.push(mail);
    },
    codeFor: (address: string) =>
      codeIn(sent.findLast(mail => mail.to === address)?.text ?? ''),
  };
};
