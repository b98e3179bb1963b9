import type { FastifyError, FastifyRequest } from 'fastify';
import type { Config } from './config';

export interface LogStream {
  write(line: string): void;
}

// A stack starts with the message, and a line that it quotes can look like a frame.
const framesOf = ({ stack = '', message }: Error) =>
  stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .join('\n');

/**
 * URLs and error messages can quote a service, an address or what someone
 * typed, so logs hold only the route's pattern and an error's code and frames.
 */
export const loggerOptions = (config: Config, stream?: LogStream) => ({
  level: config.LOG_LEVEL,
  stream,
  serializers: {
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
    err: (error: FastifyError) => ({
      type: error.name,
      message: error.code ?? 'no code',
      stack: framesOf(error),
    }),
  },
});
