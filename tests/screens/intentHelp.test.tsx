import { APP_PACKAGE, BROADCAST_ACTIONS, DURATION_EXTRA, INTENT_ACTIONS } from '@/domain/intents';

import { renderSettings } from '../support/renderSettings';

test('copies every action, the package and the extra exactly', async () => {
  const texts = [
    ...Object.values(INTENT_ACTIONS),
    ...Object.values(BROADCAST_ACTIONS),
    APP_PACKAGE,
    DURATION_EXTRA,
  ];
  const app = await renderSettings(/^Tasker and Automate/);

  for (const text of texts) await app.pressButton(new RegExp(`copy ${text}$`));

  expect(app.environment.phone.records.copiedTexts).toEqual(texts);
});

test('ignores a start intent after intents are switched off', async () => {
  const app = await renderSettings(/^Tasker and Automate/);

  await app.pressControl('switch', /^Allow intents/);
  await app.runInAct((environment) => environment.sendIntent(INTENT_ACTIONS.start));

  expect((await app.getStatus()).openRuns).toEqual([]);
});
