import { Mutex } from 'async-mutex';

import { BROADCAST_ACTIONS } from '@/domain/intents';
import { formatTimeOfDay, getLocalTime } from '@/domain/localTime';
import { sendIftttEvent } from '@/services/ifttt/iftttClient';

import type { EngineContext } from './engineContext';
import type { AutomationEvent } from './engineState';
import { IFTTT_SECRET_KEY } from './secrets';

/** Sends the start and end of each run as a broadcast and, in order, to IFTTT. */
export class AutomationPublisher {
  private readonly iftttQueue = new Mutex();
  private iftttEventCount = 0;

  constructor(private readonly context: EngineContext) {}

  publishEvent(event: AutomationEvent): void {
    const { dependencies, logger, store, tasks } = this.context;
    const { type, trigger, state, reason } = event;
    logger.logMessage('info', `Run ${type}: trigger=${trigger} state=${state} reason=${reason}`);
    dependencies.broadcaster.sendBroadcast(BROADCAST_ACTIONS[type], { trigger, state });

    const { enabled, startEvent, endEvent } = store.state.ifttt;
    if (!enabled) return;
    this.iftttEventCount += 1;
    tasks.startTask(`ifttt:${this.iftttEventCount}`, () =>
      this.iftttQueue.runExclusive(() => this.sendToIfttt(type === 'started' ? startEvent : endEvent, event)),
    );
  }

  private async sendToIfttt(eventName: string, { trigger, state, alarmAt }: AutomationEvent): Promise<void> {
    const { dependencies, logger, secrets } = this.context;
    const wakeTime =
      alarmAt === null
        ? ''
        : formatTimeOfDay(getLocalTime(alarmAt, dependencies.clock.getUtcOffsetMs).minuteOfDay);
    try {
      const key = await secrets.getSecret(IFTTT_SECRET_KEY);
      if (!key) throw new Error('No key is stored');
      await sendIftttEvent(dependencies, key, eventName, [trigger, state, wakeTime]);
    } catch (error) {
      logger.logError(`Sending the IFTTT event ${eventName}`, error);
    }
  }
}
