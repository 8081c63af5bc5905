import { createInstant } from '../time';
import { defineInvariant } from './invariant';
import { hasDeath, wasCancelled, wasPlayedByBridgeAlone, wasStateLost } from './recordQueries';
import { getRunOccurrenceId } from './wakeTimes';
import type { ObservedRun, SoakRecord } from '../replay/soakRecord';

type EventType = 'started' | 'ended';

const EVENT_TYPES: EventType[] = ['started', 'ended'];

interface RunStart {
  timestamp: number;
  occurrenceId: string;
  earlierRuns: ObservedRun[];
}

function listRunStarts({ scenario, runs }: SoakRecord): RunStart[] {
  return runs
    .filter(({ hasStarted, trigger }) => hasStarted && (trigger === 'alarm' || trigger === 'schedule'))
    .map((run, index, startedRuns) => {
      const occurrenceId = getRunOccurrenceId(scenario, run);
      const earlierRuns = startedRuns
        .slice(0, index)
        .filter((other) => getRunOccurrenceId(scenario, other) === occurrenceId);
      return { timestamp: run.startAt, occurrenceId, earlierRuns };
    });
}

export const noRepeatedRun = defineInvariant<RunStart>({
  listCases: listRunStarts,
  isSatisfied: ({ earlierRuns }) => earlierRuns.length === 0,
  exemptions: {
    /** An alarm that was removed during its sunrise is a new alarm when it is set again. */
    alarmSetAgain: ({ earlierRuns }) => earlierRuns.every((run) => wasCancelled(run, 'alarmChanged')),
  },
  describeViolation: ({ occurrenceId }) => `A second run started: occurrenceId=${occurrenceId}`,
});

/** The runs that started, or ended, at one instant, and the broadcasts that announced it. */
interface EventCount {
  timestamp: number;
  type: EventType;
  runCount: number;
  broadcastCount: number;
}

function listBroadcastTimes({ broadcasts }: SoakRecord, type: EventType): number[] {
  return broadcasts
    .filter(({ action }) => action.endsWith(type.toUpperCase()))
    .map(({ timestamp }) => timestamp);
}

function listEventCounts(record: SoakRecord): EventCount[] {
  return EVENT_TYPES.flatMap((type) => {
    const runTimes = record.runs
      .filter((run) => run.hasStarted)
      .map((run) => (type === 'started' ? run.startAt : run.endAt))
      .filter(Number.isFinite);
    const broadcastTimes = listBroadcastTimes(record, type);
    return [...new Set([...runTimes, ...broadcastTimes])].map((timestamp) => ({
      timestamp,
      type,
      runCount: runTimes.filter((time) => time === timestamp).length,
      broadcastCount: broadcastTimes.filter((time) => time === timestamp).length,
    }));
  });
}

export const oneBroadcastPerEvent = defineInvariant<EventCount>({
  listCases: listEventCounts,
  isSatisfied: ({ runCount, broadcastCount }) => runCount === broadcastCount,
  exemptions: {
    /** Events that are hours late would start the user's automations at the wrong time. */
    playedByBridgeAlone: ({ timestamp, runCount, broadcastCount }, { runs }) =>
      runCount - broadcastCount ===
      runs.filter((run) => run.startAt === timestamp && wasPlayedByBridgeAlone(run)).length,
    /** Storing and sending cannot be atomic, and a resumed run must not repeat an event. */
    diedBeforeSending: ({ timestamp, runCount, broadcastCount }, record) =>
      broadcastCount < runCount && hasDeath(record, createInstant(timestamp)),
    stateLost: ({ timestamp, runCount, broadcastCount }, record) =>
      broadcastCount > runCount && wasStateLost(record, createInstant(timestamp)),
  },
  describeViolation: ({ type, runCount, broadcastCount }) =>
    `Broadcasts do not match the log: type=${type} runCount=${runCount} broadcastCount=${broadcastCount}`,
});

/** A webhook may fail, but IFTTT never receives more events of a type than were broadcast. */
export const noRepeatedWebhook = defineInvariant({
  listCases: ({ webhooks }) =>
    EVENT_TYPES.flatMap((type) =>
      webhooks
        .filter(({ event }) => event === type)
        .map(({ timestamp }, index) => ({ timestamp, type, index })),
    ),
  isSatisfied: ({ timestamp, type, index }, record) =>
    (listBroadcastTimes(record, type)[index] ?? Infinity) <= timestamp,
  describeViolation: ({ type }) => `IFTTT received a surplus event: type=${type}`,
});
