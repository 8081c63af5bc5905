import type { HttpRequest, HttpResponse } from '@/platform/network';

import { HUE_USERNAME } from '../credentials';
import {
  createJsonResponse,
  getPathSegments,
  MALFORMED_RESPONSE,
  parseRequestBody,
  SERVER_ERROR_RESPONSE,
  type FakeService,
  type JsonObject,
  type ServiceFault,
} from '../fakeService';
import { GroupTable } from './groupTable';
import { createErrorItem, type ResourceRequest, type ResultItem } from './hueResults';
import { LightTable } from './lightTable';
import { ScheduleTable } from './scheduleTable';

const LINK_BUTTON_DURATION_MS = 30_000;
const DEVICE_TYPE_PATTERN = /^[^#]{1,20}#[^#]{1,19}$/;

export interface FakeHueBridgeOptions {
  /** The bridge id, in lower case. */
  id?: string;
  name?: string;
  address?: string;
  timeZoneId?: string;
}

/** A Hue bridge that implements API v1. */
export class FakeHueBridge implements FakeService {
  readonly id: string;
  readonly name: string;
  readonly lights: LightTable;
  readonly groups: GroupTable;
  readonly schedules: ScheduleTable;
  /** The loopback host that the network routes to this bridge. */
  address: string;
  fault: ServiceFault = 'none';
  private readonly usernames = new Set([HUE_USERNAME]);
  private issuedUsernameCount = 0;
  private linkButtonPressedAt = -Infinity;

  constructor(
    private readonly getCurrentTime: () => number,
    options: FakeHueBridgeOptions = {},
  ) {
    this.id = options.id ?? '001788fffe4a21c7';
    this.name = options.name ?? 'Hue Bridge';
    this.address = options.address ?? '127.0.1.20';
    this.lights = new LightTable(getCurrentTime);
    this.groups = new GroupTable(this.lights);
    this.schedules = new ScheduleTable(options.timeZoneId ?? 'UTC');
  }

  pressLinkButton(): void {
    this.linkButtonPressedAt = this.getCurrentTime();
  }

  isLinkButtonActive(): boolean {
    return this.getCurrentTime() < this.linkButtonPressedAt + LINK_BUTTON_DURATION_MS;
  }

  /** Invalidates every username, `HUE_USERNAME` included. Schedules that contain one no longer have an effect. */
  revokeUsernames(): void {
    this.usernames.clear();
  }

  /** Removes the light from the bridge and its groups. The next new light reuses its remote id. */
  removeLight(lightId: string): void {
    const { remoteId } = this.lights.getLight(lightId);
    this.lights.deleteLight(remoteId);
    this.groups.removeMember(remoteId);
  }

  getNextFiringTime(afterTimestamp: number): number | null {
    return this.schedules.getNextFiringTime(afterTimestamp);
  }

  /** Executes the schedules that are due exactly at `timestamp`, whatever the value of `fault`. */
  fireSchedules(timestamp: number): void {
    for (const { command } of this.schedules.listDueSchedules(timestamp)) {
      const [username = '', ...segments] = command.address.split('/').slice(2);
      if (!this.usernames.has(username)) continue;
      this.routeResourceRequest({ method: command.method, segments, body: command.body, origin: 'bridge' });
    }
  }

  handleRequest(request: HttpRequest): HttpResponse {
    if (this.fault === 'serverError') return SERVER_ERROR_RESPONSE;
    if (this.fault === 'malformed') return MALFORMED_RESPONSE;
    if (this.fault === 'rateLimited') return { status: 429, headers: {}, body: '' };
    const [root, ...segments] = getPathSegments(request.url);
    if (root !== 'api') return { status: 404, headers: {}, body: '' };
    return createJsonResponse(200, this.routeApiRequest(request, segments));
  }

  private routeApiRequest(request: HttpRequest, [username = '', ...segments]: string[]): unknown {
    const { method } = request;
    const body = parseRequestBody(request.body);
    if (!body) return [createErrorItem('invalidJson', segments)];
    if (username === '' && method === 'POST') return [this.createUsername(body)];
    if (this.fault !== 'unauthorized' && this.usernames.has(username)) {
      return this.routeResourceRequest({ method, segments, body, origin: 'app' });
    }
    const isConfigRead = method === 'GET' && (segments[0] ?? username) === 'config';
    return isConfigRead ? this.getPublicConfig() : [createErrorItem('unauthorized', segments)];
  }

  private routeResourceRequest(request: ResourceRequest): unknown {
    const [resourceName] = request.segments;
    switch (resourceName) {
      case 'lights':
      case 'groups':
      case 'schedules':
        return this[resourceName].handleRequest(request);
      case 'config':
        return { ...this.getPublicConfig(), timezone: this.schedules.getTimeZoneId() ?? 'none' };
      case 'capabilities':
        return { groups: this.groups.getCapacity(), schedules: this.schedules.getCapacity() };
      default:
        return [createErrorItem('unknownResource', request.segments)];
    }
  }

  private getPublicConfig(): JsonObject {
    return { name: this.name, bridgeid: this.id.toUpperCase(), modelid: 'BSB002', apiversion: '1.72.0' };
  }

  private createUsername({ devicetype }: JsonObject): ResultItem {
    if (!DEVICE_TYPE_PATTERN.test(String(devicetype))) return createErrorItem('invalidValue', ['devicetype']);
    if (!this.isLinkButtonActive()) return createErrorItem('linkButton', []);
    this.issuedUsernameCount += 1;
    const username = String(this.issuedUsernameCount).padStart(HUE_USERNAME.length, HUE_USERNAME);
    this.usernames.add(username);
    return { success: { username } };
  }
}
