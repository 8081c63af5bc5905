import type { CancelReason, FailureReason, RunEvent, RunLog } from '@/domain/runLog';
import { getWakeEnd } from '@/domain/timeline';
import { capitalizeText, formatClashCause, formatNames } from '@/hooks/textFormat';

export interface RunFix {
  title: string;
  advice: string;
  destination: 'Lights' | 'Schedules' | 'Permissions' | 'AlarmSource';
}

export interface Explanation {
  /** A few words, for the list. */
  summary: string;
  cause: string;
  fix?: RunFix;
}

/** Returns the names of the connections or lights in the events of one type, or '' if there is no such event. */
export function formatEventSubjects({ events }: RunLog, type: RunEvent['type']): string {
  const names = events
    .filter((event) => event.type === type)
    .flatMap((event) => {
      if ('lightNames' in event) return event.lightNames;
      return 'connectionName' in event ? [event.connectionName] : [];
    });
  return formatNames([...new Set(names)]);
}

function describeOutageEffect({ events, timeline }: RunLog): string {
  const sunriseEvents = events
    .filter((event) => 'connectionId' in event)
    .filter(({ timestamp }) => timestamp <= getWakeEnd(timeline));
  const failures = sunriseEvents.filter(({ type }) => type === 'retrying');
  if (failures.length === 0) return 'The sunrise had already played, but the lights may have stayed on.';

  const hasRecovered = failures.every(
    ({ connectionId }) =>
      sunriseEvents.findLast((event) => event.connectionId === connectionId)?.type === 'recovered',
  );
  return hasRecovered
    ? 'The lights rejoined the sunrise when the connection came back.'
    : "From then on, those lights didn't follow the sunrise.";
}

function explainUnreachable(run: RunLog): Explanation {
  const names = formatEventSubjects(run, 'unreachable');
  return {
    summary: `${names} didn't answer`,
    cause: `Foredawn tried several times to reach ${names}. ${describeOutageEffect(run)}`,
    fix: {
      title: 'Check your lights',
      advice: 'Keep them powered, and your phone on Wi-Fi overnight',
      destination: 'Lights',
    },
  };
}

export const REASON_EXPLAINERS: Record<CancelReason | FailureReason, (run: RunLog) => Explanation> = {
  unreachable: explainUnreachable,
  unauthorized: (run) => ({
    summary: `${formatEventSubjects(run, 'unauthorized')} refused access`,
    cause: "The pairing or token was no longer valid, so Foredawn couldn't change those lights.",
    fix: {
      title: 'Connect it again',
      advice: 'Your selection and schedules are kept',
      destination: 'Lights',
    },
  }),
  missed: () => ({
    summary: 'Missed',
    cause:
      'Your phone was off, had restarted without being unlocked, or stopped Foredawn. The lights stayed off.',
    fix: {
      title: 'Check the battery settings',
      advice: 'Let Foredawn run overnight',
      destination: 'Permissions',
    },
  }),
  noLights: ({ trigger }) => ({
    summary: 'No lights to switch on',
    cause: 'No light was selected, or the selected ones were no longer available.',
    fix: {
      title: 'Choose lights',
      advice: 'So that the next sunrise can play',
      destination: trigger === 'schedule' ? 'Schedules' : 'Lights',
    },
  }),
  alarmChanged: () => ({
    summary: 'Cancelled: alarm changed',
    cause: 'Your alarm was moved or switched off during the sunrise. The lights were left as they were.',
    fix: {
      title: "Didn't change your alarm?",
      advice: 'Check which apps Foredawn follows',
      destination: 'AlarmSource',
    },
  }),
  triggerChanged: ({ trigger }) =>
    trigger === 'schedule'
      ? {
          summary: 'Cancelled: schedule changed',
          cause: 'The schedule was moved, switched off or deleted during the sunrise.',
        }
      : {
          summary: 'Cancelled: follow switched off',
          cause: '“Follow phone alarm” was switched off during the sunrise.',
        },
  clockChanged: () => ({
    summary: 'Cancelled: clock changed',
    cause: "Your phone's clock was set back during the sunrise. The lights were left as they were.",
  }),
  clash: ({ clashWinner, trigger }) => {
    const summary = 'Cancelled: lights in use';
    if (trigger === 'test' || !clashWinner)
      return { summary, cause: 'Another sunrise needed the same lights.' };
    return {
      summary,
      cause: `${capitalizeText(formatClashCause({ winner: clashWinner, winnerHasStarted: true }))}, and was using one of the same lights.`,
      fix: {
        title: 'Keep them apart',
        advice: 'Move one, or give it other lights',
        destination: 'Schedules',
      },
    };
  },
  skipped: () => ({
    summary: 'Skipped',
    cause: 'You or one of your automations skipped this sunrise. Later ones are not affected.',
  }),
  stopped: ({ trigger }) => ({
    summary: 'Stopped',
    cause:
      trigger === 'test'
        ? 'The test was stopped before its end.'
        : 'You or one of your automations stopped this sunrise. The lights were left as they were.',
  }),
};
