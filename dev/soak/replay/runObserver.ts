import type { RunLog } from '@/domain/runLog';
import type { FakePhone } from '@dev/fake-phone/fakePhone';

import type { ObservedRun } from './soakRecord';
import { listTargetLights } from '../scenario/scenarioQueries';
import type { SoakScenario } from '../scenario/soakScenario';

/** Finds the true times of the runs. The log's own times are ambiguous once the phone's clock has been set. */
export class RunObserver {
  private readonly trueTimesById = new Map<string, number>();
  private readonly calls: { trueTime: number; phoneTime: number }[] = [];

  /** Create it before the app's process starts, which keeps the `createId` that it finds. */
  constructor(private readonly phone: FakePhone) {
    const { createId } = phone;
    phone.createId = () => {
      const id = createId();
      this.trueTimesById.set(id, phone.clock.getCurrentTime());
      return id;
    };
  }

  /** Call at each storage or network call. A run closes at such an instant, because the app then stores it. */
  recordCall(): void {
    const { clock, wallClock } = this.phone;
    this.calls.push({ trueTime: clock.getCurrentTime(), phoneTime: wallClock.getCurrentTime() });
  }

  observeRuns(scenario: SoakScenario, runs: RunLog[]): ObservedRun[] {
    return [...this.trueTimesById].flatMap(([id, startAt]) => {
      const run = runs.find((candidate) => candidate.id === id);
      if (!run) return [];

      return {
        ...run,
        startAt,
        endAt: this.findCloseTime(run, startAt),
        hasStarted: run.trigger === 'test' || !['skipped', 'clash', 'missed'].includes(run.reason ?? ''),
        lightIds: listTargetLights(scenario, run.targetNames).map((light) => light.id),
      };
    });
  }

  /** A clock that was set back can show `closedAt` at two calls. The end broadcast then decides. */
  private findCloseTime({ closedAt }: RunLog, startAt: number): number {
    const times = this.calls
      .filter(({ trueTime, phoneTime }) => trueTime >= startAt && phoneTime === closedAt)
      .map(({ trueTime }) => trueTime);
    const broadcast = this.phone.records.broadcasts.find(
      ({ action, timestamp }) => action.endsWith('ENDED') && times.includes(timestamp),
    );
    return broadcast?.timestamp ?? times[0] ?? Infinity;
  }
}
