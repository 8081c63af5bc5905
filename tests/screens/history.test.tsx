import { screen } from '@testing-library/react-native';

import type { Environment } from '@dev/environment/environment';
import type { AppSetup } from '@dev/environment/setUpApp';

import { renderSettings } from '../support/renderSettings';

/** Opens the history at 08:00, after a night with an alarm at 07:00 that `changeNight` has influenced. */
function renderAfterNight(changeNight: (environment: Environment) => unknown, setup: AppSetup = {}) {
  return renderSettings(/^History/, {
    setup,
    beforeLaunch: async (environment) => {
      await environment.setAlarm('07:00');
      await changeNight(environment);
      await environment.advanceClockTo('08:00');
      environment.phone.powerOn();
    },
  });
}

test('explains an empty history', async () => {
  await renderSettings(/^History/);

  expect(screen.getByText('No sunrises yet')).toBeOnTheScreen();
});

test('offers a retry when the history cannot be read', async () => {
  const app = await renderSettings(null);
  app.environment.phone.ioInterceptor = ({ kind, isWrite }) => {
    if (kind === 'database' && !isWrite) throw new Error('SQLITE_IOERR');
  };
  await app.pressButton(/^History/);
  expect(screen.getByText("Couldn't load the history")).toBeOnTheScreen();

  app.environment.phone.ioInterceptor = null;
  await app.pressButton('Try again');

  expect(screen.getByText('No sunrises yet')).toBeOnTheScreen();
});

test('groups runs by day, newest first', async () => {
  await renderAfterNight((environment) => environment.runCommand((engine) => engine.startTestRun()));

  const texts = screen
    .getAllByText(/^(Today|Yesterday|.* · \d\d:\d\d)$/)
    .map((element) => element.props.children);

  expect(texts).toEqual(['Today', 'Phone alarm · 07:00', 'Yesterday', 'Test sunrise · 22:41']);
});

test('updates an open run until it completes', async () => {
  const app = await renderSettings(/^History/);
  await app.runInAct((environment) => environment.runCommand((engine) => engine.startTestRun()));
  await app.pressButton(/In progress$/);

  await app.advanceClockBy(60_000);

  expect(screen.getByRole('heading', { name: 'Completed' })).toBeOnTheScreen();
});

test('names the light for which twilight was skipped', async () => {
  const app = await renderAfterNight(() => {}, { profiles: [{ id: 'profile', twilightOn: true }] });

  await app.pressButton(/Completed$/);

  expect(screen.getByText('Twilight skipped')).toBeOnTheScreen();
  expect(screen.getByText("Ceiling can't show blue")).toBeOnTheScreen();
});

test('names a light that did not respond in a completed run', async () => {
  await renderAfterNight(({ home }) => (home.getLight('ceiling').reachable = false));

  expect(screen.getByText("Ceiling didn't respond")).toBeOnTheScreen();
});

test('leads from an unreachable bridge to the Lights tab', async () => {
  const app = await renderAfterNight((environment) => environment.setFault('hue', 'serverError'));

  await app.pressButton(/Hue Bridge didn't answer$/);
  await app.pressButton(/^Check your lights/);

  expect(screen.getByText("Can't reach this bridge")).toBeOnTheScreen();
});

test.each([
  ['06:00', '06:45', /The lights rejoined the sunrise/],
  ['06:00', '07:10', /those lights didn't follow the sunrise/],
  ['07:10', '07:50', /the lights may have stayed on/],
])('states the effect of an outage from %s to %s', async (startTime, endTime, expectedEffect) => {
  const app = await renderAfterNight(async (environment) => {
    await environment.advanceClockTo(startTime);
    environment.setFault('hue', 'unreachable');
    await environment.advanceClockTo(endTime);
    environment.setFault('hue', 'none');
  });

  await app.pressButton(/didn't answer$/);

  expect(screen.getByText(expectedEffect)).toBeOnTheScreen();
});

test('leads from a missed run to the battery help', async () => {
  const app = await renderAfterNight(({ phone }) => phone.powerOff());

  await app.pressButton(/Missed$/);
  await app.pressButton(/^Check the battery settings/);

  expect(screen.getByRole('heading', { name: 'Permissions and battery' })).toBeOnTheScreen();
});

test('names the winner of a clash', async () => {
  const app = await renderAfterNight(() => {}, {
    schedules: [{ id: 'school', name: 'School', time: '07:10', targetIds: ['bedside'] }],
  });

  await app.pressButton(/^School/);

  expect(screen.getByText(/^Your alarm started first/)).toBeOnTheScreen();
});
