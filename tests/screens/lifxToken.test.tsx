import { screen } from '@testing-library/react-native';

import type { AppSetup } from '@dev/environment/setUpApp';
import { LIFX_TOKEN } from '@dev/fake-services/credentials';

import { renderApp } from '../support/renderApp';

const TOKEN_LABEL = 'Personal access token';

async function enterToken(token: string, setup: AppSetup = { connections: [] }) {
  const app = await renderApp({ setup });
  await app.openTab('Lights');
  await app.pressButton('Add LIFX');
  await app.enterText(TOKEN_LABEL, token);
  return app;
}

test('lists the lights of a token that was pasted with whitespace', async () => {
  const app = await enterToken(` ${LIFX_TOKEN}\n`);

  await app.pressButton('Connect');
  await app.pressButton('Choose lights');

  expect(screen.getByRole('checkbox', { name: /^Floor lamp/ })).toBeOnTheScreen();
});

test('sends no request for a blank token', async () => {
  const app = await enterToken('  ');

  await app.pressButton('Connect');

  expect(screen.getByText('Paste your token')).toBeOnTheScreen();
  expect(app.environment.getTrace().requests).toEqual([]);
});

test('keeps the token when the phone is offline', async () => {
  const app = await enterToken(LIFX_TOKEN);
  await app.runInAct(({ network }) => network.setOnline(false));

  await app.pressButton('Connect');

  expect(screen.getByText(/Can't reach LIFX/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TOKEN_LABEL)).toHaveDisplayValue(LIFX_TOKEN);
});

test('rejects an account name that is too long', async () => {
  const app = await enterToken(LIFX_TOKEN);
  await app.enterText('Account name (optional)', 'x'.repeat(61));

  await app.pressButton('Connect');

  expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
});

test('adds a second account under its name', async () => {
  const app = await enterToken('second-token', { connections: ['lifx'] });
  app.environment.home.lifxCloud.addAccount('second-token').addLight({ id: 'porch' });
  await app.enterText('Account name (optional)', 'Cabin');

  await app.pressButton('Connect');

  expect((await app.getStatus()).connections).toMatchObject([{ label: 'LIFX' }, { label: 'Cabin' }]);
});

test('asks before discarding a typed token', async () => {
  const app = await enterToken(LIFX_TOKEN);

  await app.pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('keeps the selection when a revoked token is replaced', async () => {
  const app = await renderApp({ setup: { connections: ['lifx'], selectedIds: ['floor'] } });
  const { lifxAccount, lifxCloud } = app.environment.home;
  lifxCloud.revokeToken(LIFX_TOKEN);
  lifxCloud.addToken('new-token', lifxAccount);
  await app.runInAct((environment) => environment.runCommand((engine) => engine.refreshLights()));
  await app.openTab('Lights');

  await app.pressButton(/^Enter a new token/);
  await app.enterText(TOKEN_LABEL, 'new-token');
  await app.pressButton('Connect');
  await app.pressButton('Done');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Floor lamp/ })).toBeChecked();
});
