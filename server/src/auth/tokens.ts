import { createHmac, subtle, type webcrypto } from 'node:crypto';
import { addMinutes } from '@andante/contract/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Config } from '../config';
import { signedOut } from '../errors';

const ACCESS_TOKEN_MINUTES = 15;

/** A hash that a copy of the database alone can't reverse, even for six digits. */
export const keyedHash = (
  config: Config,
  purpose: string,
  value: string,
): string =>
  createHmac('sha256', config.TOKEN_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');

const signingKeys = new WeakMap<Config, webcrypto.CryptoKey>();

/** Kept, as importing the key takes longer than checking a token with it. */
const signingKey = async (config: Config) => {
  const key =
    signingKeys.get(config) ??
    (await subtle.importKey(
      'raw',
      Buffer.from(config.TOKEN_SECRET),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ));

  signingKeys.set(config, key);
  return key;
};

export const signAccessToken = async (
  config: Config,
  sessionId: string,
  now: Date,
): Promise<string> =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_MINUTES))
    .sign(await signingKey(config));

export const readAccessToken = async (
  config: Config,
  token: string,
  now: Date,
) => {
  try {
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(
      token,
      await signingKey(config),
      { algorithms: ['HS256'], currentDate: now },
    );
    return { sessionId: payload.sid, expiresAt: new Date(payload.exp * 1000) };
  } catch (error) {
    throw error instanceof errors.JOSEError ? signedOut() : error;
  }
};
