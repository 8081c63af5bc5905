import { MAX_NAME_LENGTH } from '@/domain/name';
import type { SunriseProfile } from '@/domain/profile';
import type { EngineStatus } from '@/engine/engine';

import { formatCount, joinDetails } from './textFormat';

export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}

export function formatProfileDuration({ durationMin }: SunriseProfile): string {
  return durationMin === 0 ? 'No fade' : formatMinutes(durationMin);
}

/** Returns `30 min · Auto-off · Twilight`. */
export function formatProfileSummary(profile: SunriseProfile): string {
  return joinDetails(
    formatProfileDuration(profile),
    profile.autoOff && 'Auto-off',
    profile.twilightOn && 'Twilight',
  );
}

/** Returns `your alarm and 2 schedules`, or an empty string if nothing uses the profile. */
export function formatProfileUsers(profileId: string, { follow, schedules }: EngineStatus): string {
  const scheduleCount = schedules.filter((schedule) => schedule.profileId === profileId).length;
  return [
    follow.profileId === profileId && 'your alarm',
    scheduleCount > 0 && formatCount(scheduleCount, 'schedule'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns `baseName`, with a number appended if a profile has that name. The result fits `MAX_NAME_LENGTH`. */
export function getUnusedProfileName(baseName: string, profiles: readonly SunriseProfile[]): string {
  const usedNames = new Set(profiles.map((profile) => profile.name));
  let name = baseName;
  for (let index = 2; usedNames.has(name); index += 1) {
    const suffix = ` ${index}`;
    name = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
