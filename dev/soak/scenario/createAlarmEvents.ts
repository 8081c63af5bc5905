import { DAY_MS, MINUTE_MS } from '../time';
import { pickNearbyWakeTime } from './createSettings';
import { pickEventTime, type EventContext } from './eventContext';
import type { Random } from './random';
import type { SoakEvent } from './soakScenario';

const BROADCAST_PROBABILITY = 0.88;

/** An alarm that would already have passed is set to the next whole minute instead. */
function createAlarmEvent(random: Random, timestamp: number, alarmId: string, alarmAt: number): SoakEvent {
  return {
    timestamp,
    type: 'setAlarm',
    alarmId,
    alarmAt: Math.max(alarmAt, (Math.floor(timestamp / MINUTE_MS) + 1) * MINUTE_MS),
    snoozesMin: random.createItems(0.3, 3, () => random.pickItem([1, 5, 9, 10, 30])),
    sendsBroadcast: random.pickBoolean(BROADCAST_PROBABILITY),
  };
}

export function createAlarmEvents(random: Random, context: EventContext): SoakEvent[] {
  const { startAt, wakeAt, schedules } = context;
  if (schedules.length > 0 && random.pickBoolean(0.3)) return [];
  const pickTime = (): number => pickEventTime(random, context);
  const pickSetupTime = (): number => (random.pickBoolean(0.85) ? startAt : pickTime());
  const pickAlarmAt = (): number => pickNearbyWakeTime(random, wakeAt);

  return [
    createAlarmEvent(random, pickSetupTime(), 'main', wakeAt),
    ...random.createItems(0.25, 2, () => createAlarmEvent(random, pickTime(), 'main', pickAlarmAt())),
    ...random.createItems(0.2, 1, () => createAlarmEvent(random, pickSetupTime(), 'backup', pickAlarmAt())),
    ...random.createItems(0.4, 1, () => createAlarmEvent(random, startAt, 'nextDay', wakeAt + DAY_MS)),
    ...random.createItems<SoakEvent>(0.12, 1, () => ({
      timestamp: pickTime(),
      type: 'removeAlarm',
      alarmId: 'main',
      sendsBroadcast: random.pickBoolean(BROADCAST_PROBABILITY),
    })),
    ...random.createItems<SoakEvent>(0.2, 2, () => {
      const times = [random.pickBoolean(0.4) ? startAt : pickTime(), pickTime()];
      return { timestamp: Math.min(...times), type: 'setReminder', triggerAt: Math.max(...times) };
    }),
  ];
}
