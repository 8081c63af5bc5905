import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('moves a waiting sunrise by one hour when the alarm moves from 07:00 to 08:00', async () => {
  const app = await renderApp({ setup: { selectedIds: ['bedside'] } });
  await app.setAlarm('07:00');
  expect(screen.getByLabelText(/^Sunrise starts tomorrow at 06:30/)).toBeOnTheScreen();

  await app.setAlarm('08:00');

  expect(screen.getByLabelText(/^Sunrise starts tomorrow at 07:30/)).toBeOnTheScreen();
  await app.reopenAppAt('07:29:59');
  expect(app.environment.getLightOutput('bedside').on).toBe(false);
  await app.advanceClockTo('07:30');
  expect(app.environment.getLightOutput('bedside').on).toBe(true);
});
