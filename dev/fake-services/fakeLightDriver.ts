import type { LightAction, LightCommand, LightReading, RemoteTarget } from '@/domain/light';
import type { Timer } from '@/platform/time';
import { ConnectionError } from '@/services/connectionError';
import type { CommandObserver, LightDriver } from '@/services/lightDriver';

import { convertToFakeColor } from './fakeColor';

type DriverCall =
  { method: 'listTargets' | 'readLights' } | { method: 'sendCommands'; commands: LightCommand[] };

function applyAction(reading: LightReading, action: LightAction): LightReading {
  if (action.type === 'restore') return action.reading;
  if (action.type === 'switchOff') return { ...reading, on: false };
  if (action.type === 'fade' && !reading.on) return reading;
  const { brightness, color } = action.state;
  return {
    ...reading,
    on: true,
    brightness,
    color: color === null ? reading.color : convertToFakeColor(color),
  };
}

/** A `LightDriver` without a protocol. It records its calls, and can be slow, unreachable or unauthorized. */
export class FakeLightDriver implements LightDriver {
  readonly calls: DriverCall[] = [];
  fault: 'none' | 'unreachable' | 'unauthorized' = 'none';
  latencyMs = 0;
  private readonly readings = new Map<string, LightReading>();

  constructor(
    private readonly timer: Timer,
    private readonly targets: RemoteTarget[],
  ) {
    for (const { kind, remoteId, reachable, maxKelvin } of targets) {
      if (kind !== 'light') continue;
      this.readings.set(remoteId, {
        reachable,
        on: false,
        brightness: 100,
        color: convertToFakeColor(maxKelvin),
      });
    }
  }

  async listTargets(): Promise<RemoteTarget[]> {
    await this.simulateCall({ method: 'listTargets' });
    return this.targets;
  }

  async readLights(): Promise<Map<string, LightReading>> {
    await this.simulateCall({ method: 'readLights' });
    return new Map(this.readings);
  }

  async sendCommands(commands: LightCommand[], observer: CommandObserver): Promise<void> {
    const currentCommands = commands.filter((command) => observer.isCurrent(command));
    await this.simulateCall({ method: 'sendCommands', commands: currentCommands });
    for (const command of currentCommands) {
      const reading = this.readings.get(command.light.remoteId);
      if (!reading?.reachable) continue;
      this.readings.set(command.light.remoteId, applyAction(reading, command.action));
      observer.onAccepted(command);
    }
  }

  private async simulateCall(call: DriverCall): Promise<void> {
    this.calls.push(call);
    if (this.latencyMs > 0)
      await new Promise<void>((resolve) => this.timer.startTimer(this.latencyMs, resolve));
    if (this.fault !== 'none')
      throw new ConnectionError(this.fault, `Driver call failed: fault=${this.fault}`);
  }
}
