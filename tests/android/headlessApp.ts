import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import { setUpApp } from '@dev/environment/setUpApp';
import { AppActivity } from '@dev/fake-phone/appActivity';
import { AppProcess } from '@dev/fake-phone/appProcess';
import { createAppDependencies } from '@dev/fake-phone/createAppDependencies';
import { ExactAlarms } from '@dev/fake-phone/exactAlarms';

import { FakeNotifeeModule } from './fakeNotifeeModule';
import { mockNativeBindings } from './nativeBindings';

export const NOTIFEE_EVENT_TYPES = { press: 1, actionPress: 2, delivered: 3 };

/** Runs index.ts on the fake phone without an activity, and starts its tasks as the Kotlin receivers do. */
class HeadlessApp {
  notifee = new FakeNotifeeModule();
  firedAlarmKinds = [];
  /** Maps the id of each unfinished task to the function that releases its wake lock. */
  activeTasks = new Map();
  lastTaskId = 0;
  process = null;

  constructor(environment) {
    this.environment = environment;
    this.exactAlarms = new ExactAlarms(environment.phone.wallClock, (kind) => {
      this.firedAlarmKinds.push(kind);
      this.startBroadcastTask(`app.foredawn.alarm.${kind}`, {});
    });
  }

  /** Returns the root component that index.ts registers. */
  startProcess() {
    const { phone } = this.environment;
    this.process = new AppProcess(phone.power, () => {});
    mockNativeBindings({
      phone: createAppDependencies(phone, this.process, new AppActivity(phone.power)),
      exactAlarms: this.exactAlarms,
      notifeeModule: this.notifee,
      notifyTaskFinished: (taskId) => {
        this.activeTasks.get(taskId)();
        this.activeTasks.delete(taskId);
      },
    });
    jest.doMock('@/App', () => {
      throw new Error('A headless start evaluated src/App.tsx');
    });
    const registerRootComponent = jest.fn();
    jest.doMock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent }));
    jest.requireActual('../../index');
    return registerRootComponent.mock.lastCall[0];
  }

  killProcess() {
    this.process.isAlive = false;
    this.process = null;
    this.environment.phone.power.releaseAllLocks();
    this.notifee.notifications.delete('service');
  }

  startTask(taskName, data) {
    if (!this.process) this.startProcess();
    const taskId = ++this.lastTaskId;
    this.activeTasks.set(taskId, this.environment.phone.power.addWakeSource());
    jest.requireActual('react-native').AppRegistry.startHeadlessTask(taskId, taskName, data);
  }

  startBroadcastTask(action, extras) {
    this.exactAlarms.scheduleExactAlarm('taskRetry', Date.now() + 30_000);
    this.startTask('ForedawnBroadcast', { action, extras });
  }

  sendBroadcast(action, extras = {}) {
    this.startBroadcastTask(action, extras);
    return this.environment.advanceClockBy(0);
  }

  async setAlarm(time) {
    await this.environment.setAlarm(time);
    await this.sendBroadcast('android.app.action.NEXT_ALARM_CLOCK_CHANGED');
  }

  sendNotificationEvent(type, notificationId) {
    const notification = this.notifee.notifications.get(notificationId);
    this.startTask('app.notifee.notification-event', { type, detail: { notification } });
    return this.environment.advanceClockBy(0);
  }

  /** Returns the dependencies that the running process would pass to `App`. */
  getDependencies() {
    return jest.requireActual('@/native-modules/androidDependencies').androidDependencies;
  }
}

/** Returns a configured install whose process is not running. JavaScript timers never fire. */
export async function createHeadlessApp(setup = { selectedIds: ['bedside'] }) {
  const environment = await createNodeEnvironment();
  await setUpApp(environment, setup);
  // This stops the fake phone from starting an engine of its own.
  environment.phone.powerOff();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Date, 'now').mockImplementation(environment.clock.getCurrentTime);
  return { environment, app: new HeadlessApp(environment) };
}
