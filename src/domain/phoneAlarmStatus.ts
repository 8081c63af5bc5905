import type { PublishedAlarm } from './alarmSource';

export type PhoneAlarmStatus =
  | { type: 'none' }
  /** An ignored app published the earliest alarm, and no clock alarm is known behind it. */
  | { type: 'hidden'; maskedBy: PublishedAlarm }
  | {
      /** `followUp` is a snooze or backup alarm, which starts no run. */
      type: 'followed' | 'followOff' | 'outsideActiveHours' | 'followUp';
      alarmAt: number;
      sourcePackage: string | null;
      /** Set while an ignored app's alarm hides this one, so that its removal cannot be seen. */
      maskedBy: PublishedAlarm | null;
    };
