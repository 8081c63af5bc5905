import type { IncomingIntent } from '@/domain/intents';
import type { Engine, LoadEngine } from '@/engine/engine';
import type { AppDependencies } from '@/platform/dependencies';
import type { TimePicker } from '@/platform/device';
import type { AlertKind } from '@/platform/notifier';

import { AppActivity } from './appActivity';
import { AppProcess, type IoInterceptor } from './appProcess';
import { createAppDependencies } from './createAppDependencies';
import { ExactAlarms } from './exactAlarms';
import type { FakeNetwork } from './fakeNetwork';
import { NextAlarm } from './nextAlarm';
import { NotificationManager } from './notificationManager';
import { PhoneRecords } from './phoneRecords';
import { PhoneSettings } from './phoneSettings';
import { type ClosableDatabase, PhoneStorage } from './phoneStorage';
import { PowerManager } from './powerManager';
import type { VirtualClock } from './virtualClock';
import { WallClock } from './wallClock';

export interface FakePhoneOptions {
  clock: VirtualClock;
  timeZone: string;
  network: FakeNetwork;
  database: ClosableDatabase;
  timePicker: TimePicker;
  createEngineLoader: (dependencies: AppDependencies) => LoadEngine;
}

export interface RunningApp {
  processId: number;
  process: AppProcess;
  activity: AppActivity;
  dependencies: AppDependencies;
  loadEngine: LoadEngine;
}

/** An Android phone with the app installed. No method waits for the app; advance the clock to let it react. */
export class FakePhone {
  readonly records = new PhoneRecords();
  readonly settings = new PhoneSettings();
  readonly clock: VirtualClock;
  readonly network: FakeNetwork;
  readonly wallClock: WallClock;
  readonly power: PowerManager;
  readonly exactAlarms: ExactAlarms;
  readonly nextAlarm: NextAlarm;
  readonly notifications: NotificationManager;
  readonly storage: PhoneStorage;
  timePicker: TimePicker;
  ioInterceptor: IoInterceptor | null = null;
  runningApp: RunningApp | null = null;
  isPoweredOn = true;
  private readonly createEngineLoader: FakePhoneOptions['createEngineLoader'];
  private processCount = 0;
  private idCount = 0;

  constructor({ clock, timeZone, network, database, timePicker, createEngineLoader }: FakePhoneOptions) {
    this.clock = clock;
    this.network = network;
    this.timePicker = timePicker;
    this.createEngineLoader = createEngineLoader;
    this.wallClock = new WallClock(clock, timeZone, () => this.deliverSystemTrigger());
    this.nextAlarm = new NextAlarm(this.wallClock, () => this.deliverSystemTrigger());
    this.exactAlarms = new ExactAlarms(this.wallClock, (kind) => {
      this.records.firedAlarms.push({ timestamp: clock.getCurrentTime(), kind });
      this.deliverSystemTrigger();
    });
    this.power = new PowerManager(clock);
    this.notifications = new NotificationManager(clock, this.records.notifications);
    this.storage = new PhoneStorage(clock, database);
  }

  /** Ids are sequential, so that a replay is deterministic. */
  createId = (): string => `${(++this.idCount).toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;

  /** Returns the running app, after starting its process if necessary. The engine loads on first use. */
  startProcess(): RunningApp {
    if (!this.isPoweredOn) throw new Error('Cannot start a process: isPoweredOn=false');
    if (this.runningApp) return this.runningApp;
    const process = new AppProcess(this.power, (call, phase) => this.ioInterceptor?.(call, phase));
    const activity = new AppActivity(this.power);
    const dependencies = createAppDependencies(this, process, activity);
    const loadEngine = this.createEngineLoader(dependencies);
    this.runningApp = { processId: ++this.processCount, process, activity, dependencies, loadEngine };
    return this.runningApp;
  }

  killProcess(): void {
    if (!this.runningApp) return;
    this.runningApp.process.isAlive = false;
    this.runningApp = null;
    this.power.releaseAllLocks();
    this.notifications.serviceNotification = null;
    this.storage.rollBackOpenTransaction();
  }

  powerOff(): void {
    this.killProcess();
    this.exactAlarms.cancelAllAlarms();
    this.notifications.alerts.clear();
    this.isPoweredOn = false;
  }

  powerOn(): void {
    this.isPoweredOn = true;
    this.deliverSystemTrigger();
  }

  openApp(): RunningApp {
    const app = this.startProcess();
    app.activity.setVisible(true);
    return app;
  }

  hideApp(): void {
    this.runningApp?.activity.setVisible(false);
  }

  /** Starts the process if necessary and keeps the CPU awake meanwhile. It never settles if the process dies. */
  async runTask<Result>(task: (engine: Engine) => Promise<Result>): Promise<Result> {
    const { loadEngine } = this.startProcess();
    const removeWakeSource = this.power.addWakeSource();
    return loadEngine().then(task).finally(removeWakeSource);
  }

  /** Like `runTask`, but a rejection goes to `records.taskErrors`, and a phone that is off ignores it. */
  startBackgroundTask(task: (engine: Engine) => Promise<unknown>): void {
    if (this.isPoweredOn) this.runTask(task).catch((error: unknown) => this.records.taskErrors.push(error));
  }

  sendIntent(intent: IncomingIntent): void {
    this.startBackgroundTask((engine) => engine.handleIntent(intent));
  }

  pressNotification(kind: AlertKind | 'service'): void {
    const destination = this.notifications.consumePress(kind);
    this.openApp().activity.deliverPress(destination);
  }

  /** Presses Skip or Stop on the permanent notification. */
  pressNotificationAction(): void {
    const action = this.notifications.serviceNotification?.action;
    if (!action) throw new Error('No service notification with an action is displayed');
    this.startBackgroundTask((engine) =>
      action.type === 'skip' ? engine.skipRun(action.occurrenceKey) : engine.stopAllRuns(),
    );
  }

  private deliverSystemTrigger(): void {
    this.startBackgroundTask((engine) => engine.reconcileRuns());
  }
}
