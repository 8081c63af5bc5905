import { defineInvariant } from './invariant';
import { WRITE_FAILURE_MESSAGE } from '../replay/ioFaults';
import type { SoakRecord } from '../replay/soakRecord';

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
