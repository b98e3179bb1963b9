import { createHmac } from 'node:crypto';
import type { IceServer } from '@andante/contract/calls';
import { addMinutes } from '@andante/contract/time';
import type { Config } from '../config';

const CREDENTIAL_MINUTES = 60;

/** Credentials as coturn's `use-auth-secret` checks them. They name the seat, so its log names nobody. */
const turnServer = (config: Config, seatId: string, now: Date): IceServer => {
  const expiry = addMinutes(now, CREDENTIAL_MINUTES);
  const username = `${Math.floor(expiry.getTime() / 1000)}:${seatId}`;

  return {
    urls: config.TURN_URLS,
    username,
    credential: createHmac('sha1', config.TURN_SECRET)
      .update(username)
      .digest('base64'),
  };
};

/** The clinic's own servers. Without any, phones can only reach each other directly. */
export const iceServersFor = (
  config: Config,
  seatId: string,
  now: Date,
): IceServer[] =>
  [{ urls: config.STUN_URLS }, turnServer(config, seatId, now)].filter(
    server => server.urls.length > 0,
  );
