import { TransportError } from '@/platform/network';
import type { IoCall } from '@dev/fake-phone/appProcess';
import type { FakePhone } from '@dev/fake-phone/fakePhone';
import type { FakeHueBridge } from '@dev/fake-services/hue/fakeHueBridge';

import type { ProcessDeath, SoakRecord } from './soakRecord';
import type { ProcessKill } from '../scenario/soakScenario';

export const WRITE_FAILURE_MESSAGE = 'SQLITE_FULL: database or disk is full';

const MAX_CALLS_PER_INSTANT = 5000;
const HUE_COMMAND_PATTERN = /^PUT https?:\/\/([^/]+)\/api\/[^/]+\/lights\/(\d+)/;
const STATE_WRITE_PATTERN = /^(insert into|update|delete from) (?!"log_entries")/i;

/** Sees every storage and network call of the app, and kills the process or fails the call where it is told to. */
export class IoFaults {
  readonly deaths: ProcessDeath[] = [];
  readonly hueCommands: SoakRecord['hueCommands'] = [];
  failedWriteCount = 0;
  /** Every nth write fails, and every nth response is lost. */
  writeFailureInterval = Infinity;
  responseLossInterval = Infinity;
  private pendingKills: ProcessKill[] = [];
  private writeCount = 0;
  private responseCount = 0;
  private isStateTransaction = false;
  private unsavedSince: number | null = null;
  private instant = { timestamp: 0, callCount: 0 };

  constructor(
    private readonly phone: FakePhone,
    private readonly bridge: FakeHueBridge,
  ) {}

  scheduleKill(kill: ProcessKill): void {
    this.pendingKills.push({ ...kill });
  }

  killProcess(cause: string): void {
    if (!this.phone.runningApp) return;
    this.deaths.push({
      timestamp: this.phone.clock.getCurrentTime(),
      cause,
      unsavedSince: this.unsavedSince,
    });
    this.unsavedSince = null;
    this.phone.killProcess();
  }

  interceptCall(call: IoCall, phase: ProcessKill['phase']): void {
    if (phase === 'before') this.detectLoop(call);
    this.trackTransaction(call, phase);
    this.applyPendingKills(call, phase);
    if (!this.phone.runningApp) return;

    if (call.kind === 'database' && call.isWrite && phase === 'before') this.failWriteIfDue();
    if (call.kind === 'network' && phase === 'before') this.recordHueCommand(call);
    if (call.kind === 'network' && phase === 'after') this.loseResponseIfDue();
  }

  /** The app would catch an error thrown here, so the clock throws it once the process is dead. */
  private detectLoop({ description }: IoCall): void {
    const timestamp = this.phone.clock.getCurrentTime();
    if (timestamp !== this.instant.timestamp) this.instant = { timestamp, callCount: 0 };
    this.instant.callCount += 1;
    if (this.instant.callCount <= MAX_CALLS_PER_INSTANT) return;
    this.phone.powerOff();
    this.phone.clock.scheduleEvent(timestamp, () => {
      throw new Error(`The app loops without time advancing: timestamp=${timestamp} call=${description}`);
    });
  }

  private trackTransaction({ description }: IoCall, phase: ProcessKill['phase']): void {
    if (description === 'begin') this.isStateTransaction = false;
    if (STATE_WRITE_PATTERN.test(description)) this.isStateTransaction = true;
    if (description === 'commit' && phase === 'after' && this.isStateTransaction) this.unsavedSince = null;
  }

  private applyPendingKills({ kind }: IoCall, phase: ProcessKill['phase']): void {
    const kill = this.pendingKills.find(
      (candidate) => candidate.callKind === kind && candidate.phase === phase,
    );
    if (!kill) return;
    kill.skipCount -= 1;
    if (kill.skipCount >= 0) return;
    this.pendingKills = this.pendingKills.filter((candidate) => candidate !== kill);
    this.killProcess(`${phase} a ${kind} call`);
  }

  private failWriteIfDue(): void {
    this.writeCount += 1;
    if (this.writeCount % this.writeFailureInterval !== 0) return;
    this.failedWriteCount += 1;
    if (this.isStateTransaction) this.unsavedSince ??= this.phone.clock.getCurrentTime();
    throw new Error(WRITE_FAILURE_MESSAGE);
  }

  private recordHueCommand({ description }: IoCall): void {
    const [, address, remoteId] = HUE_COMMAND_PATTERN.exec(description) ?? [];
    const light = this.bridge.lights.listLights().find((candidate) => candidate.remoteId === remoteId);
    if (address && light) {
      this.hueCommands.push({ timestamp: this.phone.clock.getCurrentTime(), address, lightId: light.id });
    }
  }

  private loseResponseIfDue(): void {
    this.responseCount += 1;
    if (this.responseCount % this.responseLossInterval === 0) throw new TransportError('network');
  }
}
