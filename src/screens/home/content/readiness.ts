import type { LightTarget } from '@/domain/light';
import { findNextRun } from '@/domain/plannedRun';
import { expandTargets, findTargets, getFollowTargetIds } from '@/domain/targetExpansion';
import { formatCount, joinDetails } from '@/hooks/textFormat';

import type { HomeInput } from './homeModel';

function getFollowLights({ follow, targets }: HomeInput): LightTarget[] {
  return expandTargets(getFollowTargetIds(follow, targets), targets);
}

export function needsLightSelection(input: HomeInput): boolean {
  return !input.settings.iftttOnlyMode && getFollowLights(input).length === 0;
}

/** Returns the lights of the next run, or those that an alarm would use if no run is planned. */
export function getNextLights(input: HomeInput): LightTarget[] {
  const lightIds = findNextRun(input.upcomingRuns)?.lights.map((light) => light.id);
  return lightIds ? findTargets(lightIds, input.targets) : getFollowLights(input);
}

export function isConnectionUsable(
  { parentId, source }: LightTarget,
  { connections, isOnline }: HomeInput,
): boolean {
  return (
    (isOnline || source === 'hue') && connections.some(({ id, status }) => id === parentId && status === 'ok')
  );
}

/** Returns the confirmation that every light of the next run answered, or null. Banners report the faults. */
export function getReadinessText(input: HomeInput): string | null {
  const { openRuns, upcomingRuns, lightsCheckedAt, now, timeFormat } = input;
  if (lightsCheckedAt === null || openRuns.length > 0 || !findNextRun(upcomingRuns)) return null;
  const lights = getNextLights(input);
  if (lights.length === 0 || !lights.every((light) => light.reachable && isConnectionUsable(light, input)))
    return null;
  const day = timeFormat.formatDayPhrase(lightsCheckedAt, now);
  return joinDetails(
    `${formatCount(lights.length, 'light')} ready`,
    `checked ${day === 'today' ? timeFormat.formatTime(lightsCheckedAt) : day}`,
  );
}
