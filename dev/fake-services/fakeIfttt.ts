import type { HttpRequest, HttpResponse } from '@/platform/network';

import { IFTTT_KEY } from './credentials';
import {
  createJsonResponse,
  getPathSegments,
  MALFORMED_RESPONSE,
  parseRequestBody,
  SERVER_ERROR_RESPONSE,
  type FakeService,
  type JsonObject,
  type ServiceFault,
} from './fakeService';

export interface WebhookEvent {
  timestamp: number;
  event: string;
  /** The request body: `value1` to `value3`. */
  values: JsonObject;
}

/** IFTTT Webhooks. It serves `/trigger/<event>/with/key/<key>` on any host, and accepts `IFTTT_KEY`. */
export class FakeIfttt implements FakeService {
  fault: ServiceFault = 'none';
  readonly events: WebhookEvent[] = [];

  constructor(private readonly getCurrentTime: () => number) {}

  handleRequest({ method, url, body }: HttpRequest): HttpResponse {
    if (this.fault === 'serverError') return SERVER_ERROR_RESPONSE;
    if (this.fault === 'rateLimited') return createErrorResponse(429, 'Too many requests.');
    const [root, event, , , key] = getPathSegments(url);
    if (method !== 'POST' || root !== 'trigger' || !event) return createErrorResponse(404, 'Not found.');
    if (key !== IFTTT_KEY || this.fault === 'unauthorized') {
      return createErrorResponse(401, 'You sent an invalid key.');
    }
    const values = parseRequestBody(body);
    if (!values) return createErrorResponse(400, 'Invalid JSON.');
    this.events.push({ timestamp: this.getCurrentTime(), event, values });
    if (this.fault === 'malformed') return MALFORMED_RESPONSE;
    return {
      status: 200,
      headers: { 'content-type': 'text/plain' },
      body: `You've fired the ${event} event`,
    };
  }
}

function createErrorResponse(status: number, message: string): HttpResponse {
  return createJsonResponse(status, { errors: [{ message }] });
}
