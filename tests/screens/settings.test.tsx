import { screen } from '@testing-library/react-native';

import { renderSettings } from '../support/renderSettings';

test('shows the current value in each row', async () => {
  await renderSettings(null, {
    setup: { ifttt: {}, follow: { alarmCorrectionMin: 5 } },
    beforeLaunch: ({ phone }) => phone.settings.setPermissionGranted('notifications', false),
  });

  expect(screen.getByRole('button', { name: 'Profiles, 1 profile' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alarm source, +5 min' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'IFTTT, On' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Permissions and battery, 1 not allowed' })).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await renderSettings(null, {
    beforeLaunch: ({ phone }) => (phone.settings.deviceInfo.appVersion = '2.3.4'),
  });

  expect(screen.getByText('Foredawn 2.3.4')).toBeOnTheScreen();
});
