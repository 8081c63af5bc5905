import { screen } from '@testing-library/react-native';

import type { PermissionKind } from '@/platform/permissions';

import { renderSettings } from '../support/renderSettings';

const renderWithout = (kind: PermissionKind) =>
  renderSettings(/^Permissions and battery/, {
    beforeLaunch: ({ phone }) => phone.settings.setPermissionGranted(kind, false),
  });

test('requests a missing battery exemption', async () => {
  const app = await renderWithout('batteryExempt');

  await app.pressButton(/^Battery use/);

  expect(screen.getByText('Excluded from battery saving')).toBeOnTheScreen();
});

test('opens the notification settings instead of the system dialog', async () => {
  const app = await renderWithout('notifications');

  await app.pressButton(/^Notifications/);

  expect(app.environment.phone.records.openedSettings).toEqual(['notificationSettings']);
});

test('shows a permission that was revoked in the system settings', async () => {
  const app = await renderSettings(/^Permissions and battery/);
  app.environment.phone.settings.setPermissionGranted('batteryExempt', false);

  await app.resumeApp();

  expect(screen.getByText('Battery saver may stop sunrises')).toBeOnTheScreen();
});

test("expands the steps for the phone's manufacturer", async () => {
  await renderSettings(/^Permissions and battery/, {
    beforeLaunch: ({ phone }) => (phone.settings.deviceInfo.manufacturer = 'HUAWEI'),
  });

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName('Huawei, Honor, Your phone');
});
