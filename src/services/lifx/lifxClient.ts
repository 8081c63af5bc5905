import type { z } from 'zod/v3';

import { MINUTE_MS, SECOND_MS } from '@/domain/localTime';
import type { EngineDependencies } from '@/platform/dependencies';
import type { HttpRequest, HttpResponse } from '@/platform/network';

import { ConnectionError } from '../connectionError';
import {
  assertSuccessStatus,
  createJsonRequest,
  parseJsonBody,
  rethrowTransportError,
  validateBody,
} from '../jsonHttp';

const RATE_LIMIT_WINDOW_MS = MINUTE_MS;
const PRINTABLE_ASCII_PATTERN = /^[!-~]+$/;

export type LifxDependencies = Pick<EngineDependencies, 'httpTransport' | 'clock' | 'serviceUrls'>;

/** Sends one account's requests. After a 429 response it sends none until the rate limit resets. */
export class LifxClient {
  private rateLimitResetAt = 0;

  constructor(
    private readonly dependencies: LifxDependencies,
    private readonly token: string,
  ) {}

  /** Resolves with null for status 404, which means that no light matches. */
  async sendRequest<Body>(
    method: HttpRequest['method'],
    path: string,
    responseSchema: z.ZodType<Body, z.ZodTypeDef, unknown>,
    body: object | null = null,
  ): Promise<Body | null> {
    // The transport would report an invalid header value as a network failure.
    if (!PRINTABLE_ASCII_PATTERN.test(this.token)) {
      throw new ConnectionError('unauthorized', 'Token is not a valid header value');
    }
    this.assertWithinRateLimit();
    const { httpTransport, serviceUrls } = this.dependencies;
    const headers = { Authorization: `Bearer ${this.token}` };
    const request = createJsonRequest(method, serviceUrls.lifx + path, body, headers);
    const response = await httpTransport.sendRequest(request).catch(rethrowTransportError);
    if (response.status === 404) return null;
    if (response.status === 429) {
      this.storeResetTime(response);
      this.assertWithinRateLimit();
    }
    assertSuccessStatus(response, [401, 403]);
    return validateBody(parseJsonBody(response), responseSchema);
  }

  /** The header uses the server's clock, so the wait is limited to one window. */
  private storeResetTime({ headers }: HttpResponse): void {
    const resetAt = (Number(headers['x-ratelimit-reset']) || 0) * SECOND_MS;
    this.rateLimitResetAt = Math.min(
      resetAt,
      this.dependencies.clock.getCurrentTime() + RATE_LIMIT_WINDOW_MS,
    );
  }

  private assertWithinRateLimit(): void {
    const waitMs = this.rateLimitResetAt - this.dependencies.clock.getCurrentTime();
    // A wait of more than one window means that the phone's clock was set back.
    if (waitMs <= 0 || waitMs > RATE_LIMIT_WINDOW_MS) return;
    throw new ConnectionError('rateLimited', `Rate limit exceeded: waitMs=${waitMs}`, this.rateLimitResetAt);
  }
}
