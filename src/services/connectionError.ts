/**
 * `unreachable`: no response, or a certificate that failed verification. `badResponse`: a 5xx status, an
 * overloaded bridge or a malformed body.
 */
export type ConnectionErrorKind = 'unreachable' | 'badResponse' | 'rateLimited' | 'unauthorized';

/** A failed request to a bridge, LIFX or IFTTT. `message` contains no URL, secret or response text. */
export class ConnectionError extends Error {
  constructor(
    readonly kind: ConnectionErrorKind,
    message: string,
    /** For `rateLimited`, the earliest time for the next request, if the response gives one. */
    readonly retryAt: number | null = null,
  ) {
    super(message);
    this.name = 'ConnectionError';
  }
}

export function hasErrorKind(error: unknown, kind: ConnectionErrorKind): boolean {
  return error instanceof ConnectionError && error.kind === kind;
}
