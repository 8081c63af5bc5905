import { MINUTE_MS, SECOND_MS } from '@/domain/localTime';
import type { RunRequest } from '@/domain/plannedRun';
import { resolveRunTargets } from '@/domain/planning';
import type { SunriseProfile } from '@/domain/profile';
import { getFollowTargetIds } from '@/domain/targetExpansion';
import { planTimeline } from '@/domain/timeline';

import type { EngineState } from '../engineState';

/** A test of a profile with duration 0 shows the end state for this long before it restores the lights. */
const MIN_TEST_LENGTH_MS = 10 * SECOND_MS;

/** Returns a run that plays `profile` from `now`, without twilight. Its end takes the role of the wake time. */
function createImmediateRequest(
  state: EngineState,
  { trigger, profile, now }: { trigger: 'intent' | 'test'; profile: SunriseProfile; now: number },
  targetIds = getFollowTargetIds(state.follow, state.targets),
): RunRequest {
  const runProfile = { ...profile, offsetMin: profile.durationMin, twilightOn: false };
  const timeline = planTimeline(runProfile, now + Math.round(profile.durationMin * MINUTE_MS));
  return {
    trigger,
    scheduleId: null,
    scheduleName: null,
    occurrenceKey: null,
    alarmAt: timeline.alarmAt,
    profile: runProfile,
    ...resolveRunTargets(state, targetIds),
    drivingBridgeIds: [],
    timeline,
  };
}

export function createIntentRequest(state: EngineState, profile: SunriseProfile, now: number): RunRequest {
  return createImmediateRequest(state, { trigger: 'intent', profile, now });
}

export function createTestRequest(
  state: EngineState,
  profile: SunriseProfile,
  now: number,
  targetIds?: string[],
): RunRequest {
  const testProfile = { ...profile, autoOff: false };
  const request = createImmediateRequest(state, { trigger: 'test', profile: testProfile, now }, targetIds);
  const endsAt = Math.max(request.timeline.sunriseEnd, now + MIN_TEST_LENGTH_MS);
  return { ...request, alarmAt: null, timeline: { ...request.timeline, alarmAt: endsAt } };
}
