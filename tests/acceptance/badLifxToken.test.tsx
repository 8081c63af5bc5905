import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('shows an "unauthorized" error and saves no account for an invalid LIFX token', async () => {
  const app = await renderApp({ setup: { connections: [] } });
  await app.openTab('Lights');
  await app.pressButton('Add LIFX');

  await app.enterText('Personal access token', 'invalid-token');
  await app.pressButton('Connect');

  expect(screen.getByText(/unauthorized/)).toBeOnTheScreen();
  expect((await app.getStatus()).connections).toEqual([]);
  expect(app.environment.phone.storage.secrets.size).toBe(0);
});
