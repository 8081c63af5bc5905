import { WRITE_FAILURE_MESSAGE } from '../replay/ioFaults';
import type { SoakRecord } from '../replay/soakRecord';
import { hasEvent, listClockSegments } from '../scenario/scenarioQueries';
import { createInstant, MINUTE_MS, SECOND_MS, type Period } from '../time';
import { defineInvariant } from './invariant';
import { hasDeath, wasStateLost } from './recordQueries';

/** The longest wait between two requests is that for the end of a rate limit. */
const MAX_REQUEST_GAP_MS = MINUTE_MS;
/** Android delays an exact alarm that is nearer than this, so the app must stay awake for it. */
const MAX_IDLE_HOLD_MS = 10 * SECOND_MS;

/** Returns the periods in which a run was in twilight or sunrise, or a request was recent. */
function listBusyPeriods({ scenario, runs, requests }: SoakRecord): Period[] {
  const runPeriods = listClockSegments(scenario).flatMap(({ startAt, endAt, skewMs }) =>
    runs.map((run) => ({
      startAt: Math.max(startAt, run.startAt, run.timeline.runStart - skewMs),
      endAt: Math.min(endAt, run.endAt, run.timeline.sunriseEnd - skewMs),
    })),
  );
  const requestPeriods = requests.map(({ timestamp }) => ({
    startAt: timestamp,
    endAt: timestamp + MAX_REQUEST_GAP_MS,
  }));
  return [...runPeriods, ...requestPeriods].sort((first, second) => first.startAt - second.startAt);
}

export const noLeakedWakeLock = defineInvariant({
  listCases(record) {
    const busyPeriods = listBusyPeriods(record);
    return record.wakeLockPeriods.map(({ startAt, endAt }) => ({
      timestamp: busyPeriods.reduce(
        (idleAt, period) =>
          period.startAt <= idleAt + MAX_IDLE_HOLD_MS ? Math.max(idleAt, period.endAt) : idleAt,
        startAt,
      ),
      releasedAt: Math.min(endAt, record.scenario.endAt),
    }));
  },
  isSatisfied: ({ timestamp, releasedAt }) => releasedAt - timestamp <= MAX_IDLE_HOLD_MS,
  exemptions: {
    /** The wait for a retry grows by as much as the phone's clock is set back. */
    clockSetBack: ({ timestamp, releasedAt }, { scenario }) =>
      releasedAt - timestamp <= 2 * MAX_REQUEST_GAP_MS &&
      hasEvent(scenario, ['shiftClock'], { startAt: timestamp - MAX_REQUEST_GAP_MS, endAt: releasedAt }),
    /** The run that needed the lock never reached the log. */
    stateLost: ({ timestamp }, record) => wasStateLost(record, createInstant(timestamp)),
  },
  describeViolation: ({ timestamp, releasedAt }) =>
    `The wake lock was held without work: idleMs=${releasedAt - timestamp}`,
});

const MAX_COMMANDS_PER_SECOND = 10;

/** Each case is a command that follows 10 others within two seconds. Slower sequences test nothing. */
export const hueRateLimit = defineInvariant({
  listCases: ({ hueCommands }) =>
    hueCommands.flatMap(({ timestamp, address }, index) => {
      const first = hueCommands[index - MAX_COMMANDS_PER_SECOND];
      const isBurst = first?.address === address && timestamp - first.timestamp < 2 * SECOND_MS;
      return isBurst ? { timestamp, firstSentAt: first.timestamp } : [];
    }),
  isSatisfied: ({ timestamp, firstSentAt }) => timestamp - firstSentAt >= SECOND_MS,
  exemptions: {
    /** The app measures the second on the phone's clock. */
    clockSet: ({ timestamp, firstSentAt }, { scenario }) =>
      hasEvent(scenario, ['shiftClock'], { startAt: firstSentAt, endAt: timestamp }),
    /** A new process cannot know what the previous one sent in its last second. */
    processRestarted: ({ timestamp, firstSentAt }, record) =>
      hasDeath(record, { startAt: firstSentAt, endAt: timestamp }),
  },
  describeViolation: ({ timestamp, firstSentAt }) =>
    `11 light commands were sent within ${timestamp - firstSentAt} ms`,
});

function hasNetworkFault({ scenario: { faults, events } }: SoakRecord): boolean {
  const phoneFaultTypes = ['poweredOff', 'lateWakeUps', 'failingWrites'];
  return (
    faults.some(({ type }) => !phoneFaultTypes.includes(type)) ||
    events.some(({ type }) => type === 'changeBridgeAddress')
  );
}

export const noUnexpectedError = defineInvariant({
  listCases: ({ errors }) => errors,
  isSatisfied: ({ message }, record) =>
    message.endsWith(WRITE_FAILURE_MESSAGE) ||
    (message.includes('failed: ConnectionError:') && hasNetworkFault(record)),
  describeViolation: ({ message }) => message,
});
