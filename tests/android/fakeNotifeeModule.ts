/** Notifee's native side. It receives what Notifee's real JavaScript has validated. */
export class FakeNotifeeModule {
  ANDROID_API_LEVEL = 36;
  channels = new Map();
  notifications = new Map();
  refusesServiceStart = false;

  addListener() {}

  removeListeners() {}

  async createChannel(channel) {
    this.channels.set(channel.id, channel);
  }

  async displayNotification(notification) {
    if (notification.android.asForegroundService && this.refusesServiceStart) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    this.notifications.set(notification.id, notification);
  }

  async cancelAllNotificationsWithIds(ids) {
    for (const id of ids) this.notifications.delete(id);
  }
}
