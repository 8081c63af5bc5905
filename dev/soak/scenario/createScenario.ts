import type { SunriseProfile } from '@/domain/profile';
import { getNextOccurrence } from '@dev/fake-services/hue/weeklyTime';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { createAlarmEvents } from './createAlarmEvents';
import { createFaults, createSystemEvents } from './createFaults';
import { createHome } from './createHome';
import { createFollow, createProfile, createSchedule } from './createSettings';
import { createUserEvents } from './createUserEvents';
import type { EventContext } from './eventContext';
import { Random } from './random';
import type { SoakScenario } from './soakScenario';
import { pickWakeTime, TIME_ZONES } from './wakeTime';

/** The initial schedules are saved and exported before the first event. */
const SETUP_DURATION_MS = MINUTE_MS;
/** Exceeds the longest fault plus the longest wake-up delay, so that the app can recover before the end. */
const RECOVERY_DURATION_MS = 5 * HOUR_MS;

function listRunBoundaries(profile: SunriseProfile, alarmAt: number): number[] {
  const sunriseStart = alarmAt - profile.offsetMin * MINUTE_MS;
  return [
    sunriseStart - (profile.twilightOn ? profile.twilightMin : 0) * MINUTE_MS,
    sunriseStart,
    sunriseStart + profile.durationMin * MINUTE_MS,
    alarmAt,
    alarmAt + (profile.autoOff ? profile.autoOffMin : 0) * MINUTE_MS,
  ];
}

function createEventContext(random: Random): EventContext {
  const timeZone = random.pickItem(TIME_ZONES);
  const wakeAt = pickWakeTime(random, timeZone);
  const profiles = random.createItems(1, 3, (index) => createProfile(random, `profile${index}`));
  const settings = { timeZone, wakeAt, profiles, ...createHome(random) };
  const follow = createFollow(random, settings);
  const schedules = random.createItems(0.6, 3, (index) =>
    createSchedule(random, settings, `schedule${index}`),
  );

  const runs = [
    { profileId: follow.profileId, alarmAt: wakeAt },
    ...schedules.map(({ profileId, time }) => ({
      profileId,
      alarmAt: getNextOccurrence(`W127/T${time}:00`, timeZone, wakeAt - DAY_MS / 2),
    })),
  ];
  const runBoundaries = runs.flatMap(({ profileId, alarmAt }) =>
    profiles.filter(({ id }) => id === profileId).map((profile) => listRunBoundaries(profile, alarmAt)),
  );
  return {
    ...settings,
    follow,
    schedules,
    startAt: wakeAt - random.pickItem([20, 150, 480, 660]) * MINUTE_MS,
    endAt: wakeAt + 5 * HOUR_MS,
    runBoundaries,
    burstAt: random.pickItem(runBoundaries.flat()),
  };
}

/** The same `seed` always gives the same scenario. Some continue through a second morning without new faults. */
export function createScenario(seed: number): SoakScenario {
  const random = new Random(seed);
  const context = createEventContext(random);
  const { wakeAt, runBoundaries, burstAt, ...settings } = context;
  const events = [
    ...createSystemEvents(random, context),
    ...createAlarmEvents(random, context),
    ...createUserEvents(random, context),
  ];
  return {
    ...settings,
    description: `Seed ${seed}`,
    startAt: context.startAt - SETUP_DURATION_MS,
    endAt: context.endAt + (random.pickBoolean(0.2) ? DAY_MS : RECOVERY_DURATION_MS),
    ifttt: random.pickBoolean(0.3) ? { enabled: true, startEvent: 'started', endEvent: 'ended' } : null,
    iftttOnlyMode: random.pickBoolean(0.02),
    latencyMs: random.pickItem([0, 0, 40, 200]),
    publicationErrorMs: random.pickItem([0, 0, 0, 1000, -10_000]),
    foreignScheduleCount: random.pickItem([0, 0, 0, 2, 2, 85]),
    events: events.sort((first, second) => first.timestamp - second.timestamp),
    faults: createFaults(random, context),
  };
}
