import { localSettings } from '../../dev/localConfig';
import { readConfig } from './config';

const settings = localSettings('postgres://127.0.0.1/andante');

test.each(['DATABASE_URL', 'TOKEN_SECRET', 'SMTP_URL', 'MAIL_FROM'])(
  '%s is required',
  name => {
    expect(() => readConfig({ ...settings, [name]: undefined })).toThrow(
      `${name} is required`,
    );
  },
);

test('a short secret is refused', () => {
  expect(() => readConfig({ ...settings, TOKEN_SECRET: 'secret' })).toThrow(
    'at least 32 characters',
  );
});

test('a TURN server needs its secret', () => {
  expect(() =>
    readConfig({ ...settings, TURN_URLS: 'turn:127.0.0.1' }),
  ).toThrow('TURN_SECRET is required');
});

test('the server listens on loopback unless told otherwise', () => {
  expect(readConfig(settings).HOST).toBe('127.0.0.1');
});
