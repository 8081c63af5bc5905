import { screen } from '@testing-library/react-native';

import { renderSettings } from '../support/renderSettings';

const renderWithAlarm = (sourcePackage?: string) =>
  renderSettings(/^Alarm source/, {
    beforeLaunch: (environment) => environment.setAlarm('07:00', sourcePackage),
  });

test('ignores an app whose switch is turned off', async () => {
  const app = await renderWithAlarm('com.urbandroid.sleep');

  await app.pressControl('switch', /^Sleep as Android/);

  expect((await app.getStatus()).upcomingRuns).toEqual([]);
});

test('follows an ignored app again', async () => {
  const app = await renderWithAlarm();
  await app.pressControl('switch', /^Clock/);

  await app.pressControl('switch', 'Clock, Ignored');

  expect((await app.getStatus()).upcomingRuns).toHaveLength(1);
});

test('offers no switch for an app that is not a clock', async () => {
  await renderWithAlarm('com.android.providers.calendar');

  expect(screen.getByText('Not a clock app, so always ignored')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('shows the package name of an app without a label', async () => {
  await renderWithAlarm('org.example.clock');

  expect(screen.getByRole('switch', { name: /^org\.example\.clock/ })).toBeChecked();
});

test('adds the correction to the next alarm', async () => {
  const app = await renderWithAlarm();

  await app.pressControl('radio', 'Add 15 minutes');

  expect(screen.getByText('Tomorrow at 07:15')).toBeOnTheScreen();
});
