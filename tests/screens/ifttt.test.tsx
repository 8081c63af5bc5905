import { screen } from '@testing-library/react-native';

import { IFTTT_KEY } from '@dev/fake-services/credentials';

import { renderSettings } from '../support/renderSettings';

const renderWithoutKey = () => renderSettings(/^IFTTT/);
const renderWithKey = () => renderSettings(/^IFTTT/, { setup: { ifttt: {} } });

test('stores the key from a pasted address', async () => {
  const app = await renderWithoutKey();

  await app.enterText('Webhooks key', `https://maker.ifttt.com/use/${IFTTT_KEY}`);
  await app.pressButton('Save');

  expect([...app.environment.phone.storage.secrets.values()]).toContain(IFTTT_KEY);
});

test('switches events on when the first key is entered', async () => {
  const app = await renderWithoutKey();

  await app.enterText('Webhooks key', IFTTT_KEY);

  expect(screen.getByRole('switch', { name: /^Send events/ })).toBeChecked();
});

test('shows an empty field when a stored key is replaced', async () => {
  const app = await renderWithKey();

  await app.pressButton('Replace key');

  expect(screen.getByLabelText('Webhooks key')).toHaveDisplayValue('');
});

test('keeps the stored key when events are switched off', async () => {
  const app = await renderWithKey();

  await app.pressControl('switch', /^Send events/);
  await app.pressButton('Save');

  expect((await app.getStatus()).ifttt).toMatchObject({ hasKey: true, enabled: false });
});

test('requires a key before the first save', async () => {
  const app = await renderWithoutKey();

  await app.pressButton('Save');

  expect(screen.getByText('Paste your Webhooks key')).toBeOnTheScreen();
});

test('rejects an event name with a space', async () => {
  const app = await renderWithKey();

  await app.enterText('Start event', 'good morning');
  await app.pressButton('Save');

  expect(screen.getByText('Use letters, digits and underscores only')).toBeOnTheScreen();
  expect((await app.getStatus()).ifttt.startEvent).toBe('sunrise_start');
});

test('sends a test event with the unsaved event name', async () => {
  const app = await renderWithKey();
  await app.enterText('Start event', 'good_morning');

  await app.pressButton('Send test event');

  expect(app.environment.home.ifttt.events).toMatchObject([{ event: 'good_morning' }]);
  expect(screen.getByText('Test event sent')).toBeOnTheScreen();
});

test('reports a key that IFTTT refuses', async () => {
  const app = await renderWithoutKey();
  await app.enterText('Webhooks key', 'wrong-key');

  await app.pressButton('Send test event');

  expect(screen.getByText("IFTTT didn't accept the key")).toBeOnTheScreen();
});

test('leaves no unsaved change after the key is removed', async () => {
  const app = await renderWithKey();

  await app.pressButton('Remove key');
  await app.pressButton('Remove');
  await app.pressButton('Close');

  expect(screen.getByRole('button', { name: 'IFTTT, Not set up' })).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  const app = await renderWithKey();
  await app.enterText('End event', 'lights_out');

  await app.pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
