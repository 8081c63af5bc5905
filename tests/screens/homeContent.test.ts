import { getLocalTime } from '@/domain/localTime';
import { createTimeFormat } from '@/hooks/timeFormat';
import { getHeroContent } from '@/screens/home/content/heroContent';
import { getHomeBanners } from '@/screens/home/content/homeBanners';
import type { HomeInput } from '@/screens/home/content/homeModel';
import { getHomeRows } from '@/screens/home/content/homeRows';
import { getReadinessText } from '@/screens/home/content/readiness';
import { findPrimaryRun, getSkyState } from '@/screens/home/content/serviceState';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import type { Environment } from '@dev/environment/environment';
import { type AppSetup, setUpApp } from '@dev/environment/setUpApp';

let environment: Environment;

beforeEach(async () => {
  environment = await createNodeEnvironment();
});

afterEach(() => environment.closeEnvironment());

async function setMorningAlarm(setup: AppSetup = {}) {
  await setUpApp(environment, { selectedIds: ['bedside'], ...setup });
  await environment.setAlarm('07:00');
}

async function getInputAt(time: string, { isOnline = true } = {}): Promise<HomeInput> {
  await environment.advanceClockTo(time);
  const { settings, wallClock } = environment.phone;
  const { getUtcOffsetMs } = wallClock;
  const now = wallClock.getCurrentTime();
  return {
    ...(await environment.getStatus()),
    now,
    isOnline,
    timeFormat: createTimeFormat({ getUtcOffsetMs, uses24HourClock: true, firstWeekday: 1 }),
    minuteOfDay: getLocalTime(now, getUtcOffsetMs).minuteOfDay,
    getAppLabel: (packageName) => settings.appLabels.get(packageName ?? '') ?? null,
  };
}

test.each([
  ['23:00', { phase: 'sunrise', progress: 0 }],
  ['06:25', { phase: 'twilight' }],
  ['06:45', { phase: 'sunrise', progress: 0.5 }],
  ['08:00', { phase: 'night' }],
])('at %s the sky is %j', async (time, expected) => {
  await setMorningAlarm({ profiles: [{ id: 'profile', twilightOn: true }] });

  expect(getSkyState(await getInputAt(time))).toEqual(expected);
});

test.each([
  [{ durationMin: 90 }, 'Lights off in 35 min'],
  [{ durationMin: 10, autoOff: false }, 'Wake up in 15 min'],
  [{ startBri: 100, endBri: 1 }, 'Ends in 15 min'],
])('with the profile %j the hero says "%s"', async (profile, expected) => {
  await setMorningAlarm({ profiles: [{ id: 'profile', ...profile }] });

  expect(getHeroContent(await getInputAt('06:45')).detail).toBe(expected);
});

test('prefers a rising sunrise to an earlier one that awaits auto-off', async () => {
  await setMorningAlarm({ schedules: [{ id: 'later', time: '07:30', targetIds: ['floor'] }] });

  expect(findPrimaryRun(await getInputAt('07:10'))?.scheduleId).toBe('later');
});

test('lists a snooze beside the run whose auto-off it moved', async () => {
  await setMorningAlarm();
  await environment.advanceClockTo('07:00');
  await environment.setAlarm('07:10');

  expect(getHomeRows(await getInputAt('07:01'))).toMatchObject([
    { title: 'Bedside lamp' },
    { title: 'Phone alarm · 07:00', subtitle: 'Clock · Lights off at 07:30' },
    { title: 'Phone alarm · 07:10', subtitle: 'Clock · Snooze or backup alarm' },
  ]);
});

test('says "Alarm outside active hours" in a row while a schedule fills the hero', async () => {
  await setMorningAlarm({
    follow: { activeStart: '08:00', activeEnd: '09:00' },
    schedules: [{ id: 'daily', time: '09:00', targetIds: ['bedside'] }],
  });

  expect(getHomeRows(await getInputAt('23:00')).map((row) => row.title)).toContain(
    'Alarm outside active hours',
  );
});

test('leads from a missed sunrise to the battery help', async () => {
  await setMorningAlarm();
  environment.phone.powerOff();
  await environment.advanceClockTo('08:00');
  environment.phone.powerOn();

  expect(getHomeBanners(await getInputAt('08:01'))).toMatchObject([
    { title: 'Sunrise missed today', action: { screen: 'Permissions' } },
  ]);
});

test('shows one banner for a failed run and its unreachable bridge', async () => {
  await setMorningAlarm();
  environment.setFault('hue', 'unreachable');

  expect(getHomeBanners(await getInputAt('08:00'))).toMatchObject([{ title: 'Sunrise failed today' }]);
});

test.each([
  ['bedside', '1 light ready · checked 22:41'],
  ['floor', null],
])('while offline, the readiness text for the light "%s" is %j', async (lightId, expected) => {
  await setMorningAlarm({ selectedIds: [lightId] });

  expect(getReadinessText(await getInputAt('23:00', { isOnline: false }))).toBe(expected);
});
