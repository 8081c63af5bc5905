import { dequal } from 'dequal';

import type { PublishedAlarm } from '@/domain/alarmSource';
import type { FakePhone } from '@dev/fake-phone/fakePhone';
import { CLOCK_PACKAGE } from '@dev/fake-phone/phoneSettings';
import type { CancelEvent } from '@dev/fake-phone/virtualClock';

import type { ClockAppAlarm, SoakScenario } from '../scenario/soakScenario';
import { MINUTE_MS } from '../time';
import type { AlarmAnnouncement, AlarmRing } from './soakRecord';

const CALENDAR_PACKAGE = 'com.android.providers.calendar';

interface PendingAlarm extends ClockAppAlarm {
  /** Precedes `alarmAt` while the alarm is published early. */
  publishedAt: number;
  isSnoozed: boolean;
}

/** The user's clock app and calendar. Android publishes the earliest of their alarms. */
export class ClockApp {
  readonly rings: AlarmRing[] = [];
  readonly announcements: AlarmAnnouncement[] = [];
  private alarms: PendingAlarm[] = [];
  private reminderTimes: number[] = [];
  private value: PublishedAlarm | null = null;
  private cancelTimer: CancelEvent | null = null;

  constructor(
    private readonly phone: FakePhone,
    private readonly scenario: SoakScenario,
  ) {
    phone.nextAlarm.addReadListener(() => this.recordAnnouncement());
  }

  setAlarm(alarm: ClockAppAlarm, sendsBroadcast: boolean): void {
    const earlyTime = alarm.alarmAt - this.scenario.follow.alarmCorrectionMin * MINUTE_MS;
    const publishedAt = earlyTime > this.phone.wallClock.getCurrentTime() ? earlyTime : alarm.alarmAt;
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
  republishAfterDelay(delayMs: number): void {
    const { clock } = this.phone;
    this.publishValue(null, false);
    clock.scheduleEvent(clock.getCurrentTime() + delayMs, () => this.publishEarliestAlarm(true));
  }

  private publishEarliestAlarm(sendsBroadcast: boolean): void {
    const alarmTime = Math.min(...this.alarms.map(({ publishedAt }) => publishedAt));
    const triggerAt = Math.min(alarmTime, ...this.reminderTimes);
    this.cancelTimer?.();
    if (triggerAt === Infinity) return this.publishValue(null, sendsBroadcast);
    this.cancelTimer = this.phone.wallClock.scheduleEvent(triggerAt, () => this.fireDueAlarms());
    this.publishValue(
      { triggerAt, sourcePackage: triggerAt === alarmTime ? CLOCK_PACKAGE : CALENDAR_PACKAGE },
      sendsBroadcast,
    );
  }

  private publishValue(value: PublishedAlarm | null, sendsBroadcast: boolean): void {
    if (dequal(value, this.value)) return;
    this.value = value;
    const errorMs = value?.sourcePackage === CLOCK_PACKAGE ? this.scenario.publicationErrorMs : 0;
    this.phone.nextAlarm.publishAlarm(value && { ...value, triggerAt: value.triggerAt + errorMs }, {
      sendsBroadcast,
    });
    if (sendsBroadcast && this.phone.isPoweredOn) this.recordAnnouncement();
  }

  private recordAnnouncement(): void {
    if (this.value?.sourcePackage === CALENDAR_PACKAGE) return;
    this.announcements.push({
      timestamp: this.phone.clock.getCurrentTime(),
      publishedAt: this.value?.triggerAt ?? null,
    });
  }

  private fireDueAlarms(): void {
    const now = this.phone.wallClock.getCurrentTime();
    this.reminderTimes = this.reminderTimes.filter((triggerAt) => triggerAt > now);
    for (const alarm of this.alarms) if (alarm.publishedAt <= now) alarm.publishedAt = alarm.alarmAt;
    this.alarms = this.alarms.flatMap((alarm) => (alarm.alarmAt <= now ? this.ringAlarm(alarm, now) : alarm));
    this.publishEarliestAlarm(true);
  }

  /** Returns the snooze, if there is one. An alarm is lost if the phone is off or the clock jumps past it. */
  private ringAlarm(alarm: PendingAlarm, now: number): PendingAlarm[] {
    const { clock, isPoweredOn } = this.phone;
    if (!isPoweredOn || now > alarm.alarmAt) return [];
    if (!alarm.isSnoozed) this.rings.push({ timestamp: clock.getCurrentTime(), alarmAt: now });
    const [snoozeMin, ...snoozesMin] = alarm.snoozesMin;
    if (snoozeMin === undefined) return [];
    const alarmAt = now + snoozeMin * MINUTE_MS;
    return [{ ...alarm, alarmAt, publishedAt: alarmAt, snoozesMin, isSnoozed: true }];
  }
}
