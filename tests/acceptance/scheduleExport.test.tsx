import { screen } from '@testing-library/react-native';

import { renderNewSchedule } from '../support/renderSchedules';

async function createExportedSchedule() {
  const app = await renderNewSchedule({ connections: ['hue'], selectedIds: [] });
  app.answerTimePicker('06:45');
  await app.pressButton(/^Wake up at/);
  await app.pressButton(/^Lights,/);
  await app.pressControl('checkbox', /^Bedside lamp/);
  await app.pressButton('Done');
  await app.pressControl('switch', /^Export to bridge/);
  await app.pressButton('Save');
  return app;
}

function listBridgeTimes({ environment }) {
  return [...environment.home.bridge.schedules.getResources().values()].map((schedule) => schedule.localtime);
}

test('the bridge lists an exported Mon–Fri 06:45 schedule', async () => {
  const app = await createExportedSchedule();

  expect(screen.getByRole('button', { name: /^06:45/ })).toHaveTextContent(/Mon–Fri · Bedside lamp/);
  expect(screen.getByText('On the bridge, runs without your phone')).toBeOnTheScreen();
  // W124 is the bridge's mask for Monday to Friday, and the sunrise starts 30 minutes before the wake time.
  expect(listBridgeTimes(app)).toContain('W124/T06:15:00');
});

test('deleting an exported schedule removes it from the bridge', async () => {
  const app = await createExportedSchedule();

  await app.pressButton(/^06:45/);
  await app.pressButton('Delete schedule');
  await app.pressButton('Delete');

  expect(screen.getByText('No schedules yet')).toBeOnTheScreen();
  expect(listBridgeTimes(app)).toEqual([]);
});
