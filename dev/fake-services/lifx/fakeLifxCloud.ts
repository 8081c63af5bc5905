import { z } from 'zod/v3';

import type { HttpRequest, HttpResponse } from '@/platform/network';

import {
  createJsonResponse,
  getPathSegments,
  MALFORMED_RESPONSE,
  parseRequestBody,
  SERVER_ERROR_RESPONSE,
  type FakeService,
  type ServiceFault,
} from '../fakeService';
import { FakeLifxAccount } from './fakeLifxAccount';
import { lifxStateSchema } from './fakeLifxLight';

const batchSchema = z.strictObject({ states: z.array(lifxStateSchema).min(1).max(50) });
const NO_MATCH = { error: 'Could not find selector' };

function createValidationResponse({ issues }: z.ZodError): HttpResponse {
  const errors = issues.map(({ path, message }) => ({ field: path.join('.'), message: [message] }));
  return createJsonResponse(422, { error: 'Validation error', errors });
}

function applyBatch(account: FakeLifxAccount, body: unknown): HttpResponse {
  const { data, error } = batchSchema.safeParse(body);
  if (error) return createValidationResponse(error);
  const operationResults = data.states.map((operation) => {
    const results = account.applyState(operation);
    return results.length > 0 ? { operation, results } : { operation, ...NO_MATCH };
  });
  return createJsonResponse(207, { results: operationResults });
}

function applySingleState(account: FakeLifxAccount, body: unknown): HttpResponse {
  const { data, error } = lifxStateSchema.safeParse(body);
  if (error) return createValidationResponse(error);
  const results = account.applyState(data);
  return results.length > 0 ? createJsonResponse(207, { results }) : createJsonResponse(404, NO_MATCH);
}

function routeRequest(account: FakeLifxAccount, { method, url, body }: HttpRequest): HttpResponse {
  const [version, resourceName, selector = '', attribute] = getPathSegments(url);
  if (version !== 'v1' || resourceName !== 'lights') return createJsonResponse(404, { error: 'Not found' });
  if (method === 'PUT' && selector === 'states') return applyBatch(account, parseRequestBody(body));
  if (method === 'PUT' && attribute === 'state') {
    return applySingleState(account, { ...parseRequestBody(body), selector });
  }
  const devices = method === 'GET' ? account.listDevices(selector) : [];
  return devices.length > 0 ? createJsonResponse(200, devices) : createJsonResponse(404, NO_MATCH);
}

/** The LIFX HTTP API. It serves the paths below `/v1` on any host. */
export class FakeLifxCloud implements FakeService {
  fault: ServiceFault = 'none';
  private readonly accountsByToken = new Map<string, FakeLifxAccount>();
  private serialCount = 0;

  constructor(private readonly getCurrentTime: () => number) {}

  addAccount(token: string): FakeLifxAccount {
    const account = new FakeLifxAccount(this.getCurrentTime, () => this.createSerial());
    this.addToken(token, account);
    return account;
  }

  addToken(token: string, account: FakeLifxAccount): void {
    this.accountsByToken.set(token, account);
  }

  revokeToken(token: string): void {
    this.accountsByToken.delete(token);
  }

  handleRequest(request: HttpRequest): HttpResponse {
    if (this.fault === 'serverError') return SERVER_ERROR_RESPONSE;
    if (this.fault === 'malformed') return MALFORMED_RESPONSE;
    const token = /^Bearer (.+)$/.exec(request.headers.Authorization ?? '')?.[1] ?? '';
    const account = this.accountsByToken.get(token);
    if (!account || this.fault === 'unauthorized') return createJsonResponse(401, { error: 'Invalid token' });
    const { remainingCount, resetAtSec } = account.countRequest();
    if (remainingCount >= 0 && this.fault !== 'rateLimited') return routeRequest(account, request);
    return createJsonResponse(
      429,
      { error: 'Rate limit exceeded' },
      { 'x-ratelimit-reset': `${resetAtSec}` },
    );
  }

  private createSerial(): string {
    this.serialCount += 1;
    return `d073d5${this.serialCount.toString(16).padStart(6, '0')}`;
  }
}
