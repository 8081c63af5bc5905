import { screen } from '@testing-library/react-native';

import type { PermissionState } from '@/platform/permissions';

import { renderApp } from '../support/renderApp';

function renderFirstLaunch(permissions: Partial<PermissionState> = {}, { grantsRequests = true } = {}) {
  return renderApp({
    beforeLaunch: ({ phone: { settings } }) => {
      Object.assign(settings.permissions, permissions);
      settings.grantsPermissionRequests = grantsRequests;
    },
  });
}

test('requests overlay, notifications and the battery exemption in order, then shows Home', async () => {
  const app = await renderFirstLaunch();

  await app.pressButton('Allow display over apps');
  await app.pressButton('Allow notifications');
  await app.pressButton('Allow background use');

  expect(app.environment.phone.records.openedSettings).toEqual(['overlay', 'notifications', 'batteryExempt']);
  expect(screen.getByText('No alarm found')).toBeOnTheScreen();
});

test('offers only another attempt after the overlay permission is refused', async () => {
  const app = await renderFirstLaunch({}, { grantsRequests: false });

  await app.pressButton('Allow display over apps');

  expect(screen.getByText(/can't open without this permission/)).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Open settings again');
});

test('omits the overlay step where Android does not require it', async () => {
  await renderFirstLaunch({ overlay: 'notRequired' });

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('needs no press if every permission is granted', async () => {
  await renderFirstLaunch({ overlay: 'granted', notifications: true, batteryExempt: true });

  expect(screen.getByText('No alarm found')).toBeOnTheScreen();
});

test('opens the notification settings after the system dialog was refused', async () => {
  const app = await renderFirstLaunch({ overlay: 'granted' }, { grantsRequests: false });

  await app.pressButton('Allow notifications');
  await app.pressButton('Open notification settings');

  expect(app.environment.phone.records.openedSettings).toEqual(['notifications', 'notificationSettings']);
});

test('continues to Home with warnings without the optional permissions', async () => {
  const app = await renderFirstLaunch({ overlay: 'granted' }, { grantsRequests: false });

  await app.pressButton('Not now');
  await app.pressButton('Allow background use');
  await app.pressButton('Continue anyway');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByText('Battery saver may stop sunrises')).toBeOnTheScreen();
  expect((await app.getStatus()).settings.permissionGateCompleted).toBe(true);
});

test('blocks a later launch if the overlay permission was revoked', async () => {
  await renderApp({
    setup: {},
    beforeLaunch: ({ phone }) => phone.settings.setPermissionGranted('overlay', false),
  });

  expect(screen.getByText('Permission needed')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('advances when the user returns from granting a permission in the system settings', async () => {
  const app = await renderFirstLaunch();

  app.environment.phone.settings.setPermissionGranted('overlay', true);
  await app.resumeApp();

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});
