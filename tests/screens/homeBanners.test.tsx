import { screen } from '@testing-library/react-native';

import type { ServiceFault } from '@dev/fake-services/fakeService';

import { renderHome } from '../support/renderHome';

async function renderBridgeFault(fault: ServiceFault, time: string) {
  const app = await renderHome();
  app.environment.setFault('hue', fault);
  // A moved alarm gets its own readiness check.
  await app.setAlarm('07:05');
  await app.reopenAppAt(time);
  return app;
}

test('disables the test and shows a banner while no lights are selected', async () => {
  await renderHome({ selectedIds: [] });

  expect(screen.getByText('No lights selected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Test sunrise now' })).toBeDisabled();
});

test('needs no lights in "IFTTT / Tasker only" mode', async () => {
  await renderHome({ selectedIds: [], connections: [], iftttOnlyMode: true });

  expect(screen.queryByText('No lights selected')).toBeNull();
  expect(screen.getByRole('button', { name: 'Test sunrise now' })).toBeEnabled();
});

test('shows a banner while the phone is offline', async () => {
  const app = await renderHome();

  await app.runInAct(({ network }) => network.setOnline(false));

  expect(screen.getByText('Your phone is offline')).toBeOnTheScreen();
});

test.each([
  ['batteryExempt', /^Battery saver may stop sunrises/],
  ['notifications', /^Notifications are off/],
  ['exactAlarms', /^Sunrises may start late/],
] as const)('grants %s from its banner', async (kind, title) => {
  const app = await renderHome();
  app.environment.phone.settings.setPermissionGranted(kind, false);
  await app.resumeApp();

  await app.pressButton(title);

  expect(screen.queryByText(title)).toBeNull();
});

test('collapses more than three banners', async () => {
  const app = await renderHome({ selectedIds: [] });
  Object.assign(app.environment.phone.settings.permissions, {
    notifications: false,
    batteryExempt: false,
    exactAlarms: false,
  });
  await app.resumeApp();
  expect(screen.queryByText('Notifications are off')).toBeNull();

  await app.pressButton('2 more warnings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('removes the banner of a bridge that answers again when the user returns to the app', async () => {
  const app = await renderBridgeFault('unreachable', '22:45');
  expect(screen.getByText(/is unreachable$/)).toBeOnTheScreen();

  app.environment.setFault('hue', 'none');
  await app.resumeApp();

  expect(screen.queryByText(/is unreachable$/)).toBeNull();
});

test('opens the pairing screen from the banner of an unauthorized bridge', async () => {
  const app = await renderBridgeFault('unauthorized', '22:45');

  await app.pressButton(/is unauthorized, Pair the bridge again$/);

  expect(screen.getByText('Press the link button')).toBeOnTheScreen();
});

test('shows no brightness while a run reaches none of its lights', async () => {
  await renderBridgeFault('unreachable', '06:45');

  expect(screen.getByLabelText('Status: Error')).toBeOnTheScreen();
  expect(screen.getByText('Still trying, until 07:05.')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('shows the brightness again when the lights rejoin a failed run', async () => {
  const app = await renderBridgeFault('unreachable', '06:45');

  app.environment.setFault('hue', 'none');
  await app.advanceClockTo('06:53');

  expect(screen.getByText('60 %')).toBeOnTheScreen();
});

test('states the cause and the fix of a failed run until the error is dismissed', async () => {
  const app = await renderBridgeFault('unreachable', '08:00');
  expect(screen.getByLabelText(/^Sunrise failed today, .* didn't answer. Check its power/)).toBeOnTheScreen();

  await app.pressButton('Dismiss');

  expect(screen.getByLabelText('Status: Idle')).toBeOnTheScreen();
});

test('opens the Lights tab from the readiness notification', async () => {
  const app = await renderBridgeFault('unreachable', '22:45');

  await app.runInAct(({ phone }) => phone.pressNotification('readiness'));

  expect(screen.getByRole('tab', { name: 'Lights' })).toBeSelected();
});

test('says that access was refused while the bridge of a run is unauthorized', async () => {
  await renderBridgeFault('unauthorized', '06:45');

  expect(screen.getByText('Access refused')).toBeOnTheScreen();
  expect(screen.getByText(/unauthorized/)).toHaveTextContent(/Tap to connect it again/);
});

test('names a light that did not answer the readiness check', async () => {
  const app = await renderHome();
  app.environment.home.getLight('bedside').reachable = false;

  await app.setAlarm('07:05');

  expect(screen.getByText("Bedside lamp isn't responding")).toBeOnTheScreen();
  expect(screen.queryByText(/lights ready/)).toBeNull();
});
