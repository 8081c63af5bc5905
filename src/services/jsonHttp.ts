import type { z } from 'zod/v3';

import { TransportError, type HttpRequest, type HttpResponse } from '@/platform/network';

import { ConnectionError } from './connectionError';

const REQUEST_TIMEOUT_MS = 8000;

export function createJsonRequest(
  method: HttpRequest['method'],
  url: string,
  body: object | null = null,
  headers: Record<string, string> = {},
): HttpRequest {
  return {
    method,
    url,
    headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
    body: body && JSON.stringify(body),
    timeoutMs: REQUEST_TIMEOUT_MS,
  };
}

/** Rethrows a `TransportError` as a `ConnectionError`, and any other error unchanged. */
export function rethrowTransportError(error: unknown): never {
  throw error instanceof TransportError ? new ConnectionError('unreachable', error.message) : error;
}

/** Throws a `ConnectionError` unless the status is 2xx. */
export function assertSuccessStatus({ status }: HttpResponse, unauthorizedStatuses: number[] = []): void {
  if (status >= 200 && status < 300) return;
  const message = `Request failed: status=${status}`;
  if (unauthorizedStatuses.includes(status)) throw new ConnectionError('unauthorized', message);
  throw new ConnectionError(status === 429 ? 'rateLimited' : 'badResponse', message);
}

export function parseJsonBody(response: HttpResponse): unknown {
  try {
    return JSON.parse(response.body);
  } catch {
    // The message of the SyntaxError quotes the body, which can contain a secret.
    throw new ConnectionError('badResponse', `Response body is not JSON: status=${response.status}`);
  }
}

export function validateBody<Body>(body: unknown, schema: z.ZodType<Body, z.ZodTypeDef, unknown>): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new ConnectionError('badResponse', 'Response body does not match its schema');
  return result.data;
}
