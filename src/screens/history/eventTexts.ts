import type { ColorName } from '@/constants/theme';
import type { CancelReason, RunEvent } from '@/domain/runLog';
import type { TimeFormat } from '@/hooks/timeFormat';

export const EVENT_LABELS: Record<RunEvent['type'], { title: string; color: ColorName }> = {
  twilightStarted: { title: 'Twilight started', color: 'twilight' },
  sunriseStarted: { title: 'Sunrise started', color: 'accent' },
  sunriseEnded: { title: 'Sunrise finished', color: 'text' },
  startedLate: { title: 'Started late', color: 'warning' },
  resumed: { title: 'Continued after a restart', color: 'warning' },
  snoozed: { title: 'Alarm snoozed', color: 'textSecondary' },
  alarmRemoved: { title: 'Alarm switched off', color: 'textSecondary' },
  finalCommandOverdue: { title: 'Lights left as they were', color: 'warning' },
  cancelled: { title: 'Cancelled', color: 'textSecondary' },
  missed: { title: 'Too late to start', color: 'danger' },
  noLights: { title: 'No lights available', color: 'danger' },
  drivenByBridge: { title: 'Played by the bridge', color: 'success' },
  retrying: { title: 'Trying again', color: 'warning' },
  unreachable: { title: 'Connection lost', color: 'danger' },
  unauthorized: { title: 'Access refused', color: 'danger' },
  recovered: { title: 'Connection restored', color: 'success' },
  twilightSkipped: { title: 'Twilight skipped', color: 'textSecondary' },
  alreadyOn: { title: 'Already on', color: 'textSecondary' },
  notResponding: { title: 'Not responding', color: 'warning' },
  notPlayed: { title: 'Stayed off without your phone', color: 'warning' },
  takenOver: { title: 'Another sunrise took over', color: 'textSecondary' },
  autoOffOmitted: { title: 'Left on for you', color: 'textSecondary' },
  switchedOff: { title: 'Switched off', color: 'textSecondary' },
  restored: { title: 'Put back as before the test', color: 'textSecondary' },
};

const CANCEL_DETAILS: Record<CancelReason, string> = {
  alarmChanged: 'The alarm was moved or switched off',
  triggerChanged: 'Its settings were changed',
  clockChanged: "Your phone's clock was set back",
  skipped: 'Skipped on request',
  stopped: 'Stopped on request',
  clash: 'Another sunrise had the lights',
};

export function getEventDetail(event: RunEvent, formatTime: TimeFormat['formatTime']): string {
  const lightNames = 'lightNames' in event ? event.lightNames.join(', ') : '';
  switch (event.type) {
    case 'startedLate':
      return 'The alarm was set late or your phone woke late, so the sunrise fitted the time left';
    case 'resumed':
      return 'Your phone had stopped Foredawn';
    case 'snoozed':
      return `Auto-off counts from ${formatTime(event.followUpAt)}`;
    case 'alarmRemoved':
      return 'The sunrise had already finished';
    case 'finalCommandOverdue':
      return 'Your phone woke Foredawn too late to change them';
    case 'cancelled':
      return CANCEL_DETAILS[event.reason];
    case 'missed':
      return "Foredawn couldn't run until now";
    case 'drivenByBridge':
      return `${event.connectionName} ran the exported schedule`;
    case 'retrying':
      return `${event.connectionName} didn't answer`;
    case 'unreachable':
      return `${event.connectionName} still didn't answer`;
    case 'unauthorized':
      return `${event.connectionName} no longer accepted Foredawn`;
    case 'recovered':
      return `${event.connectionName} answered again`;
    case 'twilightSkipped':
      return `${lightNames} can't show blue`;
    case 'alreadyOn':
      return `Foredawn didn't dim ${lightNames}`;
    case 'autoOffOmitted':
      return `You switched on or changed ${lightNames}`;
    default:
      return lightNames;
  }
}
