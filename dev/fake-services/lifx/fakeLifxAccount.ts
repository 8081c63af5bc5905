import type { JsonObject } from '../fakeService';
import { FakeLifxLight, type FakeLifxLightOptions, type LifxState } from './fakeLifxLight';

const MAX_REQUESTS_PER_WINDOW = 120;
const RATE_LIMIT_WINDOW_SEC = 60;

export interface FakeLifxGroupOptions {
  /** An arbitrary id, such as "study". The cloud assigns the id that the app sees. */
  id: string;
  lightIds: string[];
  /** Defaults to `id`. */
  name?: string;
}

export class FakeLifxAccount {
  private lights: FakeLifxLight[] = [];
  private readonly switches: JsonObject[] = [];
  private readonly remoteIdsByGroupId = new Map<string, string>();
  private rateLimit = { remainingCount: 0, resetAtSec: 0 };

  constructor(
    private readonly getCurrentTime: () => number,
    private readonly createSerial: () => string,
  ) {}

  addLight(options: FakeLifxLightOptions): FakeLifxLight {
    const light = new FakeLifxLight(this.getCurrentTime, options, this.createSerial());
    this.lights.push(light);
    return light;
  }

  removeLight(lightId: string): void {
    this.lights = this.lights.filter(({ id }) => id !== lightId);
  }

  listLights(): FakeLifxLight[] {
    return [...this.lights];
  }

  getLight(lightId: string): FakeLifxLight {
    const light = this.lights.find(({ id }) => id === lightId);
    if (!light) throw new Error(`Unknown LIFX light: lightId=${lightId}`);
    return light;
  }

  /** Returns the cloud's id for the new group. A light belongs to one group, so it leaves its previous one. */
  addGroup({ id, lightIds, name = id }: FakeLifxGroupOptions): string {
    const remoteId = this.createSerial().padStart(32, '0');
    for (const lightId of lightIds) this.getLight(lightId).group = { id: remoteId, name };
    this.remoteIdsByGroupId.set(id, remoteId);
    return remoteId;
  }

  getGroupRemoteId(groupId: string): string {
    const remoteId = this.remoteIdsByGroupId.get(groupId);
    if (!remoteId) throw new Error(`Unknown LIFX group: groupId=${groupId}`);
    return remoteId;
  }

  /** Adds a wall switch, which the cloud lists among the lights. */
  addSwitch(label: string): void {
    const device = new FakeLifxLight(this.getCurrentTime, { id: label }, this.createSerial());
    this.switches.push({ ...device.serializeResource(), relays: [{ index: 0, power: 'off' }] });
  }

  listDevices(selector: string): JsonObject[] {
    const devices = this.selectLights(selector).map((light) => light.serializeResource());
    return selector === 'all' ? [...devices, ...this.switches] : devices;
  }

  /** Returns one result per light that matches the selector of `state`. */
  applyState(state: LifxState): JsonObject[] {
    return this.selectLights(state.selector).map((light) => light.applyState(state));
  }

  /** `remainingCount` is negative if this request exceeds the rate limit. */
  countRequest(): { remainingCount: number; resetAtSec: number } {
    const nowSec = Math.floor(this.getCurrentTime() / 1000);
    const remainingSec = this.rateLimit.resetAtSec - nowSec;
    if (remainingSec <= 0 || remainingSec > RATE_LIMIT_WINDOW_SEC) {
      this.rateLimit = {
        remainingCount: MAX_REQUESTS_PER_WINDOW,
        resetAtSec: nowSec + RATE_LIMIT_WINDOW_SEC,
      };
    }
    this.rateLimit.remainingCount -= 1;
    return this.rateLimit;
  }

  private selectLights(selector: string): FakeLifxLight[] {
    return this.lights.filter((light) => light.matchesSelector(selector));
  }
}
