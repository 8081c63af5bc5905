import { screen } from '@testing-library/react-native';

import { INTENT_ACTIONS } from '@/domain/intents';

import { renderSettings } from '../support/renderSettings';

/** The log has a warning for a rejected intent, and an info entry for a started run. */
async function renderLog() {
  const app = await renderSettings(/^Debug menu/, {
    beforeLaunch: async (environment) => {
      await environment.sendIntent(INTENT_ACTIONS.start, { durationMin: 'soon' });
      await environment.sendIntent(INTENT_ACTIONS.start);
    },
  });
  await app.pressButton(/^Log/);
  return app;
}

test('hides info entries with "Problems only"', async () => {
  const app = await renderLog();
  expect(screen.getByText(/^Run started/)).toBeOnTheScreen();

  await app.pressControl('switch', 'Problems only');

  expect(screen.getByText(/^Intent rejected/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Run started/)).toBeNull();
});

test('shows new entries after a refresh', async () => {
  const app = await renderLog();
  await app.runInAct((environment) => environment.sendIntent(INTENT_ACTIONS.cancel));

  await app.pressButton('Refresh');

  expect(screen.getByText(/^Run ended/)).toBeOnTheScreen();
});

test('clears the log after a confirmation', async () => {
  const app = await renderLog();

  await app.pressButton('Clear log');
  await app.pressButton('Clear');

  expect(screen.getByText('The log is empty')).toBeOnTheScreen();
});
