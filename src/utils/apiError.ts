import type { ErrorBody } from '@andante/contract/errors';

/** A failed call to our API, over HTTP or the socket. Its message is fit to show. */
export class ApiError extends Error {
  /** 0 when no answer came, so that the outcome is unknown. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const unreachable = () =>
  new ApiError(0, {
    code: 'unreachable',
    message: 'We couldn’t reach Andante. Check your connection and try again.',
  });

const PASSING_STATUSES = [401, 408, 429];

/** The server said no, and would say it again. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !PASSING_STATUSES.includes(error.status);

export const hasCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;

export const messageOf = (error: unknown): string =>
  error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
