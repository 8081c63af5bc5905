import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('plans no run for an alarm outside the active hours', async () => {
  const app = await renderApp({
    setup: { selectedIds: ['bedside'], follow: { activeStart: '05:00', activeEnd: '09:00' } },
  });

  await app.setAlarm('14:00');

  expect(screen.getByText('Alarm outside active hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Status: Idle')).toBeOnTheScreen();
  expect((await app.getStatus()).upcomingRuns).toEqual([]);
  await app.reopenAppAt('13:59');
  expect(app.environment.getLightOutput('bedside').on).toBe(false);
});
