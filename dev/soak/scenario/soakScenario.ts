import type { LightType } from '@/domain/light';
import type { SunriseProfile } from '@/domain/profile';
import type { IoCall } from '@dev/fake-phone/appProcess';
import type { ServiceName } from '@dev/fake-phone/networkHost';
import type { ServiceFault } from '@dev/fake-services/fakeService';
import type { Scenario, ScenarioEvent } from '@dev/simulator/scenario';

import type { Period } from '../time';

export type SoakLight = Scenario['lights'][number] & { type: LightType; isIkea: boolean };

export interface ClockAppAlarm {
  /** Setting an alarm with the same id moves it. */
  alarmId: string;
  alarmAt: number;
  /** The length of each snooze that follows, in order. */
  snoozesMin: number[];
}

export interface ProcessKill {
  callKind: IoCall['kind'];
  /** How many calls of `callKind` complete first. */
  skipCount: number;
  phase: 'before' | 'after';
}

type SoakAction =
  | ({ type: 'setAlarm'; sendsBroadcast: boolean } & ClockAppAlarm)
  | { type: 'removeAlarm'; alarmId: string; sendsBroadcast: boolean }
  /** A calendar reminder, which masks every later alarm. */
  | { type: 'setReminder'; triggerAt: number }
  | { type: 'shiftClock'; shiftMs: number }
  | ({ type: 'killAtIoCall' } & ProcessKill)
  | { type: 'saveProfile'; profile: SunriseProfile }
  | { type: 'setFollowEnabled'; enabled: boolean }
  | { type: 'setScheduleEnabled'; scheduleId: string; enabled: boolean }
  | { type: 'undoSkip' };

export type SoakEvent = ScenarioEvent | (SoakAction & { timestamp: number });

export const SCHEDULE_EDIT_TYPES: SoakEvent['type'][] = [
  'saveSchedule',
  'deleteSchedule',
  'setScheduleEnabled',
];

export type FaultDetail =
  | { type: 'service'; service: ServiceName; fault: Exclude<ServiceFault, 'none'> }
  | { type: 'offline' }
  | { type: 'slowNetwork'; latencyMs: number }
  /** Every `interval`th request takes effect, but its response is lost. */
  | { type: 'lostResponses'; interval: number }
  | { type: 'lightUnreachable'; lightId: string }
  /** The clock app publishes its alarm again `republishDelayMs` after the boot. */
  | { type: 'poweredOff'; republishDelayMs: number }
  | { type: 'lateWakeUps'; delayMs: number }
  /** Every `interval`th database write fails. */
  | { type: 'failingWrites'; interval: number };

export type Fault = FaultDetail & Period;

/** Timestamps and periods are in true time. `alarmAt` and `triggerAt` are on the phone's clock. */
export interface SoakScenario extends Omit<Scenario, 'lights' | 'events'> {
  lights: SoakLight[];
  /** The round-trip time outside `slowNetwork` faults. */
  latencyMs: number;
  /** How far the clock app's published time is from a whole minute. */
  publicationErrorMs: number;
  /** The number of another app's schedules on the bridge. */
  foreignScheduleCount: number;
  events: SoakEvent[];
  /** Two faults of the same service, light or part of the phone never overlap. */
  faults: Fault[];
}
