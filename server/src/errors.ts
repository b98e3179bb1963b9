import { type ErrorBody, fieldErrors } from '@andante/contract/errors';
import type { FastifyBaseLogger } from 'fastify';
import { ZodError } from 'zod';

/** A request that we turn down on purpose. Its message is written for the user. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    status: number,
    code: string,
    message: string,
    fields?: ErrorBody['fields'],
  ) {
    super(message);
    this.status = status;
    this.body = { code, message, fields };
  }
}

/** Also the answer for what exists but is out of the caller's reach. */
export const notFound = () =>
  new Refusal(404, 'not_found', 'We couldn’t find that.');

export const signedOut = () =>
  new Refusal(401, 'signed_out', 'Please sign in again.');

export const conflict = (code: string, message: string) =>
  new Refusal(409, code, message);

export const invalidField = (field: string, message: string) =>
  new Refusal(400, 'invalid', message, { [field]: message });

export const unreadable = (status: number) =>
  new Refusal(
    status,
    'unreadable',
    'We couldn’t read this request. Check its address, content type and body.',
  );

const statusOf = (error: unknown) =>
  error instanceof Object && 'statusCode' in error
    ? Number(error.statusCode)
    : 500;

/** Gives anything thrown the one error shape, and logs what was not meant. */
export const toRefusal = (error: unknown, log: FastifyBaseLogger): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof ZodError) {
    return new Refusal(
      400,
      'invalid',
      error.issues[0].message,
      fieldErrors(error),
    );
  }

  const status = statusOf(error);
  if (status === 413) {
    return new Refusal(status, 'too_large', 'This is too large to send.');
  }
  if (status >= 400 && status < 500) {
    return unreadable(status);
  }

  log.error({ err: error }, 'request failed');
  return new Refusal(
    500,
    'server_error',
    'Something went wrong on our side. Please try again.',
  );
};
