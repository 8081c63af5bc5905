import { screen } from '@testing-library/react-native';

import { renderSettings } from '../support/renderSettings';

async function enterDescription(description = 'The lamp stayed off') {
  const app = await renderSettings(/^Report a bug/);
  await app.enterText('What happened?', description);
  return { ...app, sharedFiles: app.environment.phone.records.sharedFiles };
}

test('shares the description with the log attached', async () => {
  const app = await enterDescription();

  await app.pressButton('Share report');

  expect(app.sharedFiles).toMatchObject([{ content: expect.stringMatching(/The lamp stayed off.*## Log/s) }]);
});

test('omits the log when its switch is off', async () => {
  const app = await enterDescription();

  await app.pressControl('switch', /^Attach the log/);
  await app.pressButton('Share report');

  expect(app.sharedFiles).toMatchObject([{ content: expect.not.stringContaining('## Log') }]);
});

test('requires a description', async () => {
  const app = await enterDescription(' \n');

  await app.pressButton('Share report');

  expect(screen.getByText('Describe what went wrong')).toBeOnTheScreen();
  expect(app.sharedFiles).toEqual([]);
});

test('asks before discarding a description that was not shared', async () => {
  const app = await enterDescription();

  await app.pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('closes without a question after sharing', async () => {
  const app = await enterDescription();
  await app.pressButton('Share report');

  await app.pressButton('Back');

  expect(screen.queryByLabelText('What happened?')).toBeNull();
});
