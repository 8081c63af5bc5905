import { findById, getById, removeById } from '@/domain/collections';
import { SECOND_MS } from '@/domain/localTime';
import type { OpenRun } from '@/domain/openRun';
import { canUndoSkip, findNextRun, type RunRequest, type UpcomingRun } from '@/domain/plannedRun';
import { planRuns } from '@/domain/planning';
import type { SunriseProfile } from '@/domain/profile';
import { STEP_INTERVAL_MS } from '@/domain/timeline';

import { readClock } from '../clockReading';
import type { RunCommands, TestRunResult } from '../engine';
import type { EngineContext } from '../engineContext';
import type { EngineState } from '../engineState';
import { createTestRequest } from './immediateRuns';
import { applyRunCommand } from './stateChanges';
import { createRunLog } from '../runs/createRun';
import { addToHistory, cancelRun, markCancelled } from '../runs/runLifecycle';
import { recordOccurrence, startRun } from '../runs/startRuns';

const QUICK_TEST_DURATION_MIN = 1;
const QUICK_TEST_STEP_INTERVAL_MS = 5 * SECOND_MS;

type SelectRun = (upcomingRuns: UpcomingRun[]) => UpcomingRun | undefined;

function checkTestRequest({ openRuns, settings }: EngineState, request: RunRequest): TestRunResult {
  if (request.lights.length === 0 && !settings.iftttOnlyMode) return 'noLights';
  const isBusy = openRuns.some(
    (run) =>
      run.trigger === 'test' ||
      run.lights.some((light) => light.status !== 'takenOver' && findById(request.lights, light.id)),
  );
  return isBusy ? 'busy' : 'started';
}

async function startTest(
  context: EngineContext,
  profile: SunriseProfile,
  stepIntervalMs: number,
  targetIds?: string[],
): Promise<TestRunResult> {
  const { clock, createId } = context.dependencies;
  let result: TestRunResult = 'busy';
  await applyRunCommand(context, (draft) => {
    const now = clock.getCurrentTime();
    const request = createTestRequest(context.store.state, profile, now, targetIds);
    result = checkTestRequest(context.store.state, request);
    if (result === 'started') startRun(draft, request, { id: createId(), now, stepIntervalMs });
  });
  return result;
}

function stopRuns(context: EngineContext, shouldStop: (run: OpenRun) => boolean): Promise<void> {
  return applyRunCommand(context, (draft) => {
    const now = context.dependencies.clock.getCurrentTime();
    for (const run of draft.openRuns.filter(shouldStop)) cancelRun(draft, run, 'stopped', now);
  });
}

function skipRun(context: EngineContext, selectRun: SelectRun): Promise<void> {
  return applyRunCommand(context, (draft) => {
    const clock = readClock(context.dependencies.clock);
    const upcomingRun = selectRun(planRuns(context.store.state, clock));
    if (!upcomingRun || upcomingRun.skipped) return;

    const run = createRunLog(context.dependencies.createId(), upcomingRun);
    markCancelled(run, 'skipped', clock.now);
    addToHistory(draft, run, clock.now);
    recordOccurrence(draft, upcomingRun, run.id, 'skipped');
  });
}

function undoSkip(context: EngineContext, occurrenceKey: string): Promise<void> {
  return applyRunCommand(context, (draft) => {
    const { state } = context.store;
    const clock = readClock(context.dependencies.clock);
    const run = planRuns(state, clock).find((candidate) => candidate.occurrenceKey === occurrenceKey);
    if (!run || !canUndoSkip(run, clock.now)) return;

    draft.deletedRunIds.push(getById(state.occurrences, occurrenceKey).runId);
    draft.occurrences = removeById(state.occurrences, occurrenceKey);
  });
}

export function createRunCommands(context: EngineContext): RunCommands {
  return {
    startTestRun() {
      const { profiles, follow } = context.store.state;
      const profile = { ...getById(profiles, follow.profileId), durationMin: QUICK_TEST_DURATION_MIN };
      return startTest(context, profile, QUICK_TEST_STEP_INTERVAL_MS);
    },
    testProfile: (profile, targetIds) => startTest(context, profile, STEP_INTERVAL_MS, targetIds),
    stopRun: (runId) => stopRuns(context, (run) => run.id === runId),
    stopAllRuns: () => stopRuns(context, () => true),
    skipRun: (key) =>
      skipRun(context, (upcomingRuns) => upcomingRuns.find((run) => run.occurrenceKey === key)),
    skipNextRun: () => skipRun(context, findNextRun),
    undoSkip: (occurrenceKey) => undoSkip(context, occurrenceKey),
    dismissFailedRun: () =>
      applyRunCommand(context, (draft) => {
        draft.lastFailedRun = null;
      }),
  };
}
