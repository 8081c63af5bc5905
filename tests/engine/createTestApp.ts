import { formatTimeOfDay, getLocalTime } from '@/domain/localTime';
import type { SunriseProfile } from '@/domain/profile';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import type { Environment, EnvironmentOptions } from '@dev/environment/environment';
import {
  createScheduleInput,
  setUpApp,
  type AppSetup,
  type ScheduleDescription,
} from '@dev/environment/setUpApp';

const environments: Environment[] = [];

afterEach(async () => {
  for (const environment of environments.splice(0)) await environment.closeEnvironment();
});

export interface TestAppOptions extends AppSetup, EnvironmentOptions {
  profile?: Partial<SunriseProfile>;
}

/**
 * Starts on Monday at 22:41 in Berlin. Unless `options` says otherwise, the bedside lamp is selected and the profile
 * is the default one without auto-off.
 */
export async function createTestApp({ profile, ...options }: TestAppOptions = {}) {
  const environment = await createNodeEnvironment(options);
  environments.push(environment);
  await setUpApp(environment, {
    selectedIds: ['bedside'],
    profiles: [{ id: 'main', autoOff: false, ...profile }],
    ...options,
  });

  /** Returns `HH:MM:SS` in the phone's time zone. */
  function formatTime(timestamp: number) {
    const { minuteOfDay } = getLocalTime(timestamp, environment.phone.wallClock.getUtcOffsetMs);
    return `${formatTimeOfDay(minuteOfDay)}:${new Date(timestamp).toISOString().slice(17, 19)}`;
  }

  /** Returns the history, oldest first. */
  async function getRuns() {
    return (await environment.runCommand((engine) => engine.listRuns())).reverse();
  }

  return Object.assign(environment, {
    formatTime,
    getRuns,
    getEventTypes: async () => (await getRuns()).flatMap((run) => run.events.map((event) => event.type)),
    getBrightness: (lightId = 'bedside') => {
      const { on, brightness } = environment.getLightOutput(lightId);
      return on ? Math.round(brightness) : 'off';
    },
    getLightChanges: (origin = 'app') =>
      environment.home.lightChanges
        .filter((change) => change.origin === origin)
        .map((change) => ({ ...change, time: formatTime(change.timestamp) })),
    getRequestTimes: (service: string) =>
      environment.network.requests
        .filter((request) => request.service === service)
        .map(({ timestamp }) => formatTime(timestamp)),
    getNotifications: (kind: string) =>
      environment.getTrace().notifications.filter((record) => record.kind === kind),
    saveSchedule: (schedule: ScheduleDescription) =>
      environment.runCommand((engine) =>
        engine.saveSchedule(createScheduleInput(engine, environment.home, schedule)),
      ),
    updateProfile: (changes: Partial<SunriseProfile>) =>
      environment.runCommand((engine) =>
        engine.saveProfile({ ...engine.statusStore.getState().profiles[0]!, ...changes }),
      ),
    async powerOffUntil(time: string) {
      environment.phone.powerOff();
      await environment.advanceClockTo(time);
      environment.phone.powerOn();
      await environment.advanceClockBy(0);
    },
  });
}

/** Like `createTestApp`, with the phone alarm set to 07:00 and the clock advanced to `time`. */
export async function createAlarmApp(time: string, options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.setAlarm('07:00');
  await app.advanceClockTo(time);
  app.clearTrace();
  return app;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
