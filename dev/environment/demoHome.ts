import type { Environment } from './environment';
import { type AppSetup, createScheduleInput, type ScheduleDescription, setUpApp } from './setUpApp';

const DEMO_SETUP: AppSetup = {
  selectedIds: ['bedroom'],
  profiles: [
    { id: 'gentle', twilightOn: true },
    {
      id: 'quick',
      name: 'Quick',
      offsetMin: 10,
      durationMin: 10,
      startColor: { mode: 'kelvin', kelvin: 2700 },
      startBri: 10,
    },
    {
      id: 'weekend',
      name: 'Weekend',
      offsetMin: 45,
      durationMin: 60,
      endColor: { mode: 'kelvin', kelvin: 3000 },
      endBri: 70,
      autoOff: false,
    },
  ],
  follow: { activeStart: '05:00', activeEnd: '09:00' },
  ifttt: {},
};

const DEMO_SCHEDULES: ScheduleDescription[] = [
  { id: 'school', name: 'School', time: '07:10', weekdays: [1, 2, 3, 4, 5], targetIds: ['bedroom'] },
  {
    id: 'long-run',
    name: 'Long run',
    time: '08:15',
    weekdays: [6],
    targetIds: ['bedside'],
    exportToBridge: true,
  },
  {
    id: 'slow-sunday',
    name: 'Slow Sunday',
    time: '09:30',
    weekdays: [0],
    targetIds: ['bedroom'],
    profileId: 'weekend',
    enabled: false,
  },
];

/**
 * Configures a fresh default environment and runs three nights for the history. It ends on Thursday at 22:41,
 * with an alarm for 07:00.
 */
export async function setUpDemoHome(environment: Environment): Promise<void> {
  await setUpApp(environment, DEMO_SETUP);
  await runFailedNight(environment);
  await runSnoozedNight(environment);
  await environment.setAlarm('06:45');
  await environment.advanceClockTo('08:00');

  await environment.advanceClockTo('22:40');
  for (const schedule of DEMO_SCHEDULES) {
    await environment.runCommand((engine) =>
      engine.saveSchedule(createScheduleInput(engine, environment.home, schedule)),
    );
  }
  await environment.setAlarm('07:00');
  await environment.advanceClockTo('22:41');
  environment.phone.notifications.alerts.clear();
  environment.clearTrace();
}

async function runFailedNight(environment: Environment): Promise<void> {
  await environment.setAlarm('07:00');
  environment.setFault('hue', 'unreachable');
  await environment.advanceClockTo('06:42');
  environment.setFault('hue', 'none');
  await environment.advanceClockTo('22:30');
}

async function runSnoozedNight(environment: Environment): Promise<void> {
  await environment.setAlarm('07:00');
  await environment.advanceClockTo('07:00');
  await environment.setAlarm('07:10');
  await environment.advanceClockTo('22:30');
}
