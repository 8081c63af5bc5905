import { existsSync } from 'node:fs';

import { createHeadlessApp, NOTIFEE_EVENT_TYPES } from './headlessApp';

const IMPORTANCE_LOW = 2;
const DEFAULT_LIGHTS = 4;
const SERVICE_TYPE_SPECIAL_USE = 1 << 30;
const ALERT = {
  kind: 'failure',
  title: 'Sunrise failed',
  text: 'No response',
  destination: { screen: 'runDetail', runId: 'run-1' },
};

let app;
let environment;
let dependencies;

beforeEach(async () => {
  ({ app, environment } = await createHeadlessApp());
  await app.setAlarm('07:00');
  dependencies = app.getDependencies();
});

describe('permanent notification', () => {
  test('runs the service with the type that the manifest declares', () => {
    expect(app.notifee.notifications.get('service').android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [SERVICE_TYPE_SPECIAL_USE],
      ongoing: true,
      autoCancel: false,
    });
  });

  test('has a small icon that the module ships', () => {
    const { smallIcon } = app.notifee.notifications.get('service').android;

    expect(
      existsSync(`modules/foredawn-android/android/src/main/res/drawable-xxxhdpi/${smallIcon}.png`),
    ).toBe(true);
  });

  test('skips the waiting sunrise with Skip', async () => {
    expect(app.notifee.notifications.get('service').android.actions).toMatchObject([{ title: 'Skip' }]);

    await app.sendNotificationEvent(NOTIFEE_EVENT_TYPES.actionPress, 'service');
    await environment.advanceClockTo('07:00');

    expect(environment.getTrace().lightChanges).toEqual([]);
  });

  test('stops the started sunrise with Stop', async () => {
    await environment.advanceClockTo('06:35');
    expect(app.notifee.notifications.get('service').android.actions).toMatchObject([{ title: 'Stop' }]);
    environment.clearTrace();

    await app.sendNotificationEvent(NOTIFEE_EVENT_TYPES.actionPress, 'service');
    await environment.advanceClockTo('07:00');

    expect(environment.getTrace().lightChanges).toEqual([]);
  });

  test('does not run its action when it is delivered', async () => {
    await app.sendNotificationEvent(NOTIFEE_EVENT_TYPES.delivered, 'service');

    expect(app.notifee.notifications.get('service').title).toBe('Next sunrise 06:30');
  });
});

test.each(['service', 'failure', 'readiness'])(
  'shows the %s notification silently on its own channel',
  async (id) => {
    await dependencies.notifier.showAlert({ ...ALERT, kind: 'failure' });
    await dependencies.notifier.showAlert({ ...ALERT, kind: 'readiness' });

    expect(app.notifee.channels.get(id)).toMatchObject({ importance: IMPORTANCE_LOW, vibration: false });
    expect(app.notifee.notifications.get(id).android).toMatchObject({
      channelId: id,
      defaults: [DEFAULT_LIGHTS],
    });
  },
);

describe('alert', () => {
  test("escapes a light's name, because Notifee parses HTML", async () => {
    await dependencies.notifier.showAlert({ ...ALERT, text: 'Not responding: <b>Bed & desk' });

    expect(app.notifee.notifications.get('failure').body).toBe('Not responding: &lt;b>Bed &amp; desk');
  });

  test('is removed when it is cancelled', async () => {
    await dependencies.notifier.showAlert(ALERT);

    await dependencies.notifier.cancelAlert('failure');

    expect([...app.notifee.notifications.keys()]).toEqual(['service']);
  });

  test('passes a press to the open app', async () => {
    const listener = jest.fn();
    dependencies.notificationPresses.addPressListener(listener);
    await dependencies.notifier.showAlert(ALERT);
    const detail = { notification: app.notifee.notifications.get('failure') };

    const { DeviceEventEmitter } = jest.requireActual('react-native');
    DeviceEventEmitter.emit('app.notifee.notification-event', { type: NOTIFEE_EVENT_TYPES.press, detail });

    expect(listener.mock.calls).toEqual([[ALERT.destination]]);
  });

  test('passes a press that starts the process to the first subscriber only', async () => {
    await dependencies.notifier.showAlert(ALERT);
    app.killProcess();
    await app.sendNotificationEvent(NOTIFEE_EVENT_TYPES.press, 'failure');
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];

    app.getDependencies().notificationPresses.addPressListener(firstListener);
    app.getDependencies().notificationPresses.addPressListener(secondListener);

    expect(firstListener.mock.calls).toEqual([[ALERT.destination]]);
    expect(secondListener).not.toHaveBeenCalled();
  });
});
