import { createDefaultProfile } from '@/domain/profile';
import type { LightChange } from '@dev/fake-services/fakeLight';
import type { ObservedRun, SoakRecord } from '@dev/soak/replay/soakRecord';
import type { SoakScenario } from '@dev/soak/scenario/soakScenario';

/** Returns `time` on a Tuesday in UTC. */
export function parseTime(time: string) {
  return Date.parse(`2027-01-12T${time}Z`);
}

/** 30 minutes from red at 1 % to white at 100 %, with auto-off after 20 minutes. */
const PROFILE = createDefaultProfile('gentle');

export const SCHEDULE = {
  id: 'work',
  name: 'Work',
  time: '07:00',
  weekdays: [2],
  enabled: true,
  profileId: 'gentle',
  targetIds: ['lamp'],
  exportToBridge: false,
};

const SCENARIO: SoakScenario = {
  description: '',
  timeZone: 'UTC',
  startAt: parseTime('00:00'),
  endAt: parseTime('12:00'),
  lights: [
    {
      id: 'lamp',
      source: 'hue',
      type: 'extendedColor',
      isIkea: false,
      supportsColor: true,
      minKelvin: 2000,
      maxKelvin: 6500,
    },
  ],
  groups: [],
  profiles: [PROFILE],
  follow: {
    enabled: true,
    profileId: 'gentle',
    activeStart: '00:00',
    activeEnd: '00:00',
    targetIds: ['lamp'],
    alarmCorrectionMin: 0,
  },
  schedules: [],
  ifttt: null,
  iftttOnlyMode: false,
  latencyMs: 0,
  publicationErrorMs: 0,
  foreignScheduleCount: 0,
  events: [],
  faults: [],
};

/** By default the change is the app's first command of a sunrise. */
export function createChange(time: string, fields: Partial<LightChange> = {}): LightChange {
  return {
    timestamp: parseTime(time),
    lightId: 'lamp',
    origin: 'app',
    on: true,
    brightness: 1,
    color: 'red',
    transitionSec: 0,
    ...fields,
  };
}

/** By default the run is the completed sunrise for an alarm at 07:00. */
export function createRun(fields: Partial<ObservedRun> = {}): ObservedRun {
  const [startAt, alarmAt, endAt] = [parseTime('06:30'), parseTime('07:00'), parseTime('07:20')];
  return {
    id: 'run',
    trigger: 'alarm',
    scheduleId: null,
    scheduleName: null,
    occurrenceKey: null,
    alarmAt,
    startedAt: startAt,
    closedAt: endAt,
    state: 'done',
    reason: null,
    error: null,
    clashWinner: null,
    profile: PROFILE,
    targetNames: ['lamp'],
    timeline: { runStart: startAt, sunriseStart: startAt, sunriseEnd: alarmAt, alarmAt, autoOffAt: endAt },
    events: [],
    startAt,
    endAt,
    hasStarted: true,
    lightIds: ['lamp'],
    ...fields,
  };
}

/** By default nothing happened in the night. */
export function createRecord(fields: Partial<SoakRecord>, scenario: Partial<SoakScenario> = {}): SoakRecord {
  return {
    scenario: { ...SCENARIO, ...scenario },
    lightChanges: [],
    requests: [],
    broadcasts: [],
    webhooks: [],
    firedAlarms: [],
    runs: [],
    alarmRings: [],
    alarmAnnouncements: [],
    deaths: [],
    failedWriteCount: 0,
    hueCommands: [],
    wakeLockPeriods: [],
    errors: [],
    bridge: { exports: [], schedules: [], groupLabels: [], foreignScheduleCount: 0 },
    ...fields,
  };
}
