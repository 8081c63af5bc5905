import { createAlarmApp } from './createTestApp';

const OPTIONS = { profile: { autoOff: true, autoOffMin: 10 } };

test.each([
  ['brightness by 11 points', { brightness: 89 }],
  ['colour temperature by more than 20 mired', { color: 5600 }],
  ['white to a colour', { color: 'blue' as const }],
])('omits a light after the user changed its %s', async (_, change) => {
  const app = await createAlarmApp('07:09:30', OPTIONS);

  app.home.getLight('bedside').applyUserChange(change);
  await app.advanceClockTo('07:11');

  expect(app.getLightOutput('bedside').on).toBe(true);
});

test('switches off a light whose brightness differs by 9 points', async () => {
  const app = await createAlarmApp('07:05', OPTIONS);

  app.home.getLight('bedside').applyUserChange({ brightness: 91 });
  await app.advanceClockTo('07:10');

  expect(app.getBrightness()).toBe('off');
});

test('omits and logs a light that was read as off and later as on', async () => {
  const app = await createAlarmApp('07:02:10', OPTIONS);
  app.home.getLight('bedside').applyUserChange({ on: false });
  await app.advanceClockTo('07:04:10');

  app.home.getLight('bedside').applyUserChange({ on: true });
  await app.advanceClockTo('07:11');

  expect(app.getBrightness()).toBe(100);
  expect(await app.getEventTypes()).toContain('autoOffOmitted');
});

test.each(['extendedColor', 'color', 'colorTemperature', 'dimmable'] as const)(
  'switches off an unchanged light of type %s',
  async (type) => {
    const app = await createAlarmApp('07:10', { ...OPTIONS, lights: [{ id: 'bedside', type }] });

    expect(app.getLightOutput('bedside')).toMatchObject({ on: false, brightness: 100 });
  },
);

test('ends the run at an auto-off that precedes the end of the sunrise', async () => {
  const app = await createAlarmApp('07:09:45', { profile: { ...OPTIONS.profile, offsetMin: 0 } });

  await app.advanceClockTo('08:00');

  expect(app.getLightChanges()).toMatchObject([{ time: '07:10:00', on: false }]);
});

test('reads 30 times in a long period, and once more before switching off', async () => {
  const app = await createAlarmApp('06:59:45', { profile: { autoOff: true, autoOffMin: 120 } });

  await app.advanceClockTo('10:00');

  expect(app.getTrace().requests.filter(({ method }) => method === 'GET')).toHaveLength(31);
});

test('ignores failed reads', async () => {
  const app = await createAlarmApp('07:01', OPTIONS);
  app.setFault('hue', 'serverError');
  await app.advanceClockTo('07:09:30');

  app.setFault('hue', 'none');
  await app.advanceClockTo('07:10');

  expect(await app.getRuns()).toMatchObject([{ state: 'done' }]);
});

test('retries a failed auto-off', async () => {
  const app = await createAlarmApp('07:09:30', OPTIONS);
  app.setFault('hue', 'serverError');
  await app.advanceClockTo('07:10:15');

  app.setFault('hue', 'none');
  await app.advanceClockTo('07:11');

  expect(app.getLightChanges()).toMatchObject([{ time: '07:10:20', on: false }]);
});

test('holds no wake lock while it awaits auto-off', async () => {
  const app = await createAlarmApp('07:00', OPTIONS);

  await app.advanceClockTo('08:00');

  expect(app.getTrace().wakeLockSec).toBe(0);
});
