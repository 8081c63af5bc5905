import type { SkyState } from '@/components/sky/skyState';
import type { OpenRun, RunConnection } from '@/domain/openRun';
import { findNextRun } from '@/domain/plannedRun';
import type { RunLog } from '@/domain/runLog';
import { getRunPhase, getSunriseProgress, type RunPhase } from '@/domain/timeline';

import type { HomeInput } from './homeModel';

export type ServiceState = 'idle' | 'waiting' | RunPhase | 'error';

/** Returns the open run that the sky shows: the first whose sunrise has not ended, otherwise the latest. */
export function findPrimaryRun({ openRuns, now }: HomeInput): OpenRun | undefined {
  return openRuns.find((run) => now < run.timeline.sunriseEnd) ?? openRuns.at(-1);
}

export function findFailedRun({ openRuns, lastFailedRun }: HomeInput): RunLog | null {
  return openRuns.find((run) => run.state === 'failed') ?? lastFailedRun;
}

/** Returns true while a failed run reaches none of its lights. */
export function isRunDisconnected({ state, connections, events }: OpenRun): boolean {
  const hasFailed = ({ id, retriesExhausted, failureCount }: RunConnection): boolean =>
    (retriesExhausted && failureCount > 0) ||
    events.some((event) => event.type === 'unauthorized' && event.connectionId === id);
  return state === 'failed' && connections.every(hasFailed);
}

export function getServiceState(input: HomeInput): ServiceState {
  if (input.openRuns.some((run) => run.state === 'failed')) return 'error';
  const run = findPrimaryRun(input);
  if (run) return getRunPhase(run.timeline, input.now);
  if (input.lastFailedRun) return 'error';
  return findNextRun(input.upcomingRuns) ? 'waiting' : 'idle';
}

export function getSkyState(input: HomeInput): SkyState {
  const run = findPrimaryRun(input);
  if (!run) return findNextRun(input.upcomingRuns) ? { phase: 'sunrise', progress: 0 } : { phase: 'night' };
  if (isRunDisconnected(run)) return { phase: 'night' };
  if (getRunPhase(run.timeline, input.now) === 'twilight') return { phase: 'twilight' };
  return { phase: 'sunrise', progress: getSunriseProgress(run.timeline, input.now) };
}
