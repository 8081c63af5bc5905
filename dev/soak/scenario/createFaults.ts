import { DAY_MS, hasOverlap, HOUR_MS, MINUTE_MS, SECOND_MS, type Period } from '../time';
import { pickEventTime, type EventContext } from './eventContext';
import type { Random } from './random';
import type { Fault, FaultDetail, SoakEvent } from './soakScenario';
import { TIME_ZONES } from './wakeTime';

const SERVICE_FAULTS = [
  'unreachable',
  'timeout',
  'serverError',
  'malformed',
  'rateLimited',
  'unauthorized',
] as const;
const DURATIONS_SEC = [1, 9, 15, 25, 45, 120, 300, 900, 3600, 10_800];
const CLOCK_SHIFTS_MS = [500, 3 * SECOND_MS, 45 * SECOND_MS, 10 * MINUTE_MS, HOUR_MS, DAY_MS];
/** A starting process reads each key only once, whereas a step makes several database and network calls. */
const MAX_SKIP_COUNTS = { database: 40, network: 15, secretStore: 0, keyValueStore: 0 };

function pickPeriod(random: Random, context: EventContext): Period {
  const startAt = pickEventTime(random, context);
  return { startAt, endAt: startAt + random.pickItem(DURATIONS_SEC) * SECOND_MS };
}

export function createFaults(random: Random, context: EventContext): Fault[] {
  const createSeries = (probability: number, createDetail: () => FaultDetail): Fault[] =>
    random
      .createItems(probability, 3, () => ({ ...createDetail(), ...pickPeriod(random, context) }))
      .filter((fault, index, faults) => !faults.slice(0, index).some((other) => hasOverlap(fault, other)));
  const createServiceSeries = (probability: number, service: 'hue' | 'lifx' | 'ifttt'): Fault[] =>
    createSeries(probability, () => ({ type: 'service', service, fault: random.pickItem(SERVICE_FAULTS) }));

  return [
    ...createServiceSeries(0.25, 'hue'),
    ...createServiceSeries(0.25, 'lifx'),
    ...createServiceSeries(0.2, 'ifttt'),
    ...createSeries(0.08, () => ({ type: 'offline' })),
    ...createSeries(0.12, () => ({
      type: 'slowNetwork',
      latencyMs: random.pickItem([900, 3000, 7800, 9000]),
    })),
    ...createSeries(0.1, () => ({ type: 'lostResponses', interval: random.pickInteger(1, 4) })),
    ...createSeries(0.15, () => ({ type: 'lightUnreachable', lightId: random.pickItem(context.lights).id })),
    ...createSeries(0.15, () => ({ type: 'poweredOff', republishDelayMs: random.pickItem([0, 0, 5000]) })),
    ...createSeries(0.15, () => ({
      type: 'lateWakeUps',
      delayMs: random.pickItem([2, 6, 60, 540, 1800]) * SECOND_MS,
    })),
    ...createSeries(0.15, () => ({ type: 'failingWrites', interval: random.pickItem([1, 1, 2, 5, 11]) })),
  ];
}

function createKillEvent(random: Random, timestamp: number): SoakEvent {
  if (random.pickBoolean(0.2)) return { timestamp, type: 'killProcess' };
  const callKind = random.pickBoolean(0.85)
    ? random.pickItem(['database', 'network'])
    : random.pickItem(['secretStore', 'keyValueStore']);
  const skipCount = random.pickInteger(0, MAX_SKIP_COUNTS[callKind]);
  return {
    timestamp,
    type: 'killAtIoCall',
    callKind,
    skipCount,
    phase: random.pickItem(['before', 'after']),
  };
}

/** A shift of a minute or more is corrected later, as network time does. */
function createClockEvents(random: Random, { startAt, endAt }: Period): SoakEvent[] {
  const shiftMs = random.pickItem([-1, 1]) * random.pickItem(CLOCK_SHIFTS_MS);
  const shift: SoakEvent = { timestamp: startAt, type: 'shiftClock', shiftMs };
  return Math.abs(shiftMs) < MINUTE_MS ? [shift] : [shift, { ...shift, timestamp: endAt, shiftMs: -shiftMs }];
}

/** Returns the faults that happen at one instant. */
export function createSystemEvents(random: Random, context: EventContext): SoakEvent[] {
  const pickTime = (): number => pickEventTime(random, context);
  return [
    ...random.createItems(0.5, 5, () => createKillEvent(random, pickTime())),
    ...random.createItems(0.12, 2, () => createClockEvents(random, pickPeriod(random, context))).flat(),
    ...random.createItems<SoakEvent>(0.12, 2, () => ({ timestamp: pickTime(), type: 'changeBridgeAddress' })),
    ...random.createItems<SoakEvent>(0.1, 2, () => ({
      timestamp: pickTime(),
      type: 'setTimeZone',
      timeZone: random.pickItem(TIME_ZONES),
    })),
  ];
}
