import { createTestPhone } from './createTestPhone';

describe('timers', () => {
  test('a timer does not fire without a wake lock', async () => {
    const { clock, dependencies } = await createTestPhone();
    const callback = jest.fn();
    dependencies.timer.startTimer(1000, callback);

    await clock.advanceBy(60_000);

    expect(callback).not.toHaveBeenCalled();
  });

  test('an overdue timer fires when the app becomes visible', async () => {
    const { clock, phone, dependencies } = await createTestPhone();
    const callback = jest.fn();
    dependencies.timer.startTimer(1000, callback);
    await clock.advanceBy(60_000);

    phone.openApp();
    await clock.advanceBy(0);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('a timer counts elapsed time when the wall clock is set', async () => {
    const { clock, phone, dependencies } = await createTestPhone();
    const callback = jest.fn(clock.getCurrentTime);
    dependencies.wakeLock.acquireLock(60_000);
    dependencies.timer.startTimer(1000, callback);

    phone.wallClock.setCurrentTime(3_600_000);
    await clock.advanceBy(5000);

    expect(callback).toHaveReturnedWith(1000);
  });

  test('the wake lock ends at its timeout', async () => {
    const { clock, phone, dependencies } = await createTestPhone();
    dependencies.wakeLock.acquireLock(5000);

    await clock.advanceBy(60_000);

    expect(phone.power.getWakeLockMs()).toBe(5000);
  });
});

describe('exact alarms', () => {
  test('an exact alarm starts a killed process', async () => {
    const { clock, phone, dependencies, reconcileRuns } = await createTestPhone();
    dependencies.exactAlarms.scheduleExactAlarm('deadline', 1000);

    phone.killProcess();
    await clock.advanceBy(1000);

    expect(reconcileRuns).toHaveBeenCalledTimes(1);
  });

  test('a reboot clears exact alarms', async () => {
    const { clock, phone, dependencies } = await createTestPhone();
    dependencies.exactAlarms.scheduleExactAlarm('deadline', 1000);

    phone.powerOff();
    phone.powerOn();
    await clock.advanceBy(60_000);

    expect(phone.records.firedAlarms).toEqual([]);
  });

  test('an exact alarm follows the wall clock', async () => {
    const { clock, phone, dependencies } = await createTestPhone();
    dependencies.exactAlarms.scheduleExactAlarm('deadline', 60_000);

    phone.wallClock.setCurrentTime(50_000);
    await clock.advanceBy(60_000);

    expect(phone.records.firedAlarms).toEqual([{ timestamp: 10_000, kind: 'deadline' }]);
  });

  test('an exact alarm is late by deliveryDelayMs', async () => {
    const { clock, phone, dependencies } = await createTestPhone();
    dependencies.exactAlarms.scheduleExactAlarm('poll', 1000);

    phone.exactAlarms.deliveryDelayMs = 9000;
    await clock.advanceBy(60_000);

    expect(phone.records.firedAlarms).toEqual([{ timestamp: 10_000, kind: 'poll' }]);
  });
});

describe('process death', () => {
  test('a killed process cannot schedule an alarm', async () => {
    const { phone, dependencies } = await createTestPhone();

    phone.killProcess();
    dependencies.exactAlarms.scheduleExactAlarm('deadline', 1000);

    expect(phone.exactAlarms.getNextAlarmTime()).toBeNull();
  });

  test.each([
    ['before', undefined],
    ['after', 'value'],
  ])('a write never settles if the process dies %s its effect', async (fatalPhase, expectedValue) => {
    const { clock, phone, dependencies } = await createTestPhone();
    const onSettled = jest.fn();
    phone.ioInterceptor = (_call, phase) => phase === fatalPhase && phone.killProcess();

    void dependencies.keyValueStore.setItem('key', 'value').finally(onSettled);
    await clock.advanceBy(60_000);

    expect(onSettled).not.toHaveBeenCalled();
    expect(phone.storage.keyValues.get('key')).toBe(expectedValue);
  });

  test('process death rolls back the open transaction', async () => {
    const { phone, dependencies } = await createTestPhone();
    const database = await dependencies.openDatabase();
    await database.executeStatement('CREATE TABLE items (name TEXT)', []);
    await database.executeStatement('INSERT INTO items VALUES (?)', ['committed']);
    await database.executeStatement('BEGIN', []);
    await database.executeStatement('INSERT INTO items VALUES (?)', ['uncommitted']);

    phone.killProcess();

    const reopenedDatabase = await phone.startProcess().dependencies.openDatabase();
    expect(await reopenedDatabase.executeStatement('SELECT name FROM items', [])).toEqual([['committed']]);
  });
});
