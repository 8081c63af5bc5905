import { getZoneOffsetMs } from '@dev/fake-phone/wallClock';

import type { ObservedRun, SoakRecord } from '../replay/soakRecord';
import { breaksService } from '../scenario/scenarioQueries';
import type { Fault, SoakEvent } from '../scenario/soakScenario';
import { hasOverlap, isWithinPeriod } from '../time';

/** Returns false for a fault that the app never met. */
function affectedApp(fault: Fault, { requests, runs, firedAlarms }: SoakRecord): boolean {
  switch (fault.type) {
    case 'poweredOff':
      return true;
    case 'lateWakeUps':
      return firedAlarms.some(({ timestamp }) => isWithinPeriod(timestamp - fault.delayMs, fault));
    case 'lightUnreachable':
      return runs.some((run) => run.lightIds.includes(fault.lightId) && hasOverlap(run, fault));
    default:
      return requests.some(
        ({ service, timestamp }) =>
          isWithinPeriod(timestamp, fault) && (fault.type === 'slowNetwork' || breaksService(fault, service)),
      );
  }
}

function describeFault(fault: Fault): string {
  return `fault: ${fault.type === 'service' ? `${fault.service} ${fault.fault}` : fault.type}`;
}

function describeEvent(event: SoakEvent): string {
  return `event: ${event.type}${'sendsBroadcast' in event && !event.sendsBroadcast ? ' without a broadcast' : ''}`;
}

function describeRun(run: ObservedRun, { scenario: { timeZone, follow } }: SoakRecord): string[] {
  const spansOffsetChange =
    getZoneOffsetMs(timeZone, run.startedAt) !== getZoneOffsetMs(timeZone, run.closedAt ?? run.startedAt);
  const notableTypes = ['startedLate', 'resumed', 'snoozed', 'drivenByBridge', 'takenOver', 'alreadyOn'];
  return [
    run.reason ? `${run.state} (${run.reason})` : run.closedAt === null ? 'open at the end' : run.state,
    ...notableTypes.filter((type) => run.events.some((event) => event.type === type)),
    ...(run.hasStarted && spansOffsetChange ? ['across a daylight-saving change'] : []),
    ...(run.trigger === 'alarm' && follow.alarmCorrectionMin > 0 ? ['alarm published early'] : []),
  ].map((text) => `run: ${text}`);
}

/** Returns the kind of each fault, event and run that really occurred. */
export function listIncidents(record: SoakRecord): string[] {
  const { scenario, deaths, failedWriteCount, runs } = record;
  return [
    ...scenario.faults.filter((fault) => affectedApp(fault, record)).map(describeFault),
    ...deaths.map(({ cause }) => `fault: process death ${cause}`),
    ...Array<string>(failedWriteCount).fill('fault: failed database write'),
    ...scenario.events.map(describeEvent),
    ...runs.flatMap((run) => describeRun(run, record)),
  ];
}
