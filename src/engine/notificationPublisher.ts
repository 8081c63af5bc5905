import { dequal } from 'dequal';

import { formatClockTime, getLocalTime, type ClockReading } from '@/domain/localTime';
import { findNextRun, type UpcomingRun } from '@/domain/plannedRun';
import type { RunTimeline } from '@/domain/timeline';
import type { AlertNotification, ServiceNotification } from '@/platform/notifier';

import type { EngineContext } from './engineContext';

/** A notification that cannot be shown is logged, and never stops a sunrise. */
export class NotificationPublisher {
  private lastPost: { notification: ServiceNotification; isPermitted: boolean } | null = null;

  constructor(private readonly context: EngineContext) {}

  /** Android does not show a notification that was posted while `isPermitted` was false, so a change posts it again. */
  async updateServiceNotification(
    upcomingRuns: UpcomingRun[],
    clock: ClockReading,
    isPermitted: boolean,
  ): Promise<void> {
    const notification = this.createServiceNotification(upcomingRuns, clock);
    if (dequal({ notification, isPermitted }, this.lastPost)) return;
    try {
      await this.context.dependencies.notifier.showServiceNotification(notification);
      this.lastPost = { notification, isPermitted };
    } catch (error) {
      this.context.logger.logError('Starting the foreground service', error);
    }
  }

  async showAlerts(alerts: AlertNotification[]): Promise<void> {
    const { dependencies, logger } = this.context;
    for (const alert of alerts) {
      await dependencies.notifier
        .showAlert(alert)
        .catch((error: unknown) => logger.logError('Showing an alert', error));
    }
  }

  private createServiceNotification(upcomingRuns: UpcomingRun[], clock: ClockReading): ServiceNotification {
    const formatText = ({ sunriseStart }: RunTimeline): string => {
      const { minuteOfDay } = getLocalTime(sunriseStart, clock.getUtcOffsetMs);
      return `Next sunrise ${formatClockTime(minuteOfDay, this.context.dependencies.locale.uses24HourClock())}`;
    };
    const openRun = this.context.store.state.openRuns.at(-1);
    if (openRun) return { text: formatText(openRun.timeline), action: { type: 'stop' } };

    const nextRun = findNextRun(upcomingRuns);
    if (!nextRun) return { text: 'Waiting for an alarm', action: null };
    return {
      text: formatText(nextRun.timeline),
      action: { type: 'skip', occurrenceKey: nextRun.occurrenceKey },
    };
  }
}
