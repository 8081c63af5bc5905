import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/localTime';

import { renderProfileEditor, renderScheduleEditor } from '../support/renderSchedules';

test.each([
  ['switch', /^Twilight/, 'Twilight duration'],
  ['switch', /^Auto-off/, 'Switch off after alarm'],
  ['radio', 'Start colour: White', 'Start temperature'],
] as const)('the %s %s reveals the slider "%s"', async (role, name, sliderName) => {
  const app = await renderProfileEditor({ autoOff: false });
  expect(screen.queryByRole('slider', { name: sliderName })).toBeNull();

  await app.pressControl(role, name);

  expect(screen.getByRole('slider', { name: sliderName })).toBeOnTheScreen();
});

test('keeps the Kelvin value of a colour that is set to red', async () => {
  const app = await renderProfileEditor();

  await app.pressControl('radio', 'End colour: Red');
  await app.pressButton('Save');

  expect((await app.getStatus()).profiles).toMatchObject([{ endColor: { mode: 'red', kelvin: 6500 } }]);
});

test('explains a duration of zero', async () => {
  const app = await renderProfileEditor({ durationMin: 1 });

  await app.pressButton('Decrease duration');

  expect(screen.getByText(/^No fade:/)).toBeOnTheScreen();
});

test('warns if auto-off comes before the sunrise ends', async () => {
  await renderProfileEditor({ offsetMin: 30, durationMin: 60, autoOffMin: 10 });

  expect(screen.getByText('Auto-off ends the sunrise at 67 %, 20 min early.')).toBeOnTheScreen();
});

test('refuses an empty name', async () => {
  const app = await renderProfileEditor();

  await app.enterText('Name', '  ');
  await app.pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('asks before it discards a change', async () => {
  const app = await renderProfileEditor();
  await app.pressButton('Increase duration');

  await app.pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('"Test profile"', () => {
  test('plays the unsaved values', async () => {
    const app = await renderProfileEditor({ durationMin: 9 });
    await app.pressButton('Increase duration');

    await app.pressButton('Test profile');
    await app.advanceClockBy(2 * MINUTE_MS);

    expect(screen.getByText('21 % · 8 min left')).toBeOnTheScreen();
  });

  test('restores the light on Stop', async () => {
    const app = await renderProfileEditor();
    await app.pressButton('Test profile');
    expect(app.environment.getLightOutput('bedside').on).toBe(true);

    await app.pressButton('Stop');

    expect(app.environment.getLightOutput('bedside').on).toBe(false);
  });

  test('plays on the lights of the schedule that opened the editor', async () => {
    const app = await renderScheduleEditor({ targetIds: ['floor'] });
    await app.pressButton(/^Sunrise,/);
    await app.pressButton('Edit profile');

    await app.pressButton('Test profile');

    expect(app.environment.getLightOutput('floor').on).toBe(true);
  });

  test('says if no light is selected', async () => {
    const app = await renderProfileEditor({}, { selectedIds: [] });

    await app.pressButton('Test profile');

    expect(screen.getByText('No lights selected')).toBeOnTheScreen();
  });
});
