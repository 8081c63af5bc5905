import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/localTime';

import { renderNewSchedule, renderScheduleEditor } from '../support/renderSchedules';

const TWO_PROFILES = { profiles: [{ id: 'gentle' }, { id: 'quick', name: 'Quick' }] };

async function pickWakeTime(app, time) {
  app.answerTimePicker(time);
  await app.pressButton(/^Wake up at/);
}

test.each([
  ['08:15', 'Sunrise starts at 07:45'],
  ['00:10', 'Sunrise starts at 23:40 the day before'],
])('for a wake time of %s shows "%s"', async (time, expectedText) => {
  const app = await renderNewSchedule();

  await pickWakeTime(app, time);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("starts the weekday chips at the phone's first weekday", async () => {
  const app = await renderNewSchedule();

  app.environment.phone.settings.firstWeekday = 0;
  await app.resumeApp();

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
});

test('a new wake time switches a disabled schedule on', async () => {
  const app = await renderScheduleEditor({ enabled: false });

  await pickWakeTime(app, '08:00');
  await app.pressButton('Save');

  expect(screen.getByRole('switch', { name: 'School at 08:00' })).toBeChecked();
});

test('keeps the typed name during a visit to the profile editor', async () => {
  const app = await renderNewSchedule(TWO_PROFILES);
  await app.enterText('Name', 'Gym');

  await app.pressButton(/^Sunrise,/);
  await app.pressControl('radio', /^Quick/);
  await app.pressButton('Edit profile');
  await app.pressButton('Close');
  await app.pressButton('Done');
  await app.pressButton('Save');

  expect((await app.getStatus()).schedules).toMatchObject([{ name: 'Gym', profileId: 'quick' }]);
});

test('saves with the replacement of a profile that was deleted while the form was open', async () => {
  const app = await renderScheduleEditor({}, TWO_PROFILES);
  for (const name of [
    /^Sunrise,/,
    'All profiles',
    'Options for Gentle',
    'Delete',
    'Replace and delete',
    'Back',
    'Done',
  ]) {
    await app.pressButton(name);
  }

  await app.pressButton('Save');

  expect(screen.getByText('Schedule saved')).toBeOnTheScreen();
});

test('warns before the save that the schedule would lose a clash', async () => {
  const app = await renderScheduleEditor({ time: '09:00' });
  await app.setAlarm('07:00');

  await pickWakeTime(app, '07:10');

  expect(screen.getByText("Won't run tomorrow")).toBeOnTheScreen();
  expect(screen.getByText('Your alarm starts first on Bedside lamp.')).toBeOnTheScreen();
});

test('warns before the save that the phone alarm would lose a clash', async () => {
  const app = await renderScheduleEditor({ time: '09:00' });
  await app.setAlarm('07:00');

  await pickWakeTime(app, '06:50');

  expect(screen.getByText("Your alarm's sunrise won't run tomorrow")).toBeOnTheScreen();
});

test('Skip skips the next occurrence only', async () => {
  const app = await renderScheduleEditor();

  await app.pressButton('Skip');

  const { upcomingRuns } = await app.getStatus();
  expect(upcomingRuns.slice(0, 2)).toMatchObject([{ skipped: true }, { skipped: false }]);
});

test('saves without lights in IFTTT-only mode', async () => {
  const app = await renderNewSchedule({ connections: [], selectedIds: [], iftttOnlyMode: true });

  await app.pressButton('Save');

  expect((await app.getStatus()).schedules).toMatchObject([{ targetIds: [] }]);
});

test('shows no light picker and no export in IFTTT-only mode', async () => {
  await renderScheduleEditor({}, { iftttOnlyMode: true });

  expect(screen.queryByRole('button', { name: /^Lights,/ })).toBeNull();
  expect(screen.queryByText('Export to bridge')).toBeNull();
});

describe('export', () => {
  test('is hidden and switched off when the last Hue target is replaced', async () => {
    const app = await renderScheduleEditor({ exportToBridge: true });

    await app.pressButton(/^Lights,/);
    await app.pressControl('checkbox', /^Bedside lamp/);
    await app.pressControl('checkbox', /^Floor lamp/);
    await app.pressButton('Done');
    expect(screen.queryByText('Export to bridge')).toBeNull();

    await app.pressButton('Save');
    expect((await app.getStatus()).schedules).toMatchObject([{ exportToBridge: false }]);
  });

  test('is shown as running until the bridge times out', async () => {
    const app = await renderScheduleEditor();
    app.environment.setFault('hue', 'timeout');
    await app.pressControl('switch', /^Export to bridge/);

    await app.pressButton('Save');
    expect(screen.getByRole('button', { name: 'Exporting to bridge…' })).toBeBusy();

    await app.advanceClockBy(MINUTE_MS);
    expect(screen.getByText("Export failed: the bridge didn't answer")).toBeOnTheScreen();
  });

  test('keeps the schedule on the phone if the bridge is full, and lists the cause', async () => {
    const app = await renderNewSchedule();
    app.environment.home.bridge.schedules.addForeignSchedules();
    await app.pressControl('switch', /^Export to bridge/);

    await app.pressButton('Save');
    expect(screen.getByRole('switch', { name: /^Export to bridge/ })).not.toBeChecked();

    await app.pressButton('Close');
    expect(
      screen.getByText('Export failed: the bridge is full. The schedule runs from your phone.'),
    ).toBeOnTheScreen();
  });
});
