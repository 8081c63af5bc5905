import { hasOverlap, isWithinPeriod, MINUTE_MS, type Period } from '../time';
import type { Fault, SoakEvent, SoakLight, SoakScenario } from './soakScenario';

/** A period in which neither the phone's clock nor its time zone is set. */
export interface ClockSegment extends Period {
  /** The phone's time minus true time. */
  skewMs: number;
  timeZone: string;
}

export function listClockSegments({ startAt, timeZone, events }: SoakScenario): ClockSegment[] {
  let segment: ClockSegment = { startAt, endAt: Infinity, skewMs: 0, timeZone };
  const segments = [segment];
  for (const event of events) {
    if (event.type !== 'shiftClock' && event.type !== 'setTimeZone') continue;
    const change =
      event.type === 'shiftClock' ? { skewMs: segment.skewMs + event.shiftMs } : { timeZone: event.timeZone };
    segment.endAt = event.timestamp;
    segment = { ...segment, ...change, startAt: event.timestamp, endAt: Infinity };
    segments.push(segment);
  }
  return segments;
}

export function getClockSegment(scenario: SoakScenario, timestamp: number): ClockSegment {
  const segment = listClockSegments(scenario).findLast(({ startAt }) => startAt <= timestamp);
  if (!segment) throw new RangeError(`timestamp precedes the scenario: timestamp=${timestamp}`);
  return segment;
}

/** Returns true if the phone's clock is so far from the bridge's that the app misjudges what the bridge is playing. */
export function isClockWrong(scenario: SoakScenario, timestamp: number): boolean {
  return Math.abs(getClockSegment(scenario, timestamp).skewMs) >= MINUTE_MS;
}

/** Returns the lights that a run on `targetIds` must drive. */
export function listTargetLights(
  { lights, groups, iftttOnlyMode }: SoakScenario,
  targetIds: string[],
): SoakLight[] {
  if (iftttOnlyMode) return [];
  const lightIds = targetIds.flatMap(
    (targetId) => groups.find(({ id }) => id === targetId)?.lightIds ?? targetId,
  );
  return lights.filter(({ id, type }) => lightIds.includes(id) && type !== 'onOff');
}

export function hasEvent({ events }: SoakScenario, types: SoakEvent['type'][], period: Period): boolean {
  return events.some(({ type, timestamp }) => types.includes(type) && isWithinPeriod(timestamp, period));
}

export function listFaults({ faults }: SoakScenario, period: Period): Fault[] {
  return faults.filter((fault) => hasOverlap(fault, period));
}

export const REQUEST_TIMEOUT_MS = 8000;

/** Returns true if `fault` lets a request take effect although the app sees it fail. */
export function losesResponses(fault: Fault): boolean {
  return (
    fault.type === 'lostResponses' || (fault.type === 'slowNetwork' && fault.latencyMs >= REQUEST_TIMEOUT_MS)
  );
}

/** Returns true if `fault` makes requests to `service` fail. */
export function breaksService(fault: Fault, service: 'hue' | 'lifx' | 'ifttt'): boolean {
  return (
    (fault.type === 'service' && fault.service === service) ||
    (fault.type === 'offline' && service !== 'hue') ||
    losesResponses(fault)
  );
}

export function wasLightUnreachable(scenario: SoakScenario, lightId: string, period: Period): boolean {
  return listFaults(scenario, period).some(
    (fault) => fault.type === 'lightUnreachable' && fault.lightId === lightId,
  );
}
