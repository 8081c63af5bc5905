import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { TimeOfDay } from '@/domain/localTime';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import type { Environment, EnvironmentOptions } from '@dev/environment/environment';
import { type AppSetup, setUpApp } from '@dev/environment/setUpApp';
import type { TimeInput } from '@dev/environment/timeInput';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

interface RenderOptions extends EnvironmentOptions {
  /** Without it, the app is a fresh install at the permission gate. */
  setup?: AppSetup;
  /** Runs after `setup`, before the app is opened. */
  beforeLaunch?: (environment: Environment) => unknown;
  /** Called for each React commit. */
  onRender?: () => void;
}

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

const openEnvironments: Environment[] = [];

afterEach(async () => {
  cleanup();
  for (const environment of openEnvironments.splice(0)) await environment.closeEnvironment();
});

/** Renders the real app and engine on a fake phone. Each returned function resolves after both have reacted. */
export async function renderApp({
  setup,
  beforeLaunch,
  onRender = () => {},
  ...environmentOptions
}: RenderOptions = {}) {
  const environment = await createNodeEnvironment(environmentOptions);
  openEnvironments.push(environment);
  if (setup) await setUpApp(environment, setup);
  await beforeLaunch?.(environment);

  const { dependencies, loadEngine, activity } = environment.phone.openApp();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <Profiler id="app" onRender={onRender}>
        <App dependencies={dependencies} loadEngine={loadEngine} />
      </Profiler>
    </SafeAreaProvider>,
  );

  const waitUntilIdle = () => act(() => environment.advanceClockBy(0));

  async function runInAct(change: (environment: Environment) => unknown) {
    await act(async () => {
      await change(environment);
      await environment.advanceClockBy(0);
    });
    // The effects of the resulting render may call the engine again.
    await waitUntilIdle();
  }

  const pressControl = (role: ControlRole, name: string | RegExp) =>
    runInAct(() => fireEvent.press(screen.getByRole(role, { name })));

  await runInAct(() => {});
  return {
    environment,
    runInAct,
    pressControl,
    pressButton: (name: string | RegExp) => pressControl('button', name),
    openTab: (name: string) => pressControl('tab', name),
    enterText: (label: string, text: string) =>
      runInAct(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    setAlarm: (time: TimeInput) => runInAct(() => environment.setAlarm(time)),
    advanceClockTo: (time: TimeInput) => runInAct(() => environment.advanceClockTo(time)),
    advanceClockBy: (durationMs: number) => runInAct(() => environment.advanceClockBy(durationMs)),
    /** Hides the app until `time`, which is also faster than rendering every minute of a night. */
    async reopenAppAt(time: TimeInput) {
      await runInAct(() => activity.setVisible(false));
      await runInAct(() => environment.advanceClockTo(time));
      await runInAct(() => activity.setVisible(true));
    },
    /** Leaves the app and returns, as after a visit to the system settings. */
    resumeApp: () => runInAct(() => activity.returnFromSettings()),
    getStatus: async () => (await loadEngine()).statusStore.getState(),
    /** Sets the answers to the next time pickers, in order. Null, or no answer left, cancels the picker. */
    answerTimePicker(...times: (TimeOfDay | null)[]) {
      environment.phone.timePicker = { pickTime: async () => times.shift() ?? null };
    },
  };
}
