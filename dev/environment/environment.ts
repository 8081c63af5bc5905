import { MINUTE_MS } from '@/domain/localTime';
import { createEngineLoader } from '@/engine/createEngine';
import type { Engine, EngineStatus } from '@/engine/engine';
import type { TimePicker } from '@/platform/device';
import { FakeNetwork } from '@dev/fake-phone/fakeNetwork';
import { FakePhone } from '@dev/fake-phone/fakePhone';
import type { ServiceName } from '@dev/fake-phone/networkHost';
import { CLOCK_PACKAGE } from '@dev/fake-phone/phoneSettings';
import type { ClosableDatabase } from '@dev/fake-phone/phoneStorage';
import { VirtualClock } from '@dev/fake-phone/virtualClock';
import type { LightOutput } from '@dev/fake-services/fakeLight';
import type { ServiceFault } from '@dev/fake-services/fakeService';

import { FakeHome } from './fakeHome';
import { DEFAULT_HOME, type HomeDescription } from './homeDescription';
import { parseInstant, resolveTimeInput, type TimeInput } from './timeInput';
import { clearTrace, getTrace, type Trace } from './trace';

/** A Monday evening. */
const DEFAULT_START_AT = '2027-01-11T22:41:00+01:00';
const DEFAULT_TIME_ZONE = 'Europe/Berlin';
const COMMAND_TIMEOUT_MS = 10 * MINUTE_MS;

/** What differs between Node and the browser. */
export interface EnvironmentHost {
  database: ClosableDatabase;
  timePicker: TimePicker;
  waitForMacrotask: () => Promise<unknown>;
}

/** Without `lights`, the home is `DEFAULT_HOME`. */
export interface EnvironmentOptions extends Partial<HomeDescription> {
  /** Epoch milliseconds or an ISO 8601 instant. */
  startAt?: number | string;
  timeZone?: string;
}

/** A phone with a fresh install, in a home with lights. Each async method resolves after the app has reacted. */
export class Environment {
  readonly clock: VirtualClock;
  readonly network: FakeNetwork;
  readonly phone: FakePhone;
  readonly home: FakeHome;

  constructor({ database, timePicker, waitForMacrotask }: EnvironmentHost, options: EnvironmentOptions = {}) {
    const { startAt = DEFAULT_START_AT, timeZone = DEFAULT_TIME_ZONE } = options;
    const { lights = [], groups = [] } = options.lights ? options : DEFAULT_HOME;
    const clock = new VirtualClock(parseInstant(startAt), waitForMacrotask);
    const network = new FakeNetwork(clock);
    this.clock = clock;
    this.network = network;
    this.phone = new FakePhone({ clock, timeZone, network, database, timePicker, createEngineLoader });
    this.home = new FakeHome(clock, network, timeZone);
    for (const light of lights) this.home.addLight(light);
    for (const group of groups) this.home.addGroup(group);
  }

  /** Returns `time` as epoch milliseconds on the phone's clock. */
  resolveTime(time: TimeInput): number {
    return resolveTimeInput(time, this.phone.wallClock);
  }

  /** Runs everything that is due until the phone's clock shows `time`, that instant included. */
  advanceClockTo(time: TimeInput): Promise<void> {
    const skewMs = this.phone.wallClock.getCurrentTime() - this.clock.getCurrentTime();
    return this.clock.advanceTo(this.resolveTime(time) - skewMs);
  }

  /** With 0, it lets the app react to a direct change of `phone` or `home`. */
  advanceClockBy(durationMs: number): Promise<void> {
    return this.clock.advanceBy(durationMs);
  }

  /** Sets the clock app's alarm. The published value is cleared, with a broadcast, when it fires. */
  setAlarm(time: TimeInput, sourcePackage: string | null = CLOCK_PACKAGE): Promise<void> {
    this.phone.nextAlarm.setAlarm({ triggerAt: this.resolveTime(time), sourcePackage });
    return this.advanceClockBy(0);
  }

  clearAlarm(): Promise<void> {
    this.phone.nextAlarm.publishAlarm(null);
    return this.advanceClockBy(0);
  }

  sendIntent(action: string, extras: Record<string, unknown> = {}): Promise<void> {
    this.phone.sendIntent({ action, extras });
    return this.advanceClockBy(0);
  }

  rebootPhone(): Promise<void> {
    this.phone.powerOff();
    this.phone.powerOn();
    return this.advanceClockBy(0);
  }

  setFault(service: ServiceName, fault: ServiceFault): void {
    this.home.services[service].fault = fault;
  }

  /** Runs `command` with the CPU awake, and advances the clock if the command waits for a timer or a timeout. */
  async runCommand<Result>(command: (engine: Engine) => Promise<Result>): Promise<Result> {
    const result = await this.clock.advanceUntilSettled(this.phone.runTask(command), COMMAND_TIMEOUT_MS);
    await this.advanceClockBy(0);
    return result;
  }

  /** Starts the process if necessary. The engine is valid until that process dies. */
  getEngine(): Promise<Engine> {
    return this.runCommand(async (engine) => engine);
  }

  async getStatus(): Promise<EngineStatus> {
    return (await this.getEngine()).statusStore.getState();
  }

  /** Returns the app's `LightTarget.id` for the id of a described light or group. */
  async getTargetId(id: string): Promise<string> {
    return this.home.getTarget(id, (await this.getStatus()).targets).id;
  }

  getLightOutput(lightId: string): LightOutput {
    return this.home.getLight(lightId).getOutput(this.clock.getCurrentTime());
  }

  getTrace(): Trace {
    return getTrace(this.phone, this.home);
  }

  clearTrace(): void {
    clearTrace(this.phone, this.home);
  }

  async closeEnvironment(): Promise<void> {
    this.phone.powerOff();
    await this.phone.storage.database.closeDatabase();
  }
}
