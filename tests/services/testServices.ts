import type { BridgeEndpoint } from '@/domain/connection';
import type { LightAction, LightColor, LightCommand } from '@/domain/light';
import { TransportError, type BridgeTrust, type HttpRequest } from '@/platform/network';
import { HueClient } from '@/services/hue/hueClient';
import { HueDriver } from '@/services/hue/hueDriver';
import { LifxDriver } from '@/services/lifx/lifxDriver';
import type { LightDriver } from '@/services/lightDriver';
import { verifyCertificate, type BridgeHost } from '@dev/fake-phone/networkHost';
import { VirtualClock } from '@dev/fake-phone/virtualClock';
import { HUE_USERNAME, LIFX_TOKEN } from '@dev/fake-services/credentials';
import { createJsonResponse, type FakeService } from '@dev/fake-services/fakeService';
import { FakeHueBridge } from '@dev/fake-services/hue/fakeHueBridge';
import type { FakeHueLightOptions } from '@dev/fake-services/hue/fakeHueLight';
import { FakeLifxCloud } from '@dev/fake-services/lifx/fakeLifxCloud';
import type { FakeLifxLightOptions } from '@dev/fake-services/lifx/fakeLifxLight';

/** A Monday. */
export const START_AT = Date.parse('2027-01-11T00:00:00Z');

export const ERROR_KINDS_BY_FAULT = [
  ['unreachable', 'unreachable'],
  ['timeout', 'unreachable'],
  ['serverError', 'badResponse'],
  ['malformed', 'badResponse'],
  ['unauthorized', 'unauthorized'],
  ['rateLimited', 'rateLimited'],
] as const;

/** Connects a client directly to one fake server, and records every request with its body. */
export function createTestNetwork<Server extends FakeService>(
  ServerClass: new (getCurrentTime: () => number) => Server,
) {
  const clock = new VirtualClock(START_AT, () => new Promise(setImmediate));
  const server = new ServerClass(clock.getCurrentTime);
  const network = { latencyMs: 0, inFlightCount: 0, peakInFlightCount: 0 };
  const requests: { timestamp: number; method: string; url: string; body: any }[] = [];
  const startTimer = (delayMs: number, callback: () => void) =>
    clock.scheduleEvent(clock.getCurrentTime() + delayMs, callback);

  async function sendRequest(request: HttpRequest) {
    const { method, url, body } = request;
    requests.push({ timestamp: clock.getCurrentTime(), method, url, body: body && JSON.parse(body) });
    network.inFlightCount += 1;
    network.peakInFlightCount = Math.max(network.peakInFlightCount, network.inFlightCount);
    const delayMs = server.fault === 'timeout' ? request.timeoutMs : network.latencyMs;
    if (delayMs > 0) await new Promise<void>((resolve) => startTimer(delayMs, resolve));
    network.inFlightCount -= 1;
    if (server.fault === 'timeout') throw new TransportError('timeout');
    if (server.fault === 'unreachable') throw new TransportError('network');
    return server.handleRequest(request);
  }

  return {
    server,
    clock,
    network,
    requests,
    waitForResult: <Result>(operation: Promise<Result>) => clock.advanceUntilSettled(operation, 600_000),
    stubResponse: (body: unknown, status = 200, headers = {}) =>
      jest
        .spyOn(server as FakeService, 'handleRequest')
        .mockReturnValueOnce(createJsonResponse(status, body, headers)),
    dependencies: {
      clock: {
        getCurrentTime: clock.getCurrentTime,
        getTimeZoneId: () => 'UTC',
        getUtcOffsetMs: () => 0,
        getZoneOffsetMs: () => 0,
      },
      timer: { startTimer },
      httpTransport: { sendRequest },
      serviceUrls: { lifx: 'https://127.0.2.1/v1', ifttt: 'https://127.0.3.1' },
    },
  };
}

export function createTestBridge(lights: FakeHueLightOptions[] = [{ id: 'bedside' }]) {
  const { server: bridge, ...testNetwork } = createTestNetwork(FakeHueBridge);
  for (const light of lights) bridge.lights.addLight(light);
  const host: BridgeHost = {
    service: 'hue',
    server: bridge,
    certificate: { issuer: 'signify', fingerprint: 'AA' },
  };
  const sendRequest = async (request: HttpRequest, trust: BridgeTrust) => {
    const certificatePin = request.url.startsWith('https:') ? verifyCertificate(host, trust) : null;
    return { ...(await testNetwork.dependencies.httpTransport.sendRequest(request)), certificatePin };
  };
  const dependencies = { ...testNetwork.dependencies, bridgeTransport: { sendRequest } };
  const { id, name, address: ip } = bridge;
  const endpoint: BridgeEndpoint = { id, ip, name, protocol: 'https', certificatePin: null };
  const client = new HueClient(dependencies, endpoint, HUE_USERNAME);
  return {
    ...testNetwork,
    dependencies,
    bridge,
    host,
    endpoint,
    client,
    driver: new HueDriver(client, dependencies),
  };
}

export function createTestLifx(lights: FakeLifxLightOptions[] = [{ id: 'floor' }]) {
  const { server: cloud, ...testNetwork } = createTestNetwork(FakeLifxCloud);
  const account = cloud.addAccount(LIFX_TOKEN);
  for (const light of lights) account.addLight(light);
  return { ...testNetwork, cloud, account, driver: new LifxDriver(testNetwork.dependencies, LIFX_TOKEN) };
}

export function createLightOptions(lightCount: number) {
  return Array.from({ length: lightCount }, (_, index) => ({ id: `light${index + 1}` }));
}

export function createSwitchOn(brightness: number, color: LightColor | null) {
  return { type: 'switchOn', state: { brightness, color } } as const;
}

export function createFade(brightness: number, color: LightColor | null, transitionMs = 30_000) {
  return { type: 'fade', state: { brightness, color }, transitionMs } as const;
}

/** Returns a command with `action` for each of the driver's lights. */
export async function createCommands(driver: LightDriver, action: LightAction): Promise<LightCommand[]> {
  const lights = (await driver.listTargets()).filter((target) => target.kind === 'light');
  return lights.map((light) => ({ light: { ...light, id: light.name, parentId: 'connection' }, action }));
}

export function createObserver(isCurrent: (command: LightCommand) => boolean = () => true) {
  const acceptedIds: string[] = [];
  return { acceptedIds, isCurrent, onAccepted: ({ light }: LightCommand) => void acceptedIds.push(light.id) };
}

/** Sends `action` to every light, and returns the ids of those that accepted it. */
export async function sendAction(driver: LightDriver, action: LightAction) {
  const observer = createObserver();
  await driver.sendCommands(await createCommands(driver, action), observer);
  return observer.acceptedIds;
}

export async function readFirstLight(driver: LightDriver) {
  const [reading] = (await driver.readLights()).values();
  return reading!;
}
