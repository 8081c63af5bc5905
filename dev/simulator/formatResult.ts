import type { LightChange } from '@dev/fake-services/fakeLight';

import type { ScenarioResult } from './replayScenario';
import type { Scenario, ScenarioEvent } from './scenario';

interface TimelineRow {
  timestamp: number;
  text: string;
}

/** Returns one line of JSON, with instants in ISO 8601. */
export function formatJson(value: object): string {
  return JSON.stringify(value, (key, field: unknown) =>
    (key === 'timestamp' || key === 'alarmAt') && typeof field === 'number'
      ? new Date(field).toISOString()
      : field,
  );
}

/** Returns one line per record, with times in the scenario's initial time zone, followed by the totals. */
export function formatTimeline(scenario: Scenario, result: ScenarioResult): string {
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: scenario.timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  const runLines = result.runs.map(({ trigger, alarmAt, state, reason }) => {
    const wakeTime = alarmAt === null ? '' : ` for ${timeFormat.format(alarmAt)}`;
    return `Run (${trigger})${wakeTime}: ${state}${reason ? ` (${reason})` : ''}`;
  });
  return [
    `${scenario.description} (${scenario.timeZone})`,
    '',
    ...listRows(scenario, result).map(({ timestamp, text }) => `${timeFormat.format(timestamp)}  ${text}`),
    '',
    ...runLines,
    `Requests: ${result.requests.length}`,
    `Wake lock: ${result.wakeLockSec} s`,
    `Bridge schedules: ${result.bridgeScheduleCount}`,
    '',
  ].join('\n');
}

function listRows({ events }: Scenario, result: ScenarioResult): TimelineRow[] {
  return [
    ...createRows('event', events, describeEvent),
    ...createRows('exact alarm', result.firedAlarms, ({ kind }) => kind),
    ...createRows('light', result.lightChanges, describeLightChange),
    ...createRows('broadcast', result.broadcasts, ({ action }) => action),
    ...createRows('webhook', result.webhooks, ({ event }) => event),
    ...createRows('notification', result.notifications, ({ kind, text }) => `${kind}: ${text}`),
  ].sort((first, second) => first.timestamp - second.timestamp);
}

export function createRows<Entry extends { timestamp: number }>(
  category: string,
  entries: Entry[],
  describeEntry: (entry: Entry) => string,
): TimelineRow[] {
  return entries.map((entry) => ({
    timestamp: entry.timestamp,
    text: `${category.padEnd(14)}${describeEntry(entry)}`,
  }));
}

function describeEvent({ timestamp, type, ...fields }: ScenarioEvent): string {
  return Object.keys(fields).length > 0 ? `${type} ${formatJson(fields)}` : type;
}

export function describeLightChange({
  lightId,
  origin,
  on,
  brightness,
  color,
  transitionSec,
}: LightChange): string {
  const colorText = typeof color === 'number' ? `${color} K` : color;
  const state = on ? `${brightness.toFixed(1)} %, ${colorText} in ${transitionSec} s` : 'off';
  return `${lightId}: ${state} (${origin})`;
}
