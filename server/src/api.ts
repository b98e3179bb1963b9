import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import swagger from '@fastify/swagger';
import Fastify, {
  type ConnectionError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Config } from './config';
import { notFound, Refusal, toRefusal, unreadable } from './errors';
import { loggerOptions, type LogStream } from './logging';

const MAX_BODY_BYTES = 256 * 1024;

const refuse = (
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  const { status, body } = toRefusal(error, request.log);
  reply.status(status).send(body);
};

const headersTooLarge = () =>
  new Refusal(
    431,
    'too_large',
    'This request’s address and headers are too large to send.',
  );

/** What Node can't parse never becomes a request, so its refusal is written straight to the socket. */
const refuseUnparsed = (error: ConnectionError, socket: Socket) => {
  const { status, body } =
    error.code === 'HPE_HEADER_OVERFLOW' ? headersTooLarge() : unreadable(400);
  const json = JSON.stringify(body);

  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(json)}`,
        'Connection: close',
        '',
        json,
      ].join('\r\n'),
    );
  }
  socket.destroy();
};

/** Fastify with our validation, error shape, logs and OpenAPI, and no routes yet. */
export const createApi = (config: Config, logStream?: LogStream) => {
  const api = Fastify({
    logger: loggerOptions(config, logStream),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: refuse,
    clientErrorHandler: refuseUnparsed,
  }).withTypeProvider<ZodTypeProvider>();

  // Passes zod's own error on, so that routes and socket events refuse alike.
  api.setValidatorCompiler<ZodType>(({ schema }) => input => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(refuse);
  api.setNotFoundHandler((request, reply) =>
    refuse(notFound(), request, reply),
  );

  api.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  api.register(swagger, {
    openapi: {
      info: { title: 'Andante API', version: '1.0.0' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
  return api;
};

export type Api = ReturnType<typeof createApi>;
