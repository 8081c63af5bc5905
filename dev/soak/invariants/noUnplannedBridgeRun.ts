import type { LightChange } from '@dev/fake-services/fakeLight';

import type { ObservedRun, SoakRecord } from '../replay/soakRecord';
import { breaksService, getClockSegment, isClockWrong } from '../scenario/scenarioQueries';
import { createInstant, isWithinPeriod, MINUTE_MS } from '../time';
import { defineInvariant } from './invariant';
import { getForcedDelayMs, getReactionDeadline } from './reactionTime';
import { getRunEnd, hasRunEvent, wasStateLost } from './recordQueries';

const EXPORT_RETRY_INTERVAL_MS = 15 * MINUTE_MS;
const IRRELEVANT_EVENT_TYPES = ['setLight', 'killProcess', 'killAtIoCall', 'startTestRun', 'testProfile'];

function includesCommand(run: ObservedRun, { lightId, timestamp }: LightChange): boolean {
  const endAt = hasRunEvent(run, 'cancelled') ? run.endAt : getRunEnd(run);
  return (
    hasRunEvent(run, 'drivenByBridge') &&
    run.lightIds.includes(lightId) &&
    isWithinPeriod(timestamp, { startAt: run.timeline.runStart, endAt })
  );
}

/** Returns when the app learned of something that can change what the bridge must play. */
function listPlanChangeTimes({ scenario, alarmAnnouncements }: SoakRecord): number[] {
  return [
    ...scenario.events.filter(({ type }) => !IRRELEVANT_EVENT_TYPES.includes(type)),
    ...alarmAnnouncements.filter(
      ({ publishedAt }, index) => publishedAt !== (alarmAnnouncements[index - 1]?.publishedAt ?? null),
    ),
  ].map(({ timestamp }) => timestamp);
}

/** The bridge commands a light only within a run that the log attributes to it, and not after a cancellation. */
export const noUnplannedBridgeRun = defineInvariant<LightChange>({
  listCases: ({ lightChanges }) => lightChanges.filter(({ origin }) => origin === 'bridge'),
  isSatisfied: (change, { runs }) => runs.some((run) => includesCommand(run, change)),
  exemptions: {
    /** The plan changed just before the command, or after it but before the app could log the run. */
    noTimeToDisable: ({ timestamp }, record) =>
      listPlanChangeTimes(record).some((changedAt) => {
        const bridgeLeadMs = Math.max(-getClockSegment(record.scenario, changedAt).skewMs, 0);
        const noticedAt = timestamp + bridgeLeadMs + getForcedDelayMs(record, timestamp);
        return changedAt <= noticedAt && timestamp <= getReactionDeadline(record, changedAt);
      }),
    /** An occurrence stays enabled as a backup until a minute before it loses a clash. */
    phoneUnavailableBeforeClash: ({ lightId, timestamp }, record) =>
      record.runs.some(
        ({ reason, lightIds, timeline: { runStart } }) =>
          reason === 'clash' &&
          lightIds.includes(lightId) &&
          isWithinPeriod(timestamp, {
            startAt: runStart,
            endAt: getReactionDeadline(record, runStart - MINUTE_MS),
          }),
      ),
    /** A disable that cannot reach the bridge is retried every 15 minutes. */
    bridgeUnreachable: ({ timestamp }, record) =>
      record.scenario.faults
        .filter((fault) => breaksService(fault, 'hue'))
        .some(({ startAt, endAt }) =>
          isWithinPeriod(timestamp, {
            startAt,
            endAt: getReactionDeadline(record, endAt + EXPORT_RETRY_INTERVAL_MS),
          }),
        ),
    phoneClockWrong: ({ timestamp }, { scenario }) => isClockWrong(scenario, timestamp),
    stateLost: ({ timestamp }, record) => wasStateLost(record, createInstant(timestamp)),
  },
  describeViolation: ({ lightId }) => `The bridge commanded lightId=${lightId} outside its runs`,
});
