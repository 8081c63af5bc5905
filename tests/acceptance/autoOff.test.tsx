import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('switches the lights off 5 minutes after the alarm', async () => {
  const app = await renderApp({
    setup: { selectedIds: ['bedside'], profiles: [{ id: 'profile', autoOff: true, autoOffMin: 5 }] },
  });
  await app.setAlarm('07:00');

  await app.reopenAppAt('07:04:59');
  expect(app.environment.getLightOutput('bedside').on).toBe(true);
  expect(screen.getByText('Lights off in 1 min')).toBeOnTheScreen();

  await app.advanceClockTo('07:05');
  expect(app.environment.getLightOutput('bedside').on).toBe(false);
  expect(screen.getByLabelText('Status: Idle')).toBeOnTheScreen();
});
