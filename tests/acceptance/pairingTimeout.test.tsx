import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('asks for a retry and saves no bridge when the link button is not pressed for 30 s', async () => {
  const app = await renderApp({ setup: { connections: [] } });
  await app.openTab('Lights');
  await app.pressButton('Add Hue bridge');
  await app.advanceClockBy(4000);
  await app.pressButton(/^Hue Bridge/);

  await app.advanceClockBy(29_000);
  expect(screen.getByText('Press the link button')).toBeOnTheScreen();

  await app.advanceClockBy(1000);
  expect(screen.getByText('Link button not pressed, retry')).toBeOnTheScreen();
  expect((await app.getStatus()).connections).toEqual([]);
});
