import { screen } from '@testing-library/react-native';

import { MAX_NAME_LENGTH } from '@/domain/name';

import { renderSchedules, SCHOOL } from '../support/renderSchedules';

const PROFILES = [
  { id: 'gentle' },
  { id: 'quick', name: 'Quick', durationMin: 10 },
  { id: 'slow', name: 'Slow' },
];

async function renderProfiles(profiles = PROFILES) {
  const app = await renderSchedules({ profiles, schedules: [SCHOOL] });
  await app.pressButton(/^Sunrise,/);
  await app.pressButton('All profiles');
  return app;
}

test('creates a profile', async () => {
  const app = await renderProfiles();

  await app.pressButton('New profile');
  await app.enterText('Name', ' Winter ');
  await app.pressButton('Save');

  expect(screen.getByRole('button', { name: /^Winter,/ })).toBeOnTheScreen();
});

test('renames a profile', async () => {
  const app = await renderProfiles();

  await app.pressButton('Options for Quick');
  await app.pressButton('Rename');
  await app.enterText('Name', 'Nap');
  await app.pressButton('Save');

  expect((await app.getStatus()).profiles[1]).toMatchObject({ id: 'quick', name: 'Nap' });
});

test('duplicates a profile under an unused name', async () => {
  const app = await renderProfiles();

  await app.pressButton('Options for Quick');
  await app.pressButton('Duplicate');

  expect((await app.getStatus()).profiles[3]).toMatchObject({ name: 'Quick 2', durationMin: 10 });
});

test('duplicates a profile whose name has the maximum length', async () => {
  const app = await renderProfiles([{ id: 'long', name: 'a'.repeat(MAX_NAME_LENGTH) }]);

  await app.pressButton(/^Options for/);
  await app.pressButton('Duplicate');

  expect((await app.getStatus()).profiles).toHaveLength(2);
});

test('deletes an unused profile without a replacement', async () => {
  const app = await renderProfiles();
  await app.pressButton('Options for Quick');
  await app.pressButton('Delete');

  await app.pressButton('Delete');

  expect((await app.getStatus()).profiles).toMatchObject([{ id: 'gentle' }, { id: 'slow' }]);
});

test('moves the users of a deleted profile to the chosen replacement', async () => {
  const app = await renderProfiles();
  await app.pressButton('Options for Gentle');
  await app.pressButton('Delete');

  await app.pressControl('radio', /^Slow/);
  await app.pressButton('Replace and delete');

  expect(await app.getStatus()).toMatchObject({
    follow: { profileId: 'slow' },
    schedules: [{ profileId: 'slow' }],
  });
});

test('cannot delete the last profile', async () => {
  const app = await renderProfiles([{ id: 'gentle' }]);

  await app.pressButton('Options for Gentle');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});
