import { hasEvent } from '../scenario/scenarioQueries';
import { SECOND_MS } from '../time';
import { defineInvariant } from './invariant';
import { hasDeath } from './recordQueries';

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
