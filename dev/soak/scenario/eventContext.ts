import { SECOND_MS, type Period } from '../time';
import type { SettingsContext } from './createSettings';
import type { Random } from './random';
import type { SoakScenario } from './soakScenario';

/** Events and faults start within the period. */
export interface EventContext extends SettingsContext, Period, Pick<SoakScenario, 'follow' | 'schedules'> {
  /** For each run of the first morning, the instants at which its phases start and end. */
  runBoundaries: number[][];
  /** Many events and faults follow this instant within seconds, so that they meet each other. */
  burstAt: number;
}

const BOUNDARY_DISTANCES_SEC = [0, 0, 0.1, 1, 5, 6, 10, 29, 30, 31, 60, 300, 600];
const BURST_DELAYS_SEC = [0, 0, 0.1, 0.5, 2, 8, 20, 45];

function pickUnboundedTime(random: Random, { runBoundaries, burstAt, startAt, endAt }: EventContext): number {
  if (random.pickBoolean(0.1)) return random.pickInteger(startAt, endAt);
  if (random.pickBoolean(0.3)) return burstAt + random.pickItem(BURST_DELAYS_SEC) * SECOND_MS;
  const boundaries = random.pickItem(runBoundaries);
  if (random.pickBoolean(0.5)) return random.pickInteger(Math.min(...boundaries), Math.max(...boundaries));
  return (
    random.pickItem(boundaries) +
    random.pickItem([-1, 1]) * random.pickItem(BOUNDARY_DISTANCES_SEC) * SECOND_MS
  );
}

/** Favours the time during a run, and above all the instants around its phase changes. */
export function pickEventTime(random: Random, context: EventContext): number {
  const timestamp = Math.min(pickUnboundedTime(random, context), context.endAt);
  return timestamp >= context.startAt
    ? timestamp
    : context.startAt + random.pickItem(BOUNDARY_DISTANCES_SEC) * SECOND_MS;
}
