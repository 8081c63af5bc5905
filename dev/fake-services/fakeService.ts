import type { HttpRequest, HttpResponse } from '@/platform/network';

/** The network in front of a service implements `unreachable` and `timeout`; the service implements the others. */
export type ServiceFault =
  'none' | 'unreachable' | 'timeout' | 'serverError' | 'unauthorized' | 'malformed' | 'rateLimited';

export interface FakeService {
  fault: ServiceFault;
  handleRequest(request: HttpRequest): HttpResponse;
}

export const SERVER_ERROR_RESPONSE: HttpResponse = {
  status: 503,
  headers: { 'content-type': 'text/html' },
  body: '<html><body>Service Unavailable</body></html>',
};

export const MALFORMED_RESPONSE: HttpResponse = {
  status: 200,
  headers: { 'content-type': 'application/json' },
  body: '[{"succ',
};

export function createJsonResponse(
  status: number,
  body: unknown,
  headers: Record<string, string> = {},
): HttpResponse {
  return { status, headers: { 'content-type': 'application/json', ...headers }, body: JSON.stringify(body) };
}

/** Returns the decoded, non-empty segments of the path of `url`. */
export function getPathSegments(url: string): string[] {
  return url.split('/').slice(3).filter(Boolean).map(decodeURIComponent);
}

export type JsonObject = Record<string, unknown>;

/** Returns an empty object for a request without a body, and null if `body` is not a JSON object. */
export function parseRequestBody(body: string | null): JsonObject | null {
  if (body === null) return {};
  try {
    const value: unknown = JSON.parse(body);
    return typeof value === 'object' && !Array.isArray(value) ? (value as JsonObject | null) : null;
  } catch {
    return null;
  }
}
