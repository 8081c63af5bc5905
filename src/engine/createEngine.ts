import { createStore } from 'zustand/vanilla';

import { upsertById } from '@/domain/collections';
import { planRuns } from '@/domain/planning';
import { createSavedSchedule } from '@/domain/schedule';
import type { EngineDependencies } from '@/platform/dependencies';
import { createConnectionClients } from '@/services/connectionClients';
import { openStorage } from '@/storage/storage';

import { BackgroundTasks } from './backgroundTasks';
import { readClock } from './clockReading';
import { createConfigurationCommands } from './commands/configurationCommands';
import { createConnectionCommands } from './commands/connectionCommands';
import { createIftttCommands } from './commands/iftttCommands';
import { IntentHandler } from './commands/intentHandler';
import { recordPermissions } from './commands/permissionFlags';
import { createRunCommands } from './commands/runCommands';
import { ConnectionPool } from './connections/connectionPool';
import type { Engine, EngineStatus, LoadEngine } from './engine';
import type { EngineContext } from './engineContext';
import { selectStoredStatus } from './engineStatus';
import { Logger } from './logger';
import { Reconciler } from './reconciler';
import { logResumedRuns } from './runs/runLifecycle';
import { getConnectionSecretKey, IFTTT_SECRET_KEY, RedactingSecretStore } from './secrets';
import { StateStore } from './stateStore';
import { armWatchdog } from './wakeUpScheduler';

/** Opens the database, resumes the stored runs and completes the first `reconcileRuns`. */
export async function createEngine(
  dependencies: EngineDependencies,
  createClients = createConnectionClients,
): Promise<Engine> {
  const { clock } = dependencies;
  armWatchdog(dependencies);
  const storage = await openStorage(await dependencies.openDatabase(), dependencies.keyValueStore);
  const data = await storage.loadAppData(dependencies.createId);
  const permissions = await dependencies.permissions.getPermissionState();

  const secrets = new RedactingSecretStore(dependencies.secretStore);
  const logger = new Logger(storage, clock, secrets);
  const store = new StateStore(data, storage, logger, () => armWatchdog(dependencies));
  const reconcileRuns = (): Promise<void> => reconciler.reconcileRuns();
  const context: EngineContext = {
    dependencies,
    store,
    logger,
    secrets,
    tasks: new BackgroundTasks(logger, reconcileRuns),
    connectionPool: new ConnectionPool(dependencies, store, secrets, createClients),
    unverifiedBridgeIds: new Set(),
    reconcileRuns,
  };
  const statusStore = createStore<EngineStatus>(() => ({
    ...selectStoredStatus(data),
    permissions,
    phoneAlarm: { type: 'none' },
    upcomingRuns: [],
    exportStatuses: {},
    historyRevision: 0,
  }));
  const reconciler = new Reconciler(context, statusStore);
  const runCommands = createRunCommands(context);
  const intentHandler = new IntentHandler(context, runCommands);

  logger.logMessage(
    'info',
    `Engine started: timeZoneId=${clock.getTimeZoneId()} openRuns=${data.openRuns.length}`,
  );
  await store.commitProgress((draft) => logResumedRuns(draft, clock.getCurrentTime()));
  await recordPermissions(context, permissions);
  await reconcileRuns();

  return {
    ...runCommands,
    ...createConfigurationCommands(context, statusStore),
    ...createConnectionCommands(context),
    ...createIftttCommands(context),
    statusStore,
    reconcileRuns,
    handleIntent: (intent) => intentHandler.handleIntent(intent),
    previewSchedule(input) {
      const clockReading = readClock(clock);
      const schedules = upsertById(store.state.schedules, createSavedSchedule(input, clockReading.now));
      return planRuns({ ...store.state, schedules }, clockReading);
    },
    listRuns: storage.listRuns,
    listLogEntries: storage.listLogEntries,
    clearLog: storage.clearLog,
    logError: (operation, error) => logger.logError(operation, error),
    async redactSecrets(text) {
      const connectionKeys = store.state.connections.map(({ id }) => getConnectionSecretKey(id));
      await Promise.all([IFTTT_SECRET_KEY, ...connectionKeys].map((key) => secrets.getSecret(key)));
      return secrets.redactSecrets(text);
    },
  };
}

/** A start that keeps failing is repeated by the watchdog at most this often, so it cannot drain the battery. */
const MAX_START_RETRY_COUNT = 5;

export function createEngineLoader(dependencies: EngineDependencies): LoadEngine {
  let engine: Promise<Engine> | null = null;
  let failureCount = 0;
  return () => {
    engine ??= createEngine(dependencies).catch((error: unknown) => {
      engine = null;
      failureCount += 1;
      if (failureCount > MAX_START_RETRY_COUNT) dependencies.exactAlarms.cancelExactAlarm('watchdog');
      throw error;
    });
    return engine;
  };
}
