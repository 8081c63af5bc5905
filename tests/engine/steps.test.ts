import { createAlarmApp } from './createTestApp';

test('a 30-minute sunrise costs 61 writes', async () => {
  const app = await createAlarmApp('06:00');

  await app.advanceClockTo('08:00');

  expect(app.getLightChanges()).toHaveLength(61);
});

test('holds no wake lock while waiting', async () => {
  const app = await createAlarmApp('23:00');

  await app.advanceClockTo('06:29:59');

  expect(app.getTrace().wakeLockSec).toBe(0);
});

test('switches the light on in the start state without a transition', async () => {
  const app = await createAlarmApp('06:00');

  await app.advanceClockTo('06:30');

  expect(app.getLightChanges()[0]).toMatchObject({ on: true, brightness: 1, color: 'red', transitionSec: 0 });
});

test('stays on the curve between two steps', async () => {
  const app = await createAlarmApp('06:40:20');

  expect(app.getLightOutput('bedside').brightness).toBeCloseTo(1 + (99 * 620) / 1800, 0);
});

test('sends three commands in twilight', async () => {
  const app = await createAlarmApp('06:00', { profile: { twilightOn: true } });

  await app.advanceClockTo('06:29:59');

  expect(app.getLightChanges()).toMatchObject([
    { time: '06:20:00', color: 'blue', brightness: 1 },
    { time: '06:20:00', color: 'blue', transitionSec: 30 },
    { time: '06:29:30', color: 'red', brightness: 1 },
  ]);
});

test('keeps twilight blue until the end state of a sunrise with duration 0', async () => {
  const app = await createAlarmApp('06:21', { profile: { twilightOn: true, durationMin: 0 } });

  await app.advanceClockTo('07:00');

  expect(app.getLightChanges()).toMatchObject([{ time: '06:30:00', brightness: 100, transitionSec: 0 }]);
});

test('switches the light on when offset and duration are both 0', async () => {
  const app = await createAlarmApp('07:00', { profile: { offsetMin: 0, durationMin: 0 } });

  expect(app.getBrightness()).toBe(100);
});

test('does not switch on again a light that the user switched off', async () => {
  const app = await createAlarmApp('06:40:10');
  app.home.getLight('bedside').applyUserChange({ on: false });

  await app.advanceClockTo('07:00');

  expect(app.getBrightness()).toBe('off');
});

describe('a light that is on at 60 % before the run', () => {
  async function createAppWithLightOn(profile = {}) {
    const app = await createAlarmApp('06:00', { profile });
    app.home.getLight('bedside').applyUserChange({ on: true, brightness: 60 });
    return app;
  }

  test('receives its first step when the curve reaches its brightness', async () => {
    const app = await createAppWithLightOn({ twilightOn: true });

    await app.advanceClockTo('07:00');

    expect(app.getLightChanges()[0]?.time).toBe('06:47:30');
  });

  test('joins the curve after it is switched off', async () => {
    const app = await createAppWithLightOn();
    await app.advanceClockTo('06:35:10');
    app.home.getLight('bedside').applyUserChange({ on: false });

    await app.advanceClockTo('06:40');

    expect(app.getBrightness()).toBe(34);
  });

  test('is not dimmed after it was briefly unreachable', async () => {
    const app = await createAppWithLightOn();
    const light = app.home.getLight('bedside');
    await app.advanceClockTo('06:35:10');
    light.reachable = false;
    app.phone.ioInterceptor = (call, phase) => {
      if (call.kind === 'network' && phase === 'after') light.reachable = true;
    };

    await app.advanceClockTo('06:40');

    expect(app.getBrightness()).toBe(60);
  });

  test('is taken at once by a profile that dims', async () => {
    const app = await createAppWithLightOn({ startBri: 40, endBri: 10 });

    await app.advanceClockTo('06:30');

    expect(app.getBrightness()).toBe(40);
  });
});

test('sends a bridge at most 10 light commands in any second', async () => {
  const lights = Array.from({ length: 25 }, (_, index) => ({ id: `light${index}` }));
  const app = await createAlarmApp('06:32', { lights, selectedIds: lights.map(({ id }) => id) });

  expect(app.home.bridge.lights.peakCommandsPerSecond).toBe(10);
});
