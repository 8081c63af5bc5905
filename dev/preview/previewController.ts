import { Mutex } from 'async-mutex';

import { setUpDemoHome } from '@dev/environment/demoHome';
import type { Environment, EnvironmentOptions } from '@dev/environment/environment';
import { type AppSetup, setUpApp } from '@dev/environment/setUpApp';

import { createBrowserEnvironment } from './createBrowserEnvironment';
import { reportError, usePreviewStore } from './previewStore';

const TICK_INTERVAL_MS = 100;
/** Keeps each advance short on a slow machine, so that a change of speed applies promptly. */
const MAX_TICK_MS = 250;

const replacementMutex = new Mutex();

export const previewController = {
  /** `resetEnvironment` and `loadDemoHome` replace it. */
  get environment(): Environment {
    const { environment } = usePreviewStore.getState();
    if (!environment) throw new Error('The environment is being replaced: await the previous call');
    return environment;
  },

  /** 0 pauses the clock. The speed is kept when the environment is replaced. */
  setClockSpeed(clockSpeed: number): void {
    usePreviewStore.setState({ clockSpeed });
  },

  /** Starts again from a fresh install, configured with `setup` if that is given, and opens the app. */
  resetEnvironment(options?: EnvironmentOptions, setup?: AppSetup): Promise<void> {
    return replaceEnvironment(options, setup && ((environment) => setUpApp(environment, setup)));
  },

  loadDemoHome(): Promise<void> {
    return replaceEnvironment({}, setUpDemoHome);
  },

  /** Kills the process and opens the app again. */
  restartApp(): Promise<void> {
    const { environment } = previewController;
    environment.phone.killProcess();
    environment.phone.openApp();
    publishTick();
    return environment.advanceClockBy(0);
  },
};

export async function startPreview(): Promise<void> {
  await previewController.resetEnvironment();
  setInterval(publishTick, TICK_INTERVAL_MS);
  runClock().catch(reportError);
}

function replaceEnvironment(
  options?: EnvironmentOptions,
  setUp?: (environment: Environment) => Promise<void>,
): Promise<void> {
  return replacementMutex.runExclusive(async () => {
    const previousEnvironment = usePreviewStore.getState().environment;
    usePreviewStore.setState({ environment: null, timePickerRequest: null, errorMessage: null });
    await previousEnvironment?.closeEnvironment();
    const environment = await createBrowserEnvironment(options);
    await setUp?.(environment);
    environment.phone.openApp();
    usePreviewStore.setState({ environment });
  });
}

async function runClock(): Promise<never> {
  let previousTickAt = Date.now();
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
    const tickAt = Date.now();
    const { environment, clockSpeed } = usePreviewStore.getState();
    const durationMs = Math.min(tickAt - previousTickAt, MAX_TICK_MS) * clockSpeed;
    previousTickAt = tickAt;
    if (durationMs > 0) await environment?.advanceClockBy(durationMs);
  }
}

function publishTick(): void {
  usePreviewStore.setState(({ tickCount }) => ({ tickCount: tickCount + 1 }));
}
