import { fireEvent, screen } from '@testing-library/react-native';

import { formatTimeOfDay, MINUTE_MS } from '@/domain/localTime';

import { renderSchedules, SCHOOL } from '../support/renderSchedules';

const EXPORTED_SETUP = { schedules: [{ ...SCHOOL, exportToBridge: true }] };

function listCards() {
  return screen.getAllByRole('button', { name: /^\d\d:\d\d/ });
}

async function deleteWithTalkBack(app) {
  const card = screen.getByRole('button', { name: /School/ });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await app.pressButton('Delete');
}

test('lists schedules by wake time', async () => {
  await renderSchedules({ schedules: [SCHOOL, { id: 'gym', time: '05:30', targetIds: ['floor'] }] });

  const [firstCard, secondCard] = listCards();
  expect(firstCard).toHaveTextContent(/^05:30/);
  expect(secondCard).toHaveTextContent(/^07:10/);
});

test('mounts only the first cards of 100 schedules', async () => {
  const schedules = Array.from({ length: 100 }, (_, index) => ({
    ...SCHOOL,
    id: `schedule-${index}`,
    time: formatTimeOfDay(index * 10),
    enabled: false,
  }));

  await renderSchedules({ schedules });

  expect(listCards().length).toBeLessThan(20);
});

test('switching a schedule off removes its runs', async () => {
  const app = await renderSchedules({ schedules: [SCHOOL] });

  await app.pressControl('switch', 'School at 07:10');

  expect((await app.getStatus()).upcomingRuns).toEqual([]);
});

test('deletes a schedule through its TalkBack action', async () => {
  const app = await renderSchedules({ schedules: [SCHOOL] });

  await deleteWithTalkBack(app);

  expect(screen.getByText('No schedules yet')).toBeOnTheScreen();
});

test('says when a schedule will lose a clash with the phone alarm', async () => {
  const app = await renderSchedules({ schedules: [SCHOOL] });

  await app.setAlarm('07:00');

  expect(screen.getByText("Won't run tomorrow: your alarm starts first on Bedside lamp")).toBeOnTheScreen();
});

test('names every weekday of a recurring clash in one note', async () => {
  const gym = { ...SCHOOL, id: 'gym', name: 'Gym', time: '07:00', weekdays: [2, 4] };

  await renderSchedules({ schedules: [SCHOOL, gym] });

  expect(screen.getByText("Won't run Tue, Thu: “Gym” starts first on Bedside lamp")).toBeOnTheScreen();
});

describe('a skipped occurrence', () => {
  async function renderSkippedSchedule() {
    const app = await renderSchedules({ schedules: [SCHOOL] });
    await app.runInAct((environment) => environment.runCommand((engine) => engine.skipNextRun()));
    return app;
  }

  test('runs after Undo', async () => {
    const app = await renderSkippedSchedule();

    await app.pressButton('Undo');
    await app.advanceClockTo('06:45');

    expect(app.environment.getLightOutput('bedside').on).toBe(true);
  });

  test('has no Undo from its start time', async () => {
    const app = await renderSkippedSchedule();

    await app.advanceClockTo('06:40');

    expect(screen.getByText('Skipped today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('with an unreachable bridge', () => {
  test('shows a disable as pending', async () => {
    const app = await renderSchedules(EXPORTED_SETUP);
    app.environment.setFault('hue', 'unreachable');

    await app.pressControl('switch', 'School at 07:10');
    await app.advanceClockBy(MINUTE_MS);

    expect(screen.getByText(/^Bridge update pending/)).toBeOnTheScreen();
  });

  test('shows the removal of a deleted schedule as pending until a retry succeeds', async () => {
    const app = await renderSchedules(EXPORTED_SETUP);
    app.environment.setFault('hue', 'unreachable');

    await deleteWithTalkBack(app);
    await app.advanceClockBy(MINUTE_MS);
    expect(screen.getByText('1 deleted schedule still on the bridge')).toBeOnTheScreen();

    app.environment.setFault('hue', 'none');
    await app.advanceClockBy(16 * MINUTE_MS);
    expect(screen.queryByText(/still on the bridge/)).toBeNull();
  });
});
