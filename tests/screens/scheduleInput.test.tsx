import { fireEvent, screen } from '@testing-library/react-native';

import { renderNewSchedule, renderScheduleEditor, renderSchedules, SCHOOL } from '../support/renderSchedules';

function deleteBedsideLamp(app) {
  const { lights } = app.environment.home.bridge;
  lights.deleteLight(lights.getLight('bedside').remoteId);
  return app.runInAct((environment) => environment.runCommand((engine) => engine.refreshLights()));
}

test('refuses a schedule without a weekday', async () => {
  const app = await renderScheduleEditor({ weekdays: [6] });

  await app.pressControl('checkbox', 'Saturday');
  await app.pressButton('Save');

  expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  expect((await app.getStatus()).schedules).toMatchObject([{ weekdays: [6] }]);
});

test('refuses a schedule without lights', async () => {
  const app = await renderNewSchedule({ selectedIds: [] });

  await app.pressButton('Save');

  expect(screen.getByText('Choose at least one light')).toBeOnTheScreen();
  expect((await app.getStatus()).schedules).toEqual([]);
});

test('offers to connect lights in an empty target picker', async () => {
  const app = await renderNewSchedule({ connections: [], selectedIds: [] });

  await app.pressButton(/^Lights,/);

  expect(screen.getByRole('button', { name: 'Add Hue bridge' })).toBeOnTheScreen();
});

test('refuses a very long name and keeps its text', async () => {
  const app = await renderNewSchedule();
  const longName = 'a'.repeat(500);

  await app.enterText('Name', longName);
  await app.pressButton('Save');

  expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(longName);
});

test('removes an error when its field becomes valid', async () => {
  const app = await renderNewSchedule();
  await app.enterText('Name', 'a'.repeat(61));
  await app.pressButton('Save');

  await app.enterText('Name', 'Gym');

  expect(screen.queryByText('Use 60 characters or fewer')).toBeNull();
});

test('a double press on Save creates one schedule', async () => {
  const app = await renderNewSchedule();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await app.runInAct(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect((await app.getStatus()).schedules).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Schedules' })).toBeOnTheScreen();
});

test('names a target that left its bridge', async () => {
  const app = await renderScheduleEditor();

  await deleteBedsideLamp(app);

  expect(screen.getByText(/^No lights: Bedside lamp is no longer on /)).toBeOnTheScreen();
});

test('replaces a missing target through the picker', async () => {
  const app = await renderScheduleEditor();
  await deleteBedsideLamp(app);

  await app.pressButton(/^Lights,/);
  await app.pressControl('checkbox', /^Bedside lamp/);
  await app.pressControl('checkbox', /^Ceiling/);
  await app.pressButton('Done');
  await app.pressButton('Save');

  expect(screen.getByText('School · Mon–Fri · Ceiling')).toBeOnTheScreen();
});

test('names a target whose connection was removed', async () => {
  const app = await renderSchedules({ schedules: [{ ...SCHOOL, targetIds: ['bedside', 'floor'] }] });
  const account = (await app.getStatus()).connections.find(({ source }) => source === 'lifx');

  await app.runInAct((environment) =>
    environment.runCommand((engine) => engine.removeConnection(account.id, { force: false })),
  );

  expect(screen.getByText('Floor lamp was removed with its LIFX account')).toBeOnTheScreen();
});

describe('leaving an edited form', () => {
  async function closeEditedForm() {
    const app = await renderScheduleEditor();
    await app.enterText('Name', 'College');
    await app.pressButton('Close');
    return app;
  }

  test('keeps the edits after "Keep editing"', async () => {
    const app = await closeEditedForm();

    await app.pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('College');
  });

  test('leaves the schedule unchanged after "Discard"', async () => {
    const app = await closeEditedForm();

    await app.pressButton('Discard');

    expect(screen.getByText('School · Mon–Fri · Bedside lamp')).toBeOnTheScreen();
  });

  test('needs no confirmation while the saved schedule is being exported', async () => {
    const app = await renderScheduleEditor();
    app.environment.setFault('hue', 'timeout');
    await app.pressControl('switch', /^Export to bridge/);
    await app.pressButton('Save');

    await app.pressButton('Close');

    expect(screen.getByText('Updating the bridge…')).toBeOnTheScreen();
  });
});

test('keeps the schedule when its deletion is cancelled', async () => {
  const app = await renderScheduleEditor();

  await app.pressButton('Delete schedule');
  await app.pressButton('Cancel');

  expect((await app.getStatus()).schedules).toHaveLength(1);
});
