import { IFTTT_KEY } from '@dev/fake-services/credentials';

import { renderApp } from '../support/renderApp';

test('sends the start event for "Test sunrise now" in IFTTT / Tasker only mode without lights', async () => {
  const app = await renderApp({ setup: { connections: [] } });
  await app.openTab('Settings');
  await app.pressButton(/^IFTTT/);
  await app.enterText('Webhooks key', IFTTT_KEY);
  await app.pressButton('Save');
  await app.pressButton(/^Debug menu/);
  await app.pressControl('switch', 'IFTTT / Tasker only mode');
  await app.pressButton('Back');
  await app.openTab('Home');

  await app.pressButton('Test sunrise now');

  expect(app.environment.home.ifttt.events).toMatchObject([
    { event: 'sunrise_start', values: { value1: 'test' } },
  ]);
});
