import { defineInvariant } from './invariant';
import type { SoakRecord } from '../replay/soakRecord';
import { listTargetLights } from '../scenario/scenarioQueries';

const MAX_SCHEDULES_PER_EXPORT = 10;

function listHueExports({ scenario, bridge }: SoakRecord): SoakRecord['bridge']['exports'] {
  return bridge.exports.filter(({ targetIds }) =>
    listTargetLights(scenario, targetIds).some(({ source }) => source === 'hue'),
  );
}

/** Returns the app's resources that belong to no exported schedule, and second copies of a bridge schedule. */
function listOrphanLabels(record: SoakRecord): string[] {
  const exports = listHueExports(record);
  const scheduleLabels = record.bridge.schedules.map(({ label }) => label);
  return [
    ...[...scheduleLabels, ...record.bridge.groupLabels].filter(
      (label) => !exports.some(({ mark }) => label.startsWith(mark)),
    ),
    ...scheduleLabels.filter((label, index) => scheduleLabels.indexOf(label) !== index),
  ];
}

/** It applies once the app has created anything on the bridge. */
export const noOrphanedBridgeResource = defineInvariant({
  listCases: (record) =>
    record.requests.some(({ service, method }) => service === 'hue' && method === 'POST')
      ? [{ timestamp: record.scenario.endAt, labels: listOrphanLabels(record) }]
      : [],
  isSatisfied: ({ labels }) => labels.length === 0,
  describeViolation: ({ labels }) => `The bridge has orphaned resources: labels=${labels.join()}`,
});

export const foreignSchedulesKept = defineInvariant({
  listCases: ({ scenario, bridge }) =>
    scenario.foreignScheduleCount > 0
      ? [{ timestamp: scenario.endAt, count: bridge.foreignScheduleCount }]
      : [],
  isSatisfied: ({ count }, { scenario }) => count === scenario.foreignScheduleCount,
  describeViolation: ({ count }) => `Another app's bridge schedules were changed: count=${count}`,
});

/** An exported schedule is on the bridge, and is eventually enabled there exactly if it is enabled in the app. */
export const exportMatchesSchedule = defineInvariant({
  listCases: (record) =>
    listHueExports(record).map(({ id, enabled, mark }) => ({
      timestamp: record.scenario.endAt,
      id,
      enabled,
      states: record.bridge.schedules
        .filter(({ label }) => label.startsWith(mark))
        .map(({ wasEnabled }) => wasEnabled),
    })),
  isSatisfied: ({ enabled, states }) =>
    states.length > 0 &&
    states.length <= MAX_SCHEDULES_PER_EXPORT &&
    states.every((wasEnabled) => wasEnabled === enabled),
  describeViolation: ({ id, enabled, states }) =>
    `The bridge does not match scheduleId=${id}: enabled=${enabled} bridgeStates=[${states.join()}]`,
});
