import { dequal } from 'dequal';
import type { StoreApi } from 'zustand/vanilla';

import type { PublishedAlarm } from '@/domain/alarmSource';
import { getPhoneAlarmStatus } from '@/domain/alarmTracking';
import type { ClockReading } from '@/domain/localTime';
import type { UpcomingRun } from '@/domain/plannedRun';
import { planRuns } from '@/domain/planning';
import { planReadinessCheck } from '@/domain/readiness';

import { AutomationPublisher } from './automationPublisher';
import { readClock } from './clockReading';
import { ExportScheduler } from './connections/exportScheduler';
import { checkReadiness } from './connections/readinessCheck';
import type { EngineStatus } from './engine';
import type { EngineContext } from './engineContext';
import type { StateChange } from './engineState';
import { publishStatus, selectStoredStatus } from './engineStatus';
import { NotificationPublisher } from './notificationPublisher';
import { advanceRuns } from './runs/advanceRuns';
import { discardFutureRecords } from './runs/futureRecords';
import { getAttemptKey, startDueAttempts } from './runs/startAttempts';
import { startDueRuns } from './runs/startRuns';
import {
  applyAlarmObservation,
  applyFollowUp,
  cancelRunsWithChangedTrigger,
  observeAlarm,
  takeOverOutdatedAutoOffs,
} from './runs/triggerChanges';
import { armWatchdog, WakeUpScheduler } from './wakeUpScheduler';

/** Brings the stored state, the lights, the notifications and the wake-ups in line with the clock. */
export class Reconciler {
  private readonly notifications: NotificationPublisher;
  private readonly automation: AutomationPublisher;
  private readonly exports: ExportScheduler;
  private readonly wakeUps: WakeUpScheduler;
  private loggedAlarm: PublishedAlarm | null = null;

  constructor(
    private readonly context: EngineContext,
    private readonly statusStore: StoreApi<EngineStatus>,
  ) {
    this.notifications = new NotificationPublisher(context);
    this.automation = new AutomationPublisher(context);
    this.exports = new ExportScheduler(context);
    this.wakeUps = new WakeUpScheduler(context);
  }

  /** Never rejects. After an error the watchdog is still armed, and repeats the call. */
  reconcileRuns(): Promise<void> {
    const { store, logger } = this.context;
    return store
      .runExclusive(() => this.reconcileExclusively())
      .catch((error: unknown) => logger.logError('reconcileRuns', error));
  }

  private async reconcileExclusively(): Promise<void> {
    const { context } = this;
    const { dependencies, store } = context;
    armWatchdog(dependencies);
    const clock = readClock(dependencies.clock);
    const published = this.readNextAlarm();
    const upcomingRuns = this.advanceState(published, clock);

    const outbox = store.takeOutbox();
    await store.saveState();
    // The foreground service must run before the first request, because it grants network access in Doze.
    const { permissions } = this.statusStore.getState();
    await this.notifications.updateServiceNotification(upcomingRuns, clock, permissions.notifications);
    await this.notifications.showAlerts(outbox.alerts);

    startDueAttempts(context, clock.now);
    for (const event of outbox.events) this.automation.publishEvent(event);
    const exportProgress = this.exports.startDueSyncs({ data: store.state, upcomingRuns, clock });
    const readinessDueAt = this.startDueReadinessCheck(upcomingRuns, clock.now);

    const nextStartAt = upcomingRuns.find((run) => !run.skipped)?.timeline.runStart ?? null;
    this.wakeUps.scheduleWakeUps([nextStartAt, readinessDueAt, ...exportProgress.deadlines], clock.now);
    publishStatus(this.statusStore, {
      ...selectStoredStatus(store.state),
      phoneAlarm: getPhoneAlarmStatus(store.state.alarmTracking, observeAlarm(store.state, published, clock)),
      upcomingRuns,
      exportStatuses: exportProgress.statuses,
      historyRevision: store.historyRevision,
    });
  }

  private readNextAlarm(): PublishedAlarm | null {
    const published = this.context.dependencies.nextAlarmReader.getNextAlarm();
    if (!dequal(published, this.loggedAlarm)) {
      const value =
        published && `${new Date(published.triggerAt).toISOString()} from ${published.sourcePackage}`;
      this.context.logger.logMessage('info', `Next alarm: ${value ?? 'none'}`);
      this.loggedAlarm = published;
    }
    return published;
  }

  /** Applies every transition that is due, and returns the runs that are still waiting. */
  private advanceState(published: PublishedAlarm | null, clock: ClockReading): UpcomingRun[] {
    const { dependencies, store, tasks } = this.context;
    const { now } = clock;
    const advanceOpenRuns: StateChange = (draft) => {
      applyFollowUp(draft, now);
      advanceRuns(draft, now, (run, connection) => tasks.isRunning(getAttemptKey(run, connection)));
    };
    store.updateState((draft) => {
      discardFutureRecords(draft, store.state, clock);
      applyAlarmObservation(draft, observeAlarm(store.state, published, clock));
      cancelRunsWithChangedTrigger(draft, now);
      takeOverOutdatedAutoOffs(draft, store.state, clock);
      advanceOpenRuns(draft);
    });

    const plannedState = store.state;
    const upcomingRuns = planRuns(plannedState, clock);
    store.updateState((draft) => startDueRuns(draft, upcomingRuns, now, dependencies.createId));
    if (store.state === plannedState) return upcomingRuns;

    store.updateState(advanceOpenRuns);
    return planRuns(store.state, clock);
  }

  /** Returns when the next check is due. */
  private startDueReadinessCheck(upcomingRuns: UpcomingRun[], now: number): number | null {
    const { context } = this;
    const check = planReadinessCheck(upcomingRuns, context.store.state.checkedOccurrenceKeys, now);
    if (check && check.dueAt <= now) {
      context.tasks.startTask('readiness', () => checkReadiness(context, check.runs, upcomingRuns));
    }
    return check?.dueAt ?? null;
  }
}
