import { DAY_MS } from '@/domain/localTime';
import type { RunIdentity, RunTrigger } from '@/domain/runLog';
import { getRunName, joinDetails } from '@/hooks/textFormat';

import type { HomeInput, RowContent } from './homeModel';

const TRIGGER_ICONS: Record<RunTrigger, Pick<RowContent, 'icon' | 'iconColor'>> = {
  alarm: { icon: 'alarm-outline' },
  schedule: { icon: 'calendar-outline', iconColor: 'twilight' },
  intent: { icon: 'flash-outline' },
  test: { icon: 'play-circle-outline' },
};

/** Returns the icon, title and action of a run's trigger. The title names the day of a wake time a day or more away. */
export function createTriggerRow(
  key: string,
  run: RunIdentity,
  { phoneAlarm, now, timeFormat }: HomeInput,
): RowContent {
  const { trigger, scheduleId, alarmAt } = run;
  const row = { key, ...TRIGGER_ICONS[trigger], title: getRunName(run) };
  if (alarmAt === null || trigger === 'intent') return row;
  const dayPrefix = alarmAt - now >= DAY_MS ? `${timeFormat.formatDay(alarmAt, now)} ` : '';
  return {
    ...row,
    title: joinDetails(row.title, dayPrefix + timeFormat.formatTime(alarmAt)),
    action: scheduleId
      ? { type: 'editSchedule', scheduleId }
      : {
          type: 'openClockApp',
          packageName: 'sourcePackage' in phoneAlarm ? phoneAlarm.sourcePackage : null,
        },
  };
}

export function getSourceLabel(
  { trigger }: RunIdentity,
  { phoneAlarm, getAppLabel }: HomeInput,
): string | null {
  return trigger === 'alarm' && 'sourcePackage' in phoneAlarm ? getAppLabel(phoneAlarm.sourcePackage) : null;
}
