import type { LightSource } from '@/domain/connection';
import type { LightTarget } from '@/domain/light';
import type { FakeNetwork } from '@dev/fake-phone/fakeNetwork';
import type { BridgeHost, ServiceName } from '@dev/fake-phone/networkHost';
import type { CancelEvent, VirtualClock } from '@dev/fake-phone/virtualClock';
import { LIFX_TOKEN } from '@dev/fake-services/credentials';
import { FakeIfttt } from '@dev/fake-services/fakeIfttt';
import type { FakeLight, LightChange } from '@dev/fake-services/fakeLight';
import type { FakeService } from '@dev/fake-services/fakeService';
import { FakeHueBridge } from '@dev/fake-services/hue/fakeHueBridge';
import type { FakeLifxAccount } from '@dev/fake-services/lifx/fakeLifxAccount';
import { FakeLifxCloud } from '@dev/fake-services/lifx/fakeLifxCloud';

import type { GroupDescription, LightDescription } from './homeDescription';

interface RemoteReference {
  source: LightSource;
  remoteId: string;
  isLight: boolean;
}

/** Everything outside the phone: one Hue bridge, one LIFX account, their lights, and IFTTT. */
export class FakeHome {
  readonly bridge: FakeHueBridge;
  /** The bridge's entry in the network, with its certificate. */
  readonly bridgeHost: BridgeHost;
  readonly lifxCloud: FakeLifxCloud;
  readonly lifxAccount: FakeLifxAccount;
  readonly ifttt: FakeIfttt;
  readonly services: Record<ServiceName, FakeService>;
  readonly lights: FakeLight[] = [];
  readonly lightChanges: LightChange[] = [];
  private readonly referencesById = new Map<string, RemoteReference>();

  constructor(clock: VirtualClock, network: FakeNetwork, timeZoneId: string) {
    this.bridge = new FakeHueBridge(clock.getCurrentTime, { timeZoneId });
    this.lifxCloud = new FakeLifxCloud(clock.getCurrentTime);
    this.lifxAccount = this.lifxCloud.addAccount(LIFX_TOKEN);
    this.ifttt = new FakeIfttt(clock.getCurrentTime);
    this.services = { hue: this.bridge, lifx: this.lifxCloud, ifttt: this.ifttt };
    this.bridgeHost = {
      service: 'hue',
      server: this.bridge,
      certificate: { issuer: 'signify', fingerprint: 'ab'.repeat(32) },
    };
    network.hosts.push(
      this.bridgeHost,
      { service: 'lifx', server: this.lifxCloud },
      { service: 'ifttt', server: this.ifttt },
    );
    startBridgeScheduler(this.bridge, clock);
  }

  addLight({ source = 'hue', supportsColor = true, ...options }: LightDescription): void {
    const light =
      source === 'hue'
        ? this.bridge.lights.addLight({
            type: supportsColor ? 'extendedColor' : 'colorTemperature',
            ...options,
          })
        : this.lifxAccount.addLight({ ...options, supportsColor });
    light.addChangeListener((change) => this.lightChanges.push(change));
    this.lights.push(light);
    this.referencesById.set(light.id, { source, remoteId: light.remoteId, isLight: true });
  }

  addGroup(group: GroupDescription): void {
    const isLifxGroup = group.lightIds.some((lightId) => this.getReference(lightId).source === 'lifx');
    const remoteId = (isLifxGroup ? this.lifxAccount : this.bridge.groups).addGroup(group);
    this.referencesById.set(group.id, { source: isLifxGroup ? 'lifx' : 'hue', remoteId, isLight: false });
  }

  getLight(lightId: string): FakeLight {
    const light = this.lights.find(({ id }) => id === lightId);
    if (!light) throw new Error(`Unknown light: lightId=${lightId}`);
    return light;
  }

  hasLights(source: LightSource): boolean {
    return [...this.referencesById.values()].some((reference) => reference.source === source);
  }

  /** Returns the app's target for the light or group `id`. */
  getTarget(id: string, targets: readonly LightTarget[]): LightTarget {
    const { source, remoteId, isLight } = this.getReference(id);
    const match = targets.find(
      (target) =>
        target.source === source &&
        target.remoteId === remoteId &&
        (target.kind === 'light') === isLight &&
        !target.missing,
    );
    if (!match) throw new Error(`The app has no target for the light or group: id=${id}`);
    return match;
  }

  /** Moves the bridge to the next address, as a new DHCP lease does. */
  changeBridgeAddress(): void {
    this.bridge.address = this.bridge.address.replace(/\d+$/, (octet) => String((Number(octet) % 254) + 1));
  }

  private getReference(id: string): RemoteReference {
    const reference = this.referencesById.get(id);
    if (!reference) throw new Error(`Unknown light or group: id=${id}`);
    return reference;
  }
}

function startBridgeScheduler(bridge: FakeHueBridge, clock: VirtualClock): void {
  let pendingFiring: { timestamp: number; cancelEvent: CancelEvent } | null = null;
  const scheduleNextFiring = (): void => {
    pendingFiring?.cancelEvent();
    pendingFiring = null;
    const timestamp = bridge.getNextFiringTime(clock.getCurrentTime());
    if (timestamp === null) return;
    const cancelEvent = clock.scheduleEvent(timestamp, () => {
      bridge.fireSchedules(timestamp);
      scheduleNextFiring();
    });
    pendingFiring = { timestamp, cancelEvent };
  };
  bridge.schedules.addChangeListener(() => {
    // `getNextFiringTime` excludes the current instant, so a firing that is due now must stay in the queue.
    if (pendingFiring?.timestamp !== clock.getCurrentTime()) scheduleNextFiring();
  });
}
