import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { HomeDescription } from '@dev/environment/homeDescription';
import type { AppSetup } from '@dev/environment/setUpApp';

import { renderApp } from '../support/renderApp';

async function renderLights(setup: AppSetup = {}, home: Partial<HomeDescription> = {}) {
  const app = await renderApp({ setup, ...home });
  await app.openTab('Lights');
  return {
    ...app,
    async pressBridgeMenuItem(name: string) {
      await app.pressButton('Options for Hue Bridge');
      await app.pressButton(name);
    },
  };
}

describe('selection', () => {
  test('counts a light once when it and its room are selected', async () => {
    const app = await renderLights({ selectedIds: ['bedside'] });

    await app.pressControl('checkbox', /^Bedroom/);

    expect(screen.getByText('3 lights selected')).toBeOnTheScreen();
  });

  test('offers no checkbox for an on/off plug', async () => {
    await renderLights({}, { lights: [{ id: 'plug', type: 'onOff' }] });

    expect(screen.getByText(/can't show a sunrise/)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('lists a selected light that left the bridge until it is unchecked', async () => {
    const app = await renderLights({ selectedIds: ['bedside'] });
    app.environment.home.bridge.removeLight('bedside');
    await app.pressBridgeMenuItem('Refresh lights');

    await app.pressControl('checkbox', /^Bedside lamp, No longer available/);

    expect(screen.queryByText('Bedside lamp')).toBeNull();
  });

  test('says when the phone alarm does not use the selection', async () => {
    await renderLights({ follow: { targetIds: ['desk'] } });

    expect(screen.getByText(/Your phone alarm has its own lights/)).toBeOnTheScreen();
  });

  test('hides the lights in IFTTT / Tasker only mode', async () => {
    await renderLights({ iftttOnlyMode: true });

    expect(screen.getByText('IFTTT / Tasker only mode')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('refresh', () => {
  test('lists a new light after a pull-down', async () => {
    const app = await renderLights();
    app.environment.home.addLight({ id: 'hall', name: 'Hall' });

    await app.runInAct(() => void fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(screen.getByRole('checkbox', { name: /^Hall/ })).not.toBeChecked();
  });

  test('marks a light that does not respond', async () => {
    const app = await renderLights();
    app.environment.home.getLight('ceiling').reachable = false;

    await app.pressBridgeMenuItem('Refresh lights');

    expect(screen.getByRole('checkbox', { name: /^Ceiling, Not responding/ })).toBeOnTheScreen();
  });

  test('reconnects an unreachable bridge with "Try again"', async () => {
    const app = await renderLights({ connections: ['hue'] });
    app.environment.setFault('hue', 'unreachable');
    await app.pressBridgeMenuItem('Refresh lights');
    await app.advanceClockBy(20_000);
    expect(screen.getByText('Unreachable')).toBeOnTheScreen();

    app.environment.setFault('hue', 'none');
    await app.pressButton('Try again');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('explains a bridge without lights', async () => {
    await renderLights({ connections: ['hue'] }, { lights: [] });

    expect(screen.getByText('No lights on this bridge')).toBeOnTheScreen();
  });
});

describe('removal', () => {
  async function openRemovalDialog() {
    const app = await renderLights({
      schedules: [
        { id: 'school', name: 'School', time: '07:10', targetIds: ['bedroom'], exportToBridge: true },
        { id: 'work', name: 'Work', time: '08:00', targetIds: ['desk'] },
      ],
    });
    await app.pressBridgeMenuItem('Remove bridge');
    return app;
  }

  test('names only the schedules that use the connection', async () => {
    await openRemovalDialog();

    expect(screen.getByText('School · 07:10')).toBeOnTheScreen();
    expect(screen.queryByText(/^Work/)).toBeNull();
  });

  test('keeps the bridge when the dialog is cancelled', async () => {
    const app = await openRemovalDialog();

    await app.pressButton('Cancel');

    expect((await app.getStatus()).connections).toHaveLength(2);
  });

  test('removes the bridge together with its exported schedules', async () => {
    const app = await openRemovalDialog();

    await app.pressButton('Remove');

    expect(screen.queryByText('Bedroom')).toBeNull();
    expect(app.environment.getTrace().bridgeScheduleCount).toBe(0);
  });

  test('asks again when exported schedules remain on the bridge', async () => {
    const app = await openRemovalDialog();
    app.environment.setFault('hue', 'serverError');

    await app.pressButton('Remove');
    expect((await app.getStatus()).connections).toHaveLength(2);

    await app.pressButton('Remove anyway');
    expect((await app.getStatus()).connections).toMatchObject([{ source: 'lifx' }]);
  });
});
