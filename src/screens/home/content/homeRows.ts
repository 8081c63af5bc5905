import { findNextRun } from '@/domain/plannedRun';
import type { RunIdentity } from '@/domain/runLog';
import { joinDetails } from '@/hooks/textFormat';

import type { HomeInput, RowContent } from './homeModel';
import { getOpenRunRows } from './openRunRows';
import { createTriggerRow } from './triggerRow';
import { getUpcomingRunRows } from './upcomingRunRows';

const NO_RUN_CAUSES = {
  followed: 'Sunrise ended or cancelled',
  followOff: 'Not followed',
  followUp: 'Snooze or backup alarm',
  outsideActiveHours: 'No sunrise',
};

const FOLLOW_OFF_ROW: RowContent = {
  key: 'followOff',
  icon: 'link-outline',
  title: 'Follow your phone alarm',
  subtitle: 'Switched off in Schedules',
  action: { type: 'openTab', tab: 'Schedules' },
};

const ADD_SCHEDULE_ROW: RowContent = {
  key: 'addSchedule',
  icon: 'calendar-outline',
  iconColor: 'twilight',
  title: 'Add a schedule',
  subtitle: 'A sunrise without an alarm',
  action: { type: 'editSchedule' },
};

const IFTTT_ONLY_ROW: RowContent = {
  key: 'iftttOnly',
  icon: 'flash-outline',
  title: 'IFTTT / Tasker only mode',
  subtitle: 'Sends events, controls no lights',
  action: { type: 'openScreen', screen: 'DebugMenu' },
};

/** While a sunrise fills the hero, the rows state why the phone alarm has none. */
function hasSunrise({ openRuns, upcomingRuns }: HomeInput): boolean {
  return openRuns.length > 0 || findNextRun(upcomingRuns) !== undefined;
}

/** Returns null if the row of a run shows the phone alarm already. */
function getPhoneAlarmRow(input: HomeInput): RowContent | null {
  const { phoneAlarm, follow, openRuns, upcomingRuns, getAppLabel } = input;
  if (phoneAlarm.type === 'none' || phoneAlarm.type === 'hidden') {
    if (openRuns.some((run) => run.trigger === 'alarm')) return null;
    const texts =
      hasSunrise(input) || !follow.enabled
        ? { title: 'No alarm found', subtitle: 'Set the next one in your clock app' }
        : { title: 'Open your clock app' };
    return {
      key: 'phoneAlarm',
      icon: 'alarm-outline',
      action: { type: 'openClockApp', packageName: null },
      ...texts,
    };
  }
  const { type, alarmAt, sourcePackage } = phoneAlarm;
  if ([...openRuns, ...upcomingRuns].some((run) => run.trigger === 'alarm' && run.alarmAt === alarmAt))
    return null;
  const alarm: RunIdentity = { trigger: 'alarm', scheduleId: null, scheduleName: null, alarmAt };
  return {
    ...createTriggerRow('phoneAlarm', alarm, input),
    subtitle: joinDetails(getAppLabel(sourcePackage), NO_RUN_CAUSES[type]),
  };
}

/** Returns the row that leads to the setting which keeps the phone alarm from being followed. */
function getFollowSettingRow(input: HomeInput): RowContent | null {
  const { phoneAlarm, follow, timeFormat, getAppLabel } = input;
  if (!follow.enabled) return FOLLOW_OFF_ROW;
  if (phoneAlarm.type === 'outsideActiveHours') {
    return {
      key: 'activeHours',
      icon: 'time-outline',
      title: hasSunrise(input) ? 'Alarm outside active hours' : 'Change active hours',
      subtitle: [follow.activeStart, follow.activeEnd].map(timeFormat.formatTimeOfDay).join(' – '),
      action: { type: 'openTab', tab: 'Schedules' },
    };
  }
  if (phoneAlarm.type === 'none' || !phoneAlarm.maskedBy) return null;
  return {
    key: 'masked',
    icon: 'eye-off-outline',
    iconColor: 'warning',
    title: `${getAppLabel(phoneAlarm.maskedBy.sourcePackage) ?? 'Another app'} has an earlier alarm`,
    subtitle: `Yours is checked again at ${timeFormat.formatTime(phoneAlarm.maskedBy.triggerAt)}`,
    action: { type: 'openScreen', screen: 'AlarmSource' },
  };
}

export function getHomeRows(input: HomeInput): RowContent[] {
  return [
    ...getOpenRunRows(input),
    ...getUpcomingRunRows(input),
    getPhoneAlarmRow(input),
    getFollowSettingRow(input),
    hasSunrise(input) ? null : ADD_SCHEDULE_ROW,
    input.settings.iftttOnlyMode ? IFTTT_ONLY_ROW : null,
  ].filter((row) => row !== null);
}
