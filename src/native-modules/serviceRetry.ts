import { foredawnAndroid } from './foredawnAndroid';

export const SERVICE_RETRY_ACTION = 'app.foredawn.alarm.serviceRetry';

let isRetryUsed = false;

/** Call this when the retry alarm fires, because the process that set the alarm may have died. */
export function markServiceRetryUsed(): void {
  isRetryUsed = true;
}

/**
 * Android refuses a foreground service after the next-alarm broadcast or a Tasker intent, but permits it after an
 * exact alarm. If `startService` rejects, this sets one such alarm, and no other until a start has succeeded.
 */
export async function startServiceWithRetry(startService: () => Promise<void>): Promise<void> {
  try {
    await startService();
    isRetryUsed = false;
  } catch (error) {
    if (!isRetryUsed) foredawnAndroid.scheduleExactAlarm('serviceRetry', Date.now());
    isRetryUsed = true;
    throw error;
  }
}
