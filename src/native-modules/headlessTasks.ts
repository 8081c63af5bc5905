import { AppRegistry } from 'react-native';

import { type IncomingIntent, INTENT_ACTIONS } from '@/domain/intents';
import type { Engine, LoadEngine } from '@/engine/engine';
import type { AlertNotification, ServiceAction } from '@/platform/notifier';

import { foredawnAndroid } from './foredawnAndroid';
import { notifier, registerNotificationHandlers } from './notifications';
import { markServiceRetryUsed, SERVICE_RETRY_ACTION } from './serviceRetry';

const BROADCAST_TASK_NAME = 'ForedawnBroadcast';
const AUTOMATION_ACTIONS: string[] = Object.values(INTENT_ACTIONS);

const LOAD_FAILURE_ALERT: AlertNotification = {
  kind: 'failure',
  title: 'Foredawn could not start',
  text: 'Open the app to check your next sunrise.',
  destination: { screen: 'home' },
};

/** Never rejects, because React Native does not report a rejected headless task as finished. */
async function runEngineTask(
  loadEngine: LoadEngine,
  operation: string,
  task: (engine: Engine) => Promise<void>,
): Promise<void> {
  try {
    const engine = await loadEngine();
    await task(engine).catch((error: unknown) => engine.logError(operation, error));
  } catch (error) {
    // Without an engine there is no diagnostic log.
    console.error(`Engine failed to load: operation=${operation}`, error);
    await notifier.showAlert(LOAD_FAILURE_ALERT).catch(console.error);
  }
}

function handleBroadcast(loadEngine: LoadEngine, intent: IncomingIntent): Promise<void> {
  // This precedes `loadEngine`, whose first reconcile starts the service.
  if (intent.action === SERVICE_RETRY_ACTION) markServiceRetryUsed();

  return runEngineTask(loadEngine, 'handleBroadcast', async (engine) => {
    await (AUTOMATION_ACTIONS.includes(intent.action) ? engine.handleIntent(intent) : engine.reconcileRuns());
    // The receiver set this alarm before it started JavaScript.
    foredawnAndroid.cancelExactAlarm('taskRetry');
  });
}

function handleServiceAction(loadEngine: LoadEngine, action: ServiceAction): Promise<void> {
  return runEngineTask(loadEngine, 'handleServiceAction', (engine) =>
    action.type === 'skip' ? engine.skipRun(action.occurrenceKey) : engine.stopAllRuns(),
  );
}

/** Registers everything that Android can start without an activity. */
export function registerHeadlessTasks(loadEngine: LoadEngine): void {
  AppRegistry.registerHeadlessTask(
    BROADCAST_TASK_NAME,
    () => (intent: IncomingIntent) => handleBroadcast(loadEngine, intent),
  );
  registerNotificationHandlers((action) => handleServiceAction(loadEngine, action));
}
