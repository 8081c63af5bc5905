import { dequal } from 'dequal';

import type { PublishedAlarm } from '@/domain/alarmSource';
import type { FakePhone } from '@dev/fake-phone/fakePhone';
import { CLOCK_PACKAGE } from '@dev/fake-phone/phoneSettings';
import type { CancelEvent } from '@dev/fake-phone/virtualClock';

import type { ClockAppAlarm, SoakScenario } from '../scenario/soakScenario';
import { MINUTE_MS } from '../time';
import type { AlarmRing } from './soakRecord';

const CALENDAR_PACKAGE = 'com.android.providers.calendar';

interface PendingAlarm extends ClockAppAlarm {
  /** Precedes `alarmAt` while the alarm is published early. */
  publishedAt: number;
  isSnoozed: boolean;
}

/** The user's clock app and calendar. Android publishes the earliest of their alarms. */
export class ClockApp {
  readonly rings: AlarmRing[] = [];
  readonly publishedTimes: number[] = [];
  private alarms: PendingAlarm[] = [];
  private reminderTimes: number[] = [];
  /** `alarm` is undefined for an empty value. The whole field is null while a reminder is published. */
  private publication: { alarm?: PendingAlarm; isFirst: boolean; readCount: number } | null = null;
  private announcedAlarm: PendingAlarm | undefined;
  private cancelTimer: CancelEvent | null = null;

  constructor(
    private readonly phone: FakePhone,
    private readonly scenario: SoakScenario,
  ) {}

  setAlarm(alarm: ClockAppAlarm, sendsBroadcast: boolean): void {
    const firstTime = this.getFirstPublishedTime(alarm);
    const publishedAt = firstTime > this.phone.wallClock.getCurrentTime() ? firstTime : alarm.alarmAt;
    this.alarms = this.alarms.filter(({ alarmId }) => alarmId !== alarm.alarmId);
    this.alarms.push({ ...alarm, publishedAt, isSnoozed: false });
    this.publishEarliestAlarm(sendsBroadcast);
  }

  removeAlarm(alarmId: string, sendsBroadcast: boolean): void {
    this.alarms = this.alarms.filter((alarm) => alarm.alarmId !== alarmId);
    this.publishEarliestAlarm(sendsBroadcast);
  }

  setReminder(triggerAt: number): void {
    this.reminderTimes.push(triggerAt);
    this.publishEarliestAlarm(true);
  }

  /** After a boot, Android has no next alarm until the clock app has started. */
  republishAfter(delayMs: number): void {
    const { clock } = this.phone;
    this.publishValue(null, undefined, false);
    clock.scheduleEvent(clock.getCurrentTime() + delayMs, () => this.publishEarliestAlarm(true));
  }

  private getFirstPublishedTime({ alarmAt }: ClockAppAlarm): number {
    return alarmAt - this.scenario.follow.alarmCorrectionMin * MINUTE_MS;
  }

  private publishEarliestAlarm(sendsBroadcast: boolean): void {
    const [alarm] = this.alarms.sort((first, second) => first.publishedAt - second.publishedAt);
    const dueAt = Math.min(...this.reminderTimes, alarm?.publishedAt ?? Infinity);
    this.cancelTimer?.();
    if (dueAt === Infinity) return this.publishValue(null, undefined, sendsBroadcast);

    this.cancelTimer = this.phone.wallClock.scheduleEvent(dueAt, () => this.fireDueAlarms());
    const value =
      dueAt === alarm?.publishedAt
        ? { triggerAt: dueAt + this.scenario.publicationErrorMs, sourcePackage: CLOCK_PACKAGE }
        : { triggerAt: dueAt, sourcePackage: CALENDAR_PACKAGE };
    this.publishValue(value, alarm, sendsBroadcast);
  }

  private publishValue(
    value: PublishedAlarm | null,
    alarm: PendingAlarm | undefined,
    sendsBroadcast: boolean,
  ): void {
    const { nextAlarm, isPoweredOn } = this.phone;
    this.recordAnnouncement(false);
    const hasChanged = !dequal(value, nextAlarm.getNextAlarm());
    this.publication = null;
    if (value?.sourcePackage !== CALENDAR_PACKAGE) {
      if (alarm) this.publishedTimes.push(alarm.publishedAt);
      if (alarm !== this.announcedAlarm) this.announcedAlarm = undefined;
      const isFirst = alarm !== undefined && alarm.publishedAt === this.getFirstPublishedTime(alarm);
      this.publication = { alarm, isFirst, readCount: nextAlarm.readCount };
    }
    if (!hasChanged) return;
    nextAlarm.publishAlarm(value, { sendsBroadcast });
    this.recordAnnouncement(sendsBroadcast && isPoweredOn);
  }

  private recordAnnouncement(wasBroadcast: boolean): void {
    const { publication } = this;
    if (publication?.isFirst && (wasBroadcast || this.phone.nextAlarm.readCount > publication.readCount)) {
      this.announcedAlarm = publication.alarm;
    }
  }

  private fireDueAlarms(): void {
    const now = this.phone.wallClock.getCurrentTime();
    this.recordAnnouncement(false);
    this.reminderTimes = this.reminderTimes.filter((triggerAt) => triggerAt > now);
    for (const alarm of this.alarms) if (alarm.publishedAt <= now) alarm.publishedAt = alarm.alarmAt;
    this.alarms = this.alarms.flatMap((alarm) => (alarm.alarmAt <= now ? this.ringAlarm(alarm, now) : alarm));
    this.publishEarliestAlarm(true);
  }

  /** Returns the snooze, if there is one. An alarm is lost if the phone is off or the clock jumps past it. */
  private ringAlarm(alarm: PendingAlarm, now: number): PendingAlarm[] {
    const { clock, isPoweredOn } = this.phone;
    if (!isPoweredOn || now > alarm.alarmAt) return [];
    if (!alarm.isSnoozed) {
      this.rings.push({
        timestamp: clock.getCurrentTime(),
        alarmAt: now,
        wasAnnounced: alarm === this.announcedAlarm,
      });
    }
    const [snoozeMin, ...snoozesMin] = alarm.snoozesMin;
    if (snoozeMin === undefined) return [];
    const alarmAt = now + snoozeMin * MINUTE_MS;
    return [{ ...alarm, alarmAt, publishedAt: alarmAt, snoozesMin, isSnoozed: true }];
  }
}
