import { INTENT_ACTIONS } from '@/domain/intents';

import { createProfile, createSchedule } from './createSettings';
import { pickEventTime, type EventContext } from './eventContext';
import type { Random } from './random';
import type { SoakEvent } from './soakScenario';

type CreateEvent = (random: Random, context: EventContext, timestamp: number) => SoakEvent;

const createLightEvent: CreateEvent = (random, { lights }, timestamp) => {
  const on = random.pickBoolean(0.4);
  const brightness = on && random.pickBoolean(0.7) ? random.pickIntegerNearBounds(1, 100) : null;
  return { timestamp, type: 'setLight', lightId: random.pickItem(lights).id, on, brightness };
};

const createButtonEvent: CreateEvent = (random, { profiles }, timestamp) =>
  random.pickItem<SoakEvent>([
    { timestamp, type: 'startTestRun' },
    { timestamp, type: 'testProfile', profileId: random.pickItem(profiles).id },
    { timestamp, type: 'stopRun' },
    { timestamp, type: 'skipNextRun' },
    { timestamp, type: 'undoSkip' },
  ]);

const createIntentEvent: CreateEvent = (random, _context, timestamp) => {
  const { start, cancel, skip } = INTENT_ACTIONS;
  const durationMin = random.pickItem([undefined, 0, 0.5, 1, '5', 12, 90, 91, 'soon']);
  const action = random.pickItem([start, start, start, cancel, skip]);
  return { timestamp, type: 'sendIntent', action, extras: { durationMin } };
};

const createSettingsEvent: CreateEvent = (random, { profiles }, timestamp) =>
  random.pickBoolean(0.6)
    ? { timestamp, type: 'saveProfile', profile: createProfile(random, random.pickItem(profiles).id) }
    : { timestamp, type: 'setFollowEnabled', enabled: random.pickBoolean(0.5) };

const createScheduleEvent: CreateEvent = (random, context, timestamp) => {
  const scheduleId = `schedule${random.pickInteger(0, context.schedules.length)}`;
  const schedule = createSchedule(random, context, scheduleId);
  const original = context.schedules.find(({ id }) => id === scheduleId) ?? schedule;
  const field = random.pickItem(['time', 'weekdays', 'profileId', 'targetIds', 'exportToBridge']);
  const editedSchedule = { ...original, name: schedule.name, [field]: schedule[field] };
  return random.pickItem<SoakEvent>([
    { timestamp, type: 'saveSchedule', schedule },
    { timestamp, type: 'saveSchedule', schedule: editedSchedule },
    { timestamp, type: 'saveSchedule', schedule: editedSchedule },
    { timestamp, type: 'setScheduleEnabled', scheduleId, enabled: random.pickBoolean(0.5) },
    { timestamp, type: 'deleteSchedule', scheduleId },
  ]);
};

export function createUserEvents(random: Random, context: EventContext): SoakEvent[] {
  const createEvents = (probability: number, maxCount: number, createEvent: CreateEvent): SoakEvent[] =>
    random.createItems(probability, maxCount, () =>
      createEvent(random, context, pickEventTime(random, context)),
    );
  return [
    ...createEvents(0.55, 5, createLightEvent),
    ...createEvents(0.3, 3, createButtonEvent),
    ...createEvents(0.15, 3, createIntentEvent),
    ...createEvents(0.15, 3, createSettingsEvent),
    ...createEvents(0.3, 4, createScheduleEvent),
  ];
}
