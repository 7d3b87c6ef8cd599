import type { ErrorBody } from '@vanclerk/core';

/** The server answered with an error, already in the member's language. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody['error'];

  constructor(status: number, body: ErrorBody['error']) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

/** No answer came from the server. It may have done what was asked all the same. */
export class Unreachable extends Error {}

export const hasStatus = (error: unknown, status: number): error is ApiError =>
  error instanceof ApiError && error.status === status;

const UNEXPLAINED = 'unknown';

/** A failure that didn't come in the server's own words, such as a proxy's error page. */
export const unexplained = (status: number, message: string) =>
  new ApiError(status, { code: UNEXPLAINED, message });

/** The server itself has looked at the request, and said no. */
export const isVerdict = ({ status, body }: ApiError) => status < 500 && body.code !== UNEXPLAINED;
