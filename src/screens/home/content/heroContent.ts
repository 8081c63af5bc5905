import { getCurveState } from '@/domain/curve';
import { MINUTE_MS } from '@/domain/localTime';
import type { OpenRun } from '@/domain/openRun';
import { findNextRun } from '@/domain/plannedRun';
import { getHoldEnd, getRunEnd, getRunPhase } from '@/domain/timeline';
import { formatPercent } from '@/hooks/textFormat';
import { formatDuration } from '@/hooks/timeFormat';

import type { HomeInput } from './homeModel';
import { findPrimaryRun, isRunDisconnected } from './serviceState';

const NOON_MINUTE = 12 * 60;

export type HeroContent =
  | { type: 'time' | 'brightness'; caption: string; value: string; detail: string }
  | { type: 'message'; title: string; detail: string };

/** Shows no seconds, because they would not count down. */
function formatTimeUntil(timestamp: number, now: number): string {
  return `in ${formatDuration(Math.max(timestamp - now, MINUTE_MS))}`;
}

function createMessage(title: string, detail: string): HeroContent {
  return { type: 'message', title, detail };
}

function createCountdown(caption: string, timestamp: number, { now, timeFormat }: HomeInput): HeroContent {
  return {
    type: 'time',
    caption,
    value: timeFormat.formatTime(timestamp),
    detail: formatTimeUntil(timestamp, now),
  };
}

function describeNextChange({ trigger, profile, timeline }: OpenRun, { now, settings }: HomeInput): string {
  const runEnd = getRunEnd(timeline);
  if (now >= runEnd) return 'Finishing…';
  if (trigger === 'test') return `${formatDuration(runEnd - now)} left`;
  if (settings.iftttOnlyMode) return `Ends ${formatTimeUntil(runEnd, now)}`;
  if (now < timeline.sunriseEnd && timeline.sunriseEnd <= runEnd) {
    return `${profile.endBri > profile.startBri ? 'Full light' : 'Ends'} ${formatTimeUntil(timeline.sunriseEnd, now)}`;
  }
  return `${timeline.autoOffAt === null ? 'Wake up' : 'Lights off'} ${formatTimeUntil(runEnd, now)}`;
}

function getDisconnectedHero({ reason, timeline }: OpenRun, { now, timeFormat }: HomeInput): HeroContent {
  if (reason === 'unauthorized')
    return createMessage('Access refused', 'Connect your lights again before the next sunrise.');
  const retryEnd = getHoldEnd(timeline);
  return createMessage(
    'Lights unreachable',
    now < retryEnd
      ? `Still trying, until ${timeFormat.formatTime(retryEnd)}.`
      : "This sunrise couldn't finish.",
  );
}

function getOpenRunHero(run: OpenRun, input: HomeInput): HeroContent {
  const { now, minuteOfDay } = input;
  const { profile, timeline } = run;
  if (isRunDisconnected(run)) return getDisconnectedHero(run, input);
  if (getRunPhase(timeline, now) === 'twilight')
    return createCountdown('Sunrise starts at', timeline.sunriseStart, input);
  const greeting = minuteOfDay < NOON_MINUTE ? 'Good morning' : 'Time to rise';
  return {
    type: 'brightness',
    caption: run.trigger === 'test' ? 'Test sunrise' : greeting,
    value: formatPercent(getCurveState(profile, timeline, now).brightness),
    detail: describeNextChange(run, input),
  };
}

function getIdleHero({
  phoneAlarm,
  follow,
  upcomingRuns,
  now,
  timeFormat,
  getAppLabel,
}: HomeInput): HeroContent {
  const skippedRun = upcomingRuns.find((run) => run.skipped);
  if (skippedRun) {
    return createMessage(
      'Sunrise skipped',
      `Your lights stay off ${timeFormat.formatDayPhrase(skippedRun.alarmAt, now)}.`,
    );
  }
  if (!follow.enabled)
    return createMessage(
      'No sunrise planned',
      'Follow your phone alarm again, or add a schedule of your own.',
    );
  switch (phoneAlarm.type) {
    case 'none':
      return createMessage('No alarm found', 'Set one in your clock app and the sunrise will follow it.');
    case 'hidden': {
      const { sourcePackage, triggerAt } = phoneAlarm.maskedBy;
      const time = `${timeFormat.formatTime(triggerAt)} ${timeFormat.formatDayPhrase(triggerAt, now)}`;
      return createMessage(
        'Alarm hidden',
        `${getAppLabel(sourcePackage) ?? 'Another app'} hides any later alarm until ${time}.`,
      );
    }
    case 'outsideActiveHours':
      return createMessage(
        'Alarm outside active hours',
        `Only alarms from ${timeFormat.formatTimeOfDay(follow.activeStart)} to ${timeFormat.formatTimeOfDay(follow.activeEnd)} get a sunrise.`,
      );
    case 'followUp':
      return createMessage('Alarm snoozed', 'A snooze or backup alarm starts no second sunrise.');
    default:
      return createMessage(
        'No sunrise planned',
        "This alarm's sunrise is over. Your next alarm gets a new one.",
      );
  }
}

/** Returns the answer to "will the light come on, and when?". */
export function getHeroContent(input: HomeInput): HeroContent {
  const openRun = findPrimaryRun(input);
  if (openRun) return getOpenRunHero(openRun, input);
  const sunriseStart = findNextRun(input.upcomingRuns)?.timeline.sunriseStart;
  if (sunriseStart === undefined) return getIdleHero(input);
  return createCountdown(
    `Sunrise starts ${input.timeFormat.formatDayPhrase(sunriseStart, input.now)} at`,
    sunriseStart,
    input,
  );
}
