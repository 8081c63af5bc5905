import notifee, {
  AndroidDefaults,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import { colors } from '@/constants/theme';
import type {
  AlertNotification,
  NotificationDestination,
  Notifier,
  ServiceAction,
  ServiceNotification,
} from '@/platform/notifier';

import { emitNotificationPress } from './notificationPresses';
import { startServiceWithRetry } from './serviceRetry';

/** Each channel shows at most one notification, whose id is the channel's id. */
const CHANNELS = {
  service: { name: 'Next sunrise', description: 'Keeps Foredawn ready overnight', badge: false },
  failure: { name: 'Failed sunrises', description: 'A sunrise was missed or could not reach your lights' },
  readiness: { name: 'Evening check', description: 'A light for the next sunrise is not responding' },
};

const ACTION_TITLES = { skip: 'Skip', stop: 'Stop' };

/** Android returns this with a press, also to a later process. */
type NotificationData = { destination: NotificationDestination; action?: ServiceAction };

/** Notifee parses titles and bodies as HTML, and they can contain the names of the user's lights. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function displaySilently(
  channelId: keyof typeof CHANNELS,
  notification: Notification & { data: NotificationData },
): Promise<void> {
  const importance = AndroidImportance.LOW;
  await notifee.createChannel({
    ...CHANNELS[channelId],
    id: channelId,
    importance,
    vibration: false,
    lights: false,
  });
  await notifee.displayNotification({
    ...notification,
    id: channelId,
    android: {
      ...notification.android,
      channelId,
      smallIcon: 'ic_notification',
      color: colors.accent,
      pressAction: { id: 'default' },
      // Android 7 has no channels. Notifee's default there includes sound, and it rejects an empty list.
      importance,
      defaults: [AndroidDefaults.LIGHTS],
    },
  });
}

function displayServiceNotification({ text, action }: ServiceNotification): Promise<void> {
  return displaySilently('service', {
    title: escapeHtml(text),
    data: { destination: { screen: 'home' }, ...(action && { action }) },
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      ongoing: true,
      autoCancel: false,
      actions: action ? [{ title: ACTION_TITLES[action.type], pressAction: { id: action.type } }] : [],
    },
  });
}

function showAlert({ kind, title, text, destination }: AlertNotification): Promise<void> {
  const body = escapeHtml(text);
  return displaySilently(kind, {
    title: escapeHtml(title),
    body,
    data: { destination },
    android: { showTimestamp: true, style: { type: AndroidStyle.BIGTEXT, text: body } },
  });
}

export const notifier: Notifier = {
  showServiceNotification: (notification) =>
    startServiceWithRetry(() => displayServiceNotification(notification)),
  showAlert,
  cancelAlert: (kind) => notifee.cancelDisplayedNotification(kind),
};

export function openNotificationSettings(): Promise<void> {
  return notifee.openNotificationSettings();
}

/** Must run in the entry file, because Notifee can start its tasks without an activity. */
export function registerNotificationHandlers(
  runServiceAction: (action: ServiceAction) => Promise<void>,
): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const data = detail.notification?.data as NotificationData | undefined;
    if (type === EventType.PRESS && data) emitNotificationPress(data.destination);
    if (type === EventType.ACTION_PRESS && data?.action) await runServiceAction(data.action);
  }

  // The service runs while this promise is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));
  notifee.onForegroundEvent(handleEvent);
  // A press that starts the process arrives here, because no activity is resumed yet.
  notifee.onBackgroundEvent(handleEvent);
}
