import { findById } from '@/domain/collections';
import { splitOpenRun, type OpenRun } from '@/domain/openRun';
import type { Clash, PlannedRun, RunRequest, UpcomingRun } from '@/domain/plannedRun';
import type { OccurrenceRecord } from '@/domain/recurrence';
import { getRunIdentity } from '@/domain/runLog';
import { isTooLateToStart, STEP_INTERVAL_MS } from '@/domain/timeline';

import type { EngineState } from '../engineState';
import { createOpenRun, createRunLog, type RunOptions } from './createRun';
import { addLightEvent, addRunEvent } from './runEvents';
import { addToHistory, cancelRun, markCancelled, markFailed, queueAutomationEvent } from './runLifecycle';

const MAX_OCCURRENCE_RECORDS = 1000;

/** Gives `run` the lights that it shares with a test, or with a run that only awaits auto-off. */
function takeOverLights(draft: EngineState, earlierRun: OpenRun, run: OpenRun, now: number): void {
  const commonLights = earlierRun.lights.filter(
    ({ id, status }) => status !== 'takenOver' && findById(run.lights, id),
  );
  if (commonLights.length === 0) return;

  for (const light of commonLights) light.status = 'takenOver';
  addLightEvent(earlierRun, 'takenOver', commonLights, now);
  if (earlierRun.trigger !== 'test') return;

  for (const light of run.lights) {
    if (light.status === 'unread' && findById(commonLights, light.id)) light.status = 'assumedOff';
  }
  cancelRun(draft, earlierRun, 'clash', now);
  if (earlierRun.reason === 'clash') earlierRun.clashWinner ??= getRunIdentity(run);
}

/** The caller has checked that no other run holds the lights. */
export function startRun(draft: EngineState, request: RunRequest, options: RunOptions): void {
  const run = createOpenRun(request, draft.connections, options);
  for (const earlierRun of draft.openRuns) takeOverLights(draft, earlierRun, run, options.now);
  queueAutomationEvent(draft, 'started', run);
  if (run.lights.length === 0 && !draft.settings.iftttOnlyMode) {
    addRunEvent(run, { type: 'noLights' }, options.now);
    markFailed(draft, run, 'noLights');
  }
  draft.openRuns.push(run);
}

export function logLostClash(
  draft: EngineState,
  request: RunRequest,
  clash: Clash,
  { id, now }: RunOptions,
): void {
  const run = { ...createRunLog(id, request), clashWinner: clash.winner };
  markCancelled(run, 'clash', now);
  addToHistory(draft, run, now);
}

export function recordOccurrence(
  draft: EngineState,
  { occurrenceKey, alarmAt }: PlannedRun,
  runId: string,
  outcome: OccurrenceRecord['outcome'],
): void {
  draft.occurrences.push({ id: occurrenceKey, runId, alarmAt, outcome });
  if (draft.occurrences.length > MAX_OCCURRENCE_RECORDS) draft.occurrences.shift();
}

/** Logs a run that passed while the phone was off. Its events are not sent: they would start automations hours late. */
function logPlayedByBridge(draft: EngineState, request: RunRequest, options: RunOptions): void {
  const run = createOpenRun(request, draft.connections, options);
  const phoneLights = run.lights.filter(({ parentId }) => !request.drivingBridgeIds.includes(parentId));
  addLightEvent(run, 'notPlayed', phoneLights, run.startedAt);
  addToHistory(draft, splitOpenRun(run).log, options.now);
}

function decideDueRun(
  draft: EngineState,
  dueRun: UpcomingRun,
  options: RunOptions,
): OccurrenceRecord['outcome'] {
  const { id, now } = options;
  if (dueRun.clash) {
    logLostClash(draft, dueRun, dueRun.clash, options);
    return 'clash';
  }
  if (!isTooLateToStart(dueRun.timeline, now)) {
    startRun(draft, dueRun, options);
    return 'started';
  }
  if (dueRun.drivingBridgeIds.length > 0) {
    logPlayedByBridge(draft, dueRun, options);
    return 'playedByBridge';
  }
  const run = createRunLog(id, dueRun);
  addRunEvent(run, { type: 'missed' }, now);
  markFailed(draft, run, 'missed');
  addToHistory(draft, run, now);
  return 'missed';
}

/** Starts each run that is due, or logs why it does not start. */
export function startDueRuns(
  draft: EngineState,
  upcomingRuns: UpcomingRun[],
  now: number,
  createId: () => string,
): void {
  for (const run of upcomingRuns) {
    if (run.timeline.runStart > now) return;
    if (run.skipped) continue;
    const id = createId();
    recordOccurrence(draft, run, id, decideDueRun(draft, run, { id, now, stepIntervalMs: STEP_INTERVAL_MS }));
  }
}
