import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

async function sendStartIntent() {
  const app = await renderApp({ setup: { selectedIds: ['bedside'] } });
  await app.runInAct((environment) =>
    environment.sendIntent('app.foredawn.action.START_SUNRISE', { durationMin: 5 }),
  );
  return app;
}

test('plays a 5-minute sunrise for a start intent with durationMin=5', async () => {
  const app = await sendStartIntent();

  await app.advanceClockTo('22:43:30');
  expect(Math.abs(app.environment.getLightOutput('bedside').brightness - 50)).toBeLessThan(1);

  await app.advanceClockTo('22:46');
  expect(app.environment.getLightOutput('bedside')).toMatchObject({ on: true, brightness: 100 });
});

test('logs the run with the trigger "intent"', async () => {
  const app = await sendStartIntent();

  await app.openTab('Settings');
  await app.pressButton(/^History/);
  await app.pressButton('Automation · 22:41, In progress');

  expect(screen.getByText('An intent from another app')).toBeOnTheScreen();
  expect(screen.getByText('Today at 22:41 · 5 min')).toBeOnTheScreen();
});
