import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('shows 06:30 as the sunrise start of a phone alarm at 07:00', async () => {
  const app = await renderApp({ lights: [{ id: 'bedside' }], setup: { selectedIds: ['bedside'] } });

  await app.setAlarm('07:00');

  expect(screen.getByLabelText('Sunrise starts tomorrow at 06:30, in 7 h 49 min')).toHaveTextContent(/06:30/);
  expect(screen.getByLabelText('Status: Waiting')).toBeOnTheScreen();
});
