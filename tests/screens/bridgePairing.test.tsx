import { screen } from '@testing-library/react-native';

import type { ServiceFault } from '@dev/fake-services/fakeService';

import { renderApp } from '../support/renderApp';

const DISCOVERY_TIMEOUT_MS = 4000;
const POLL_INTERVAL_MS = 2000;

async function completeDiscovery(fault: ServiceFault = 'none') {
  const app = await renderApp({ setup: { connections: [] } });
  app.environment.setFault('hue', fault);
  await app.openTab('Lights');
  await app.pressButton('Add Hue bridge');
  await app.advanceClockBy(DISCOVERY_TIMEOUT_MS);
  return app;
}

async function startCountdown() {
  const app = await completeDiscovery();
  await app.pressButton(/^Hue Bridge/);
  return app;
}

async function submitAddress(address: string, fault?: ServiceFault) {
  const app = await completeDiscovery(fault);
  await app.pressButton('Enter IP address');
  await app.enterText('IP address', address);
  await app.pressButton('Connect');
  return app;
}

test('lists the lights after the link button is pressed', async () => {
  const app = await startCountdown();

  app.environment.home.bridge.pressLinkButton();
  await app.advanceClockBy(POLL_INTERVAL_MS);
  await app.pressButton('Choose lights');

  expect(screen.getByRole('checkbox', { name: 'Bedroom, Room · 3 lights' })).toBeOnTheScreen();
});

test('counts down the seconds that are left', async () => {
  const app = await startCountdown();

  await app.advanceClockBy(8000);

  expect(screen.getByText('22 s left')).toBeOnTheScreen();
});

test('restarts the countdown on retry', async () => {
  const app = await startCountdown();
  await app.advanceClockBy(30_000);

  await app.pressButton('Retry');

  expect(screen.getByText('30 s left')).toBeOnTheScreen();
});

test.each(['Cancel', 'Back'])('stops polling after "%s"', async (buttonName) => {
  const app = await startCountdown();

  await app.pressButton(buttonName);
  app.environment.clearTrace();
  await app.advanceClockBy(30_000);

  expect(app.environment.getTrace().requests).toEqual([]);
});

test('reports a bridge that stops answering during the countdown', async () => {
  const app = await startCountdown();

  app.environment.setFault('hue', 'unreachable');
  await app.advanceClockBy(2 * POLL_INTERVAL_MS);

  expect(screen.getByText('The bridge stopped answering')).toBeOnTheScreen();
});

test('mentions Bluetooth-only lights when no bridge is found', async () => {
  await completeDiscovery('unreachable');

  expect(screen.getByText('Bluetooth-only Hue lights are not supported')).toBeOnTheScreen();
});

test('finds a bridge with "Search again"', async () => {
  const app = await completeDiscovery('unreachable');
  app.environment.setFault('hue', 'none');

  await app.pressButton('Search again');
  await app.advanceClockBy(DISCOVERY_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: /^Hue Bridge/ })).toBeOnTheScreen();
});

test('accepts a pasted address with spaces, a scheme and a slash', async () => {
  await submitAddress(' https://127.0.1.20/ ');

  expect(screen.getByText('Press the link button')).toBeOnTheScreen();
});

test.each<[string, ServiceFault, RegExp]>([
  ['', 'none', /Enter an address like/],
  ['127.0.1.999', 'none', /Enter an address like/],
  ['127.0.1.99', 'none', /Nothing answered/],
  ['127.0.1.20', 'malformed', /isn't a Hue bridge/],
])('keeps the address "%s" beside its error', async (address, fault, expectedError) => {
  await submitAddress(address, fault);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('IP address')).toHaveDisplayValue(address);
});

test('keeps the selection when an unauthorized bridge is paired again', async () => {
  const app = await renderApp({ setup: { connections: ['hue'], selectedIds: ['bedroom'] } });
  app.environment.home.bridge.revokeUsernames();
  await app.runInAct((environment) => environment.runCommand((engine) => engine.refreshLights()));
  await app.openTab('Lights');

  app.environment.home.bridge.pressLinkButton();
  await app.pressButton(/^Pair this bridge again/);
  await app.advanceClockBy(POLL_INTERVAL_MS);
  await app.pressButton('Done');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Bedroom/ })).toBeChecked();
});
