import { screen } from '@testing-library/react-native';

import { renderProfileEditor } from '../support/renderSchedules';

test('a white-only light skips twilight, and its sunrise proceeds', async () => {
  const app = await renderProfileEditor({}, { selectedIds: ['ceiling'] });
  await app.pressControl('switch', /^Twilight/);
  await app.pressButton('Save');
  await app.pressButton('Done');
  await app.setAlarm('07:00');

  await app.advanceClockTo('06:25');
  expect(app.environment.getLightOutput('ceiling').on).toBe(false);

  await app.advanceClockTo('07:00');
  expect(app.environment.getLightOutput('ceiling')).toMatchObject({ on: true, brightness: 100 });

  await app.openTab('Settings');
  await app.pressButton(/^History/);
  await app.pressButton(/Phone alarm/);
  expect(screen.getByText('Twilight skipped')).toBeOnTheScreen();
  expect(screen.getByText('Sunrise finished')).toBeOnTheScreen();
});
