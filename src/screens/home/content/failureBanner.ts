import type { RunLog } from '@/domain/runLog';

import type { BannerContent, HomeAction, HomeInput } from './homeModel';
import { findFailedRun } from './serviceState';

export const OPEN_LIGHTS_ACTION: HomeAction = { type: 'openTab', tab: 'Lights' };

type FailureDescription = Pick<BannerContent, 'key' | 'message' | 'action'>;

/** The key is that of the connection's own banner, which this one replaces. */
function describeConnectionFailure(
  { events, reason }: RunLog,
  { connections }: HomeInput,
): FailureDescription {
  const event = events.filter((candidate) => 'connectionId' in candidate).find(({ type }) => type === reason);
  const connection = connections.find(({ id }) => id === event?.connectionId);
  const key = event?.connectionId ?? 'failure';
  const name = event?.connectionName ?? 'Your lights';
  const cause = reason === 'unauthorized' ? `${name} refused access.` : `${name} didn't answer.`;
  if (connection?.status === 'unauthorized') {
    return {
      key,
      message: `${name} is unauthorized. Tap to connect it again.`,
      action: { type: 'reconnect', connection },
    };
  }
  if (!connection) return { key, message: `${cause} Check your lights.`, action: OPEN_LIGHTS_ACTION };
  const advice = {
    ok: 'It is connected again now.',
    unreachable: 'Check its power and your network.',
    offline: 'Check your internet connection.',
  }[connection.status];
  return { key, message: `${cause} ${advice}`, action: OPEN_LIGHTS_ACTION };
}

function describeFailure(run: RunLog, input: HomeInput): FailureDescription {
  if (run.reason === 'missed') {
    return {
      key: 'failure',
      message: 'Your phone was off, or it stopped Foredawn. Tap for battery help.',
      action: { type: 'openScreen', screen: 'Permissions' },
    };
  }
  if (run.reason === 'noLights') {
    return {
      key: 'failure',
      message: 'It had no lights. Choose some for the next one.',
      action: run.trigger === 'schedule' ? { type: 'openTab', tab: 'Schedules' } : OPEN_LIGHTS_ACTION,
    };
  }
  return describeConnectionFailure(run, input);
}

function getOutcomeVerb({ reason, events }: RunLog): string {
  if (reason === 'missed') return 'missed';
  return events.some((event) => event.type === 'recovered') ? 'interrupted' : 'failed';
}

/** Returns the cause and the fix of the Error state, or null if no run has failed. */
export function getFailureBanner(input: HomeInput): BannerContent | null {
  const run = findFailedRun(input);
  if (!run) return null;
  const subject = run.trigger === 'test' ? 'Test' : 'Sunrise';
  return {
    color: 'danger',
    icon: 'alert-circle-outline',
    title: `${subject} ${getOutcomeVerb(run)} ${input.timeFormat.formatDayPhrase(run.startedAt, input.now)}`,
    dismissAction: run.closedAt === null ? undefined : { type: 'dismissFailedRun' },
    ...describeFailure(run, input),
  };
}
