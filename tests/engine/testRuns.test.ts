import { SECOND_MS } from '@/domain/localTime';
import { createEngine } from '@/engine/createEngine';
import { FakeLightDriver } from '@dev/fake-services/fakeLightDriver';

import { createAlarmApp, createTestApp } from './createTestApp';

test('plays the follow profile in 60 s with 5 s steps and no twilight', async () => {
  const app = await createTestApp({ profile: { twilightOn: true } });

  await app.runCommand((engine) => engine.startTestRun());
  await app.advanceClockBy(59 * SECOND_MS);

  expect(app.getLightChanges().map(({ transitionSec }) => transitionSec)).toEqual([0, ...Array(12).fill(5)]);
});

test.each([true, false])('restores a light whose power was %s', async (on) => {
  const app = await createTestApp();
  app.home.getLight('bedside').applyUserChange({ on, brightness: 1, color: 2500 });

  await app.runCommand((engine) => engine.startTestRun());
  await app.advanceClockBy(65 * SECOND_MS);

  expect(app.getLightOutput('bedside')).toEqual({ on, brightness: 1, color: 2500 });
});

test('restores the light when it is stopped', async () => {
  const app = await createTestApp();
  await app.runCommand((engine) => engine.startTestRun());

  await app.runCommand((engine) => engine.stopAllRuns());

  expect(app.getBrightness()).toBe('off');
});

test('restores the light after process death', async () => {
  const app = await createTestApp();
  await app.runCommand((engine) => engine.startTestRun());

  app.phone.killProcess();
  await app.advanceClockBy(120 * SECOND_MS);

  expect(app.getBrightness()).toBe('off');
});

test('sends no command if it is stopped during a slow read', async () => {
  const app = await createTestApp();
  const { targets } = await app.getStatus();
  app.phone.killProcess();
  const { dependencies } = app.phone.openApp();
  const driver = Object.assign(new FakeLightDriver(dependencies.timer, targets), {
    latencyMs: 2 * SECOND_MS,
  });
  const engine = await createEngine(dependencies, () => ({ driver, exporter: null }));
  await engine.startTestRun();
  await app.advanceClockBy(SECOND_MS);

  await engine.stopAllRuns();
  await app.advanceClockBy(10 * SECOND_MS);

  expect(driver.calls).toEqual([{ method: 'readLights' }]);
});

test('is refused without lights', async () => {
  const app = await createTestApp({ selectedIds: [] });

  expect(await app.runCommand((engine) => engine.startTestRun())).toBe('noLights');
});

test('is refused while a run awaits auto-off on its light', async () => {
  const app = await createAlarmApp('07:05', { profile: { autoOff: true } });

  expect(await app.runCommand((engine) => engine.startTestRun())).toBe('busy');
});

describe('when a schedule starts during the test', () => {
  async function createInterruptedTest() {
    const schedules = [{ id: 'work', time: '07:00', targetIds: ['bedside'] }];
    const app = await createTestApp({ schedules, selectedIds: ['bedside', 'ceiling'] });
    await app.advanceClockTo('06:29:20');
    await app.runCommand((engine) => engine.startTestRun());
    await app.advanceClockTo('06:31');
    return app;
  }

  test('the test is cancelled', async () => {
    const app = await createInterruptedTest();

    expect((await app.getRuns())[0]).toMatchObject({ trigger: 'test', state: 'cancelled', reason: 'clash' });
  });

  test('the schedule treats the common light as off', async () => {
    const app = await createInterruptedTest();

    expect(app.getBrightness('bedside')).toBe(4);
  });

  test('the test restores its other light', async () => {
    const app = await createInterruptedTest();

    expect(app.getBrightness('ceiling')).toBe('off');
  });
});
