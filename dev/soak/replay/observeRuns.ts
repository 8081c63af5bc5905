import type { RunLog } from '@/domain/runLog';
import type { FakePhone } from '@dev/fake-phone/fakePhone';

import { listClockSegments, listTargetLights } from '../scenario/scenarioQueries';
import type { SoakScenario } from '../scenario/soakScenario';
import { isWithinPeriod } from '../time';
import type { ObservedRun } from './soakRecord';

/** Returns the true time at which the app requests each id. The log's own times are ambiguous once the clock is set. */
export function recordIdTimes(phone: FakePhone): Map<string, number> {
  const idTimes = new Map<string, number>();
  const { createId } = phone;
  phone.createId = () => {
    const id = createId();
    idTimes.set(id, phone.clock.getCurrentTime());
    return id;
  };
  return idTimes;
}

/** Returns the last true time, from `earliestTime`, at which the phone showed `phoneTime`. */
function convertToTrueTime(scenario: SoakScenario, phoneTime: number, earliestTime: number): number {
  const trueTimes = listClockSegments(scenario)
    .filter((segment) => isWithinPeriod(phoneTime - segment.skewMs, segment))
    .map(({ skewMs }) => phoneTime - skewMs);
  return Math.max(earliestTime, ...trueTimes);
}

export function observeRuns(
  scenario: SoakScenario,
  runs: RunLog[],
  idTimes: Map<string, number>,
): ObservedRun[] {
  return [...idTimes].flatMap(([id, startAt]) => {
    const run = runs.find((candidate) => candidate.id === id);
    if (!run) return [];
    return {
      ...run,
      startAt,
      endAt: run.closedAt === null ? Infinity : convertToTrueTime(scenario, run.closedAt, startAt),
      hasStarted: run.trigger === 'test' || !['skipped', 'clash', 'missed'].includes(run.reason ?? ''),
      lightIds: listTargetLights(scenario, run.targetNames).map((light) => light.id),
    };
  });
}
