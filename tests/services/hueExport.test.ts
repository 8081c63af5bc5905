import { requestUsername } from '@/services/hue/bridgePairing';
import { HueClient } from '@/services/hue/hueClient';
import { HueExporter } from '@/services/hue/hueExporter';
import type { FakeHueBridge } from '@dev/fake-services/hue/fakeHueBridge';

import { createExport, createTestExporter, listResources } from './testExports';
import { createFade, START_AT } from './testServices';

function fireSchedulesUntil(bridge: FakeHueBridge, timeOfDay: string) {
  const endAt = Date.parse(`2027-01-11T${timeOfDay}Z`);
  let firingTime = bridge.getNextFiringTime(START_AT);
  while (firingTime !== null && firingTime <= endAt) {
    bridge.fireSchedules(firingTime);
    firingTime = bridge.getNextFiringTime(firingTime);
  }
  return bridge.lights.listLights().map((light) => light.getOutput(endAt));
}

test.each([
  ['06:10', [{ on: true, color: 'blue' }, { on: true, color: 'blue' }, { on: false }]],
  ['06:15', Array(3).fill({ on: true, brightness: 1, color: expect.closeTo(2500, -2) })],
  ['06:50', Array(3).fill({ on: true, brightness: 100, color: expect.closeTo(5000, -2) })],
  ['07:00', Array(3).fill({ on: false })],
])('lets the bridge play the program until %s', async (timeOfDay, expectedOutputs) => {
  const { exporter, bridge } = createTestExporter();

  await exporter.syncExports([createExport()]);

  expect(fireSchedulesUntil(bridge, timeOfDay)).toMatchObject(expectedOutputs);
});

test('returns the ids of the bridge schedules', async () => {
  const { exporter, bridge } = createTestExporter();
  bridge.schedules.addForeignSchedules(2);

  expect(await exporter.syncExports([createExport()])).toEqual([
    { scheduleId: 'work', failure: null, bridgeScheduleIds: ['3', '4', '5', '6', '7'] },
  ]);
});

test.each([
  [[1, 2, 3, 4, 5], 22_502, 'W124/T06:15:02'],
  [[0], 0, 'W001/T00:00:00'],
  [[6, 1], 86_399, 'W066/T23:59:59'],
])('writes weekdays %j and second %i as %s', async (weekdays, secondOfDay, localtime) => {
  const { exporter, bridge } = createTestExporter();
  const command = { weekdays, secondOfDay, lightSet: 'all' as const, action: createFade(100, null) };

  await exporter.syncExports([createExport({ commands: [command] })]);

  expect(listResources(bridge).schedules).toMatchObject([{ localtime }]);
});

test.each([
  ['no group for one light', { all: ['1'], color: ['1'], white: ['3'] }, []],
  ['one group for equal sets', { all: ['1', '2'], color: ['2', '1'], white: ['3'] }, [['2', '1']]],
])('creates %s', async (_, remoteIds, expectedMembers) => {
  const { exporter, bridge } = createTestExporter();

  await exporter.syncExports([createExport({ remoteIds })]);

  expect(listResources(bridge).groups.map(({ lights }) => lights)).toEqual(expectedMembers);
});

test('writes nothing when the bridge is up to date', async () => {
  const { exporter, recordSyncWrites } = createTestExporter();
  await exporter.syncExports([createExport()]);

  expect(await recordSyncWrites([createExport()])).toEqual([]);
});

test.each([
  ['enabled', 'disabled', [1, 2, 3, 4, 5], 'disabled'],
  ['disabled', 'enabled', [1, 2, 3, 4, 5], 'enabled'],
  ['enabled', 'autoOffDisabled', [5], 'disabled'],
] as const)('changes only statuses from mode %s to %s', async (previousMode, mode, ids, status) => {
  const { exporter, recordSyncWrites } = createTestExporter();
  await exporter.syncExports([createExport({ mode: previousMode })]);

  const writes = await recordSyncWrites([createExport({ mode })]);

  expect(writes).toEqual(ids.map((id) => `PUT schedules/${id} {"status":"${status}"}`));
});

test('sends a disable before any other write', async () => {
  const { exporter, recordSyncWrites } = createTestExporter();
  await exporter.syncExports([createExport(), createExport({ scheduleId: 'removed' })]);

  const writes = await recordSyncWrites([
    createExport({ scheduleId: 'added' }),
    createExport({ mode: 'autoOffDisabled' }),
  ]);

  expect(writes[0]).toBe('PUT schedules/5 {"status":"disabled"}');
});

test('removes the schedules and groups that a shorter program does not use', async () => {
  const { exporter, bridge } = createTestExporter();
  await exporter.syncExports([createExport()]);

  await exporter.syncExports([createExport({ commands: createExport().program.commands.slice(4) })]);

  expect(listResources(bridge)).toMatchObject({
    schedules: [{ localtime: 'W124/T07:00:00', command: { body: { on: false } } }],
    groups: [{ lights: ['1', '2', '3'] }],
  });
});

test('removes an export that is no longer desired', async () => {
  const { exporter, bridge } = createTestExporter();
  await exporter.syncExports([createExport()]);

  await exporter.syncExports([]);

  expect(listResources(bridge)).toEqual({ schedules: [], groups: [] });
});

test('makes the schedules work again after pairing with a new username', async () => {
  const { exporter, bridge, dependencies, endpoint } = createTestExporter();
  await exporter.syncExports([createExport()]);
  bridge.revokeUsernames();
  bridge.pressLinkButton();
  const pairing = await requestUsername(dependencies, endpoint, new AbortController().signal);
  const client = new HueClient(dependencies, endpoint, pairing.type === 'paired' ? pairing.username : '');

  await new HueExporter(client, 'this-phone').syncExports([createExport()]);

  expect(fireSchedulesUntil(bridge, '06:50')).toMatchObject(Array(3).fill({ on: true }));
});

test.each(['Europe/Berlin', null])('reads the time zone %s', async (timeZoneId) => {
  const { exporter, bridge } = createTestExporter();
  bridge.schedules.setTimeZoneId(timeZoneId);

  expect(await exporter.readTimeZoneId()).toBe(timeZoneId);
});

test('reports an invalid username when it reads the time zone', async () => {
  const { exporter, bridge } = createTestExporter();
  bridge.revokeUsernames();

  await expect(exporter.readTimeZoneId()).rejects.toMatchObject({ kind: 'unauthorized' });
});
