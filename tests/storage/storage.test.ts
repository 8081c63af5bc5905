import { createDefaultProfile } from '@/domain/profile';
import { planTimeline } from '@/domain/timeline';
import { createRunLog } from '@/engine/runs/createRun';
import { MAX_LOG_ENTRIES } from '@/storage/logRepository';
import { MAX_STORED_RUNS } from '@/storage/runRepository';
import { openStorage } from '@/storage/storage';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';

import { createAlarmApp, createTestApp } from '../engine/createTestApp';

async function createStorage() {
  const { phone } = await createNodeEnvironment();
  const storage = await openStorage(phone.storage.database, phone.storage.keyValueStore);
  return { storage, data: await storage.loadAppData(phone.createId) };
}

function createClosedRun(index: number) {
  const profile = createDefaultProfile('main');
  const identity = {
    trigger: 'intent',
    scheduleId: null,
    scheduleName: null,
    alarmAt: index,
    occurrenceKey: null,
  } as const;
  const request = {
    ...identity,
    profile,
    targetNames: [],
    lights: [],
    drivingBridgeIds: [],
    timeline: planTimeline(profile, index),
  };
  return { ...createRunLog(`run${index}`, request), closedAt: index };
}

test('a fresh install follows every alarm with a 30-minute sunrise from red to white', async () => {
  const { data } = await createStorage();

  expect(data).toMatchObject({
    follow: { enabled: true, activeStart: '00:00', activeEnd: '00:00' },
    profiles: [
      {
        offsetMin: 30,
        durationMin: 30,
        startColor: { mode: 'red' },
        startBri: 1,
        endColor: { mode: 'kelvin' },
        endBri: 100,
      },
    ],
  });
});

test('restores the whole status after process death', async () => {
  const app = await createAlarmApp('07:05', {
    profile: { autoOff: true },
    selectedIds: ['bedroom', 'floor'],
    schedules: [{ id: 'work', time: '09:00', targetIds: ['bedroom'], exportToBridge: true }],
    ifttt: {},
  });
  const expectedStatus = await app.getStatus();

  app.phone.killProcess();

  expect(await app.getStatus()).toEqual(expectedStatus);
});

test('stores a name with SQL syntax as text', async () => {
  const name = `Rob'); DROP TABLE schedules; -- "🌅"`;
  const app = await createTestApp({
    schedules: [{ id: 'work', name, time: '09:00', targetIds: ['bedside'] }],
  });

  app.phone.killProcess();

  expect((await app.getStatus()).schedules).toMatchObject([{ name }]);
});

test('keeps only the newest runs', async () => {
  const { storage, data } = await createStorage();
  const closedRuns = Array.from({ length: MAX_STORED_RUNS + 2 }, (_, index) => createClosedRun(index));

  await storage.saveAppData(data, { ...data, closedRuns, deletedRunIds: [] });

  expect(await storage.listRuns()).toEqual(closedRuns.slice(2).reverse());
});

test('keeps only the newest log entries', async () => {
  const { storage } = await createStorage();

  for (let timestamp = 0; timestamp < MAX_LOG_ENTRIES + 2; timestamp += 1) {
    await storage.appendLogEntry({ timestamp, level: 'info', message: 'Step' });
  }

  expect((await storage.listLogEntries()).at(-1)?.timestamp).toBe(2);
});
