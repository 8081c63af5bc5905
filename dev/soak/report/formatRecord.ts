import type { LightChange } from '@dev/fake-services/fakeLight';
import { createRows, describeLightChange } from '@dev/simulator/formatResult';

import type { NamedResult } from '../invariants/checkInvariants';
import { listLightChanges } from '../invariants/recordQueries';
import { listWakeTimes } from '../invariants/wakeTimes';
import type { ObservedRun, SoakRecord } from '../replay/soakRecord';
import { formatLocalTime, MINUTE_MS } from '../time';

type FormatTime = (timestamp: number) => string;

/** Returns the fields on one line, without quotes and with readable instants. */
function formatFields(fields: object, formatTime: FormatTime): string {
  const json = JSON.stringify(fields, (key, value: unknown) =>
    /^timestamp$|(At|Start|End|Since)$/.test(key) && Number.isFinite(value)
      ? formatTime(Number(value))
      : value,
  );
  return json.slice(1, -1).replaceAll('":', '=').replaceAll(',', ' ').replaceAll('"', '');
}

/** Leaves out the middle of each uninterrupted series of steps. */
function listNotableChanges(record: SoakRecord): LightChange[] {
  const isSameSeries = (change: LightChange, other?: LightChange): boolean =>
    other?.origin === 'app' && other.on === change.on;
  const innerSteps = new Set(
    record.scenario.lights.flatMap(({ id }) =>
      listLightChanges(record, id).filter(
        (change, index, changes) =>
          [-2, -1, 0, 1].every((offset) => isSameSeries(change, changes[index + offset])) &&
          change.timestamp - (changes[index - 1]?.timestamp ?? 0) < MINUTE_MS,
      ),
    ),
  );
  return record.lightChanges.filter((change) => !innerSteps.has(change));
}

function formatTimeline(record: SoakRecord, invariants: NamedResult[], formatTime: FormatTime): string[] {
  const { events, faults } = record.scenario;
  const describeEntry = ({ timestamp, ...fields }: { timestamp: number }): string =>
    formatFields(fields, formatTime);
  return [
    ...createRows('event', events, describeEntry),
    ...createRows(
      'fault',
      faults.map(({ startAt, ...fault }) => ({ ...fault, timestamp: startAt })),
      describeEntry,
    ),
    ...createRows(
      'fault end',
      faults.map(({ type, endAt }) => ({ type, timestamp: endAt })),
      describeEntry,
    ),
    ...createRows('broadcast', record.broadcasts, describeEntry),
    ...createRows('light', listNotableChanges(record), describeLightChange),
    ...createRows('process death', record.deaths, describeEntry),
    ...createRows('error', record.errors, ({ message }) => message),
    ...createRows('wake time', listWakeTimes(record), ({ ring, targetIds }) =>
      formatFields({ ring, targetIds }, formatTime),
    ),
    ...invariants.flatMap(({ name, violations }) =>
      createRows('VIOLATION', violations, ({ message }) => `${name}: ${message}`),
    ),
  ]
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ timestamp, text }) => `${formatTime(timestamp).padEnd(20)}${text}`);
}

function formatRun(run: ObservedRun, formatTime: FormatTime): string[] {
  const { trigger, scheduleId, state, reason, startAt, endAt, profile, lightIds, timeline, events } = run;
  return [
    formatFields(
      { trigger, scheduleId, state, reason, startAt, endAt, profile: profile.name, lightIds },
      formatTime,
    ),
    ...[timeline, ...events].map((fields) => `  ${formatFields(fields, formatTime)}`),
  ];
}

/** Returns the settings, the timeline and the app's run log, with every time in the scenario's initial zone. */
export function formatRecord(record: SoakRecord, invariants: NamedResult[]): string {
  const { lights, groups, profiles, follow, schedules, events, faults, ...settings } = record.scenario;
  const formatTime: FormatTime = (timestamp) =>
    formatLocalTime(timestamp, settings.timeZone).slice(5).replace('.000', '');
  return [
    ...[settings, ...lights, ...groups, ...profiles, follow, ...schedules].map((fields) =>
      formatFields(fields, formatTime),
    ),
    '',
    'Timeline, in true time',
    ...formatTimeline(record, invariants, formatTime),
    '',
    "Run log, with timelines and events on the phone's clock",
    ...record.runs.flatMap((run) => formatRun(run, formatTime)),
  ].join('\n');
}
