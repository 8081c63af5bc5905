import { fireEvent, screen } from '@testing-library/react-native';

import { renderHome } from '../support/renderHome';

test.each([
  ['06:22', 'Twilight', 'Sunrise starts at 06:30, in 8 min'],
  ['06:48', 'Sunrise', 'Good morning 60 %, Full light in 12 min'],
  ['07:08', 'Holding', 'Good morning 100 %, Lights off in 12 min'],
])('at %s shows the state %s', async (time, state, hero) => {
  const app = await renderHome({ profiles: [{ id: 'profile', twilightOn: true }] });

  await app.reopenAppAt(time);

  expect(screen.getByLabelText(`Status: ${state}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(hero)).toBeOnTheScreen();
});

test('leaves the lights on after Stop', async () => {
  const app = await renderHome();
  await app.reopenAppAt('06:45');

  await app.pressButton('Stop sunrise');

  expect(screen.getByLabelText('Status: Idle')).toBeOnTheScreen();
  expect(screen.getByText('Your lights stay as they are.')).toBeOnTheScreen();
  expect(app.environment.getLightOutput('bedside').on).toBe(true);
});

test('stops one of several open runs from its row', async () => {
  const app = await renderHome({
    schedules: [{ id: 'school', name: 'School', time: '07:10', targetIds: ['floor'] }],
  });
  await app.reopenAppAt('06:45');

  await app.pressButton('Stop School');

  expect((await app.getStatus()).openRuns).toMatchObject([{ trigger: 'alarm' }]);
});

test('counts down the 60 seconds of a test', async () => {
  const app = await renderHome();

  await app.pressButton('Test sunrise now');
  await app.advanceClockBy(20_000);

  expect(screen.getByLabelText('Test sunrise 34 %, 40 s left')).toBeOnTheScreen();
});

test('restores the lights when a test is stopped', async () => {
  const app = await renderHome();
  await app.pressButton('Test sunrise now');
  await app.advanceClockBy(20_000);

  await app.pressButton('Stop test');
  await app.advanceClockBy(2000);

  expect(app.environment.getLightOutput('bedside').on).toBe(false);
});

test('ignores the second press of a double press on the test button', async () => {
  const app = await renderHome();
  const button = screen.getByRole('button', { name: 'Test sunrise now' });

  await app.runInAct(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect((await app.getStatus()).openRuns).toHaveLength(1);
  expect(screen.queryByText('A sunrise is already playing')).toBeNull();
});

test('renders no step of a sunrise while another tab is open', async () => {
  const app = await renderHome();
  await app.reopenAppAt('06:33');
  await app.openTab('Settings');

  await app.advanceClockTo('06:48');
  expect(screen.getByText('11 %', { includeHiddenElements: true })).toBeOnTheScreen();

  await app.openTab('Home');
  expect(screen.getByText('60 %')).toBeOnTheScreen();
});

test('reaches the events of the last run in two presses', async () => {
  const app = await renderHome();
  await app.reopenAppAt('08:00');

  await app.pressButton('Sunrise history');
  await app.pressButton(/^Phone alarm/);

  expect(screen.getByText('Sunrise started')).toBeOnTheScreen();
});
