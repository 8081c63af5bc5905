import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import { setUpDemoHome } from '@dev/environment/demoHome';

test.each([
  ['23:00', '2027-01-11T23:00:00+01:00'],
  ['06:29:59', '2027-01-12T06:29:59+01:00'],
  ['22:41', '2027-01-11T22:41:00+01:00'],
])('advanceClockTo(%s) stops at %s', async (time, expectedInstant) => {
  const environment = await createNodeEnvironment({ startAt: '2027-01-11T22:41:00+01:00' });

  await environment.advanceClockTo(time);

  expect(environment.clock.getCurrentTime()).toBe(Date.parse(expectedInstant));
});

test("the clock app's alarm is no longer published after it fires", async () => {
  const environment = await createNodeEnvironment();
  await environment.setAlarm('07:00');

  await environment.advanceClockTo('07:00');

  expect(environment.phone.nextAlarm.getNextAlarm()).toBeNull();
});

test('the demo home has a history of two completed runs and a failed one', async () => {
  const environment = await createNodeEnvironment();

  await setUpDemoHome(environment);

  const runs = await environment.runCommand((engine) => engine.listRuns());
  expect(runs.map(({ state }) => state)).toEqual(['done', 'done', 'failed']);
});
