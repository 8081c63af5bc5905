import { FakeHueLight, type FakeHueLightOptions } from './fakeHueLight';
import { createErrorItem, type ResourceRequest } from './hueResults';
import { findFreeId } from './resourceTable';
import { applyLightState } from './stateParameters';

/** A bridge's lights. */
export class LightTable {
  /** The largest number of light commands that the app has sent within any one second. */
  peakCommandsPerSecond = 0;
  private readonly lightsByRemoteId = new Map<string, FakeHueLight>();
  private recentCommandTimes: number[] = [];
  private addedLightCount = 0;

  constructor(private readonly getCurrentTime: () => number) {}

  addLight(options: FakeHueLightOptions): FakeHueLight {
    this.addedLightCount += 1;
    const uniqueId = `00:17:88:01:00:00:00:${this.addedLightCount.toString(16).padStart(2, '0')}-0b`;
    const light = new FakeHueLight(this.getCurrentTime, options, findFreeId(this.lightsByRemoteId), uniqueId);
    this.lightsByRemoteId.set(light.remoteId, light);
    return light;
  }

  deleteLight(remoteId: string): void {
    this.lightsByRemoteId.delete(remoteId);
  }

  listLights(): FakeHueLight[] {
    return [...this.lightsByRemoteId.values()];
  }

  getLight(lightId: string): FakeHueLight {
    const light = this.listLights().find(({ id }) => id === lightId);
    if (!light) throw new Error(`Unknown Hue light: lightId=${lightId}`);
    return light;
  }

  hasRemoteId(remoteId: string): boolean {
    return this.lightsByRemoteId.has(remoteId);
  }

  handleRequest(request: ResourceRequest): unknown {
    const { method, segments } = request;
    const [, remoteId, attribute] = segments;
    if (remoteId === undefined) {
      return Object.fromEntries(
        this.listLights().map((light) => [light.remoteId, light.serializeResource()]),
      );
    }
    const light = this.lightsByRemoteId.get(remoteId);
    if (!light) return [createErrorItem('unknownResource', segments)];
    if (method === 'GET') return light.serializeResource();
    if (method !== 'PUT' || attribute !== 'state') return [createErrorItem('unknownMethod', segments)];
    if (request.origin === 'app') this.recordCommand();
    return applyLightState(light, request);
  }

  private recordCommand(): void {
    const now = this.getCurrentTime();
    this.recentCommandTimes = [...this.recentCommandTimes, now].filter(
      (timestamp) => timestamp > now - 1000 && timestamp <= now,
    );
    this.peakCommandsPerSecond = Math.max(this.peakCommandsPerSecond, this.recentCommandTimes.length);
  }
}
