import type { DesiredExport } from '@/domain/bridgeExport';
import { TransportError } from '@/platform/network';
import { HueExporter } from '@/services/hue/hueExporter';
import { createJsonResponse } from '@dev/fake-services/fakeService';
import type { FakeHueBridge } from '@dev/fake-services/hue/fakeHueBridge';

import { createExport, createTestExporter, listResources } from './testExports';

/** Describes the bridge's content independently of resource ids. */
function describeResources(bridge: FakeHueBridge) {
  const { schedules, groups } = listResources(bridge);
  const describeGroup = (_: string, id: string) => `lights/${bridge.groups.getResources().get(id)?.lights}`;
  return {
    schedules: schedules
      .map((schedule) => JSON.stringify(schedule).replace(/groups\/(\d+)/, describeGroup))
      .sort(),
    groups: groups.map(({ lights }) => lights.join()).sort(),
  };
}

/** The bridge applies the request with `requestIndex`, but its response is lost. */
function dropResponse(bridge: FakeHueBridge, requestIndex: number) {
  const handleRequest = bridge.handleRequest.bind(bridge);
  let requestCount = 0;
  bridge.handleRequest = (request) => {
    const response = handleRequest(request);
    requestCount += 1;
    if (requestCount === requestIndex + 1) throw new TransportError('timeout');
    return response;
  };
}

function refuseRequests(bridge: FakeHueBridge, method: string) {
  const handleRequest = bridge.handleRequest.bind(bridge);
  bridge.handleRequest = (request) =>
    request.method === method ? createJsonResponse(200, [{ error: { type: 7 } }]) : handleRequest(request);
}

async function createSyncedExporter(desiredExports: DesiredExport[]) {
  const context = createTestExporter();
  await context.exporter.syncExports(desiredExports);
  context.requests.length = 0;
  return context;
}

const editedExport = createExport({
  mode: 'autoOffDisabled',
  remoteIds: { all: ['1', '3'], color: ['1'], white: ['3'] },
  commands: createExport().program.commands.slice(1),
});

test.each([
  ['creation', [], [createExport()]],
  ['edit', [createExport()], [editedExport]],
  ['replacement', [createExport()], [createExport({ scheduleId: 'weekend' })]],
  ['removal', [createExport()], []],
])('completes the %s of an export after an interruption at any request', async (_, previous, desired) => {
  const uninterrupted = await createSyncedExporter(previous);
  await uninterrupted.exporter.syncExports(desired);

  for (const requestIndex of uninterrupted.requests.keys()) {
    const { exporter, bridge } = await createSyncedExporter(previous);
    dropResponse(bridge, requestIndex);
    await expect(exporter.syncExports(desired)).rejects.toMatchObject({ kind: 'unreachable' });

    await exporter.syncExports(desired);

    expect(describeResources(bridge)).toEqual(describeResources(uninterrupted.bridge));
  }
});

test('creates no duplicate when two calls overlap', async () => {
  const { exporter, bridge } = createTestExporter();

  await Promise.all([exporter.syncExports([createExport()]), exporter.syncExports([createExport()])]);

  expect(listResources(bridge).schedules).toHaveLength(5);
});

test('removes duplicates of its own resources', async () => {
  const { exporter, bridge } = await createSyncedExporter([createExport()]);
  const expected = listResources(bridge);
  bridge.schedules.setResource(expected.schedules[0]!);
  bridge.groups.setResource(expected.groups[0]!);

  await exporter.syncExports([createExport()]);

  expect(listResources(bridge)).toEqual(expected);
});

test('keeps the resources of another app that reuse its ids', async () => {
  const { exporter, bridge } = await createSyncedExporter([createExport()]);
  bridge.schedules.deleteResource('1');
  bridge.schedules.addForeignSchedules(1);
  bridge.groups.deleteResource('1');
  bridge.groups.addGroup({ id: 'Bedroom', lightIds: ['bedside', 'iris'] });

  await exporter.syncExports([]);

  expect(listResources(bridge)).toMatchObject({
    schedules: [{ name: 'Other app' }],
    groups: [{ name: 'Bedroom' }],
  });
});

test('keeps the export of another installation with the same schedule id', async () => {
  const { client, bridge } = await createSyncedExporter([createExport()]);
  const expected = listResources(bridge);
  const otherExporter = new HueExporter(client, 'other-phone');

  await otherExporter.syncExports([editedExport]);
  await otherExporter.syncExports([]);

  expect(listResources(bridge)).toEqual(expected);
});

test('rolls back only the export that does not fit into the schedule table', async () => {
  const { exporter, bridge } = await createSyncedExporter([createExport()]);
  bridge.schedules.addForeignSchedules(91);
  const expected = listResources(bridge);

  const results = await exporter.syncExports([createExport({ scheduleId: 'weekend' }), createExport()]);

  expect(results).toMatchObject([{ scheduleId: 'weekend', failure: 'bridgeFull' }, { failure: null }]);
  expect(listResources(bridge)).toEqual(expected);
});

test('replaces one export with another on a full bridge', async () => {
  const { exporter, bridge } = await createSyncedExporter([createExport()]);
  bridge.schedules.addForeignSchedules();

  expect(await exporter.syncExports([createExport({ scheduleId: 'weekend' })])).toMatchObject([
    { failure: null },
  ]);
});

test('reports a full group table as a full bridge', async () => {
  const { exporter, bridge } = createTestExporter();
  while (bridge.groups.getCapacity().available > 0) bridge.groups.addGroup({ id: 'room', lightIds: [] });

  expect(await exporter.syncExports([createExport()])).toMatchObject([{ failure: 'bridgeFull' }]);
});

test.each([
  ['has no time zone', (bridge: FakeHueBridge) => bridge.schedules.setTimeZoneId(null)],
  ['lacks one of the lights', (bridge: FakeHueBridge) => bridge.removeLight('ceiling')],
])('rolls back an export to a bridge that %s', async (_, changeBridge) => {
  const { exporter, bridge } = createTestExporter();
  changeBridge(bridge);

  expect(await exporter.syncExports([createExport()])).toEqual([{ scheduleId: 'work', failure: 'rejected' }]);
  expect(listResources(bridge)).toEqual({ schedules: [], groups: [] });
});

test('treats a schedule that is already gone as deleted', async () => {
  const { exporter, bridge, stubResponse } = await createSyncedExporter([createExport()]);
  stubResponse(Object.fromEntries(bridge.schedules.getResources()));
  bridge.schedules.deleteResource('2');

  await exporter.syncExports([]);

  expect(listResources(bridge)).toEqual({ schedules: [], groups: [] });
});

test('removes an export that the bridge refuses to disable', async () => {
  const { exporter, bridge } = await createSyncedExporter([createExport()]);
  refuseRequests(bridge, 'PUT');

  const results = await exporter.syncExports([createExport({ mode: 'disabled' })]);

  expect(results).toMatchObject([{ failure: 'rejected' }]);
  expect(listResources(bridge)).toEqual({ schedules: [], groups: [] });
});

test('rejects when the bridge refuses a deletion', async () => {
  const { exporter, bridge } = await createSyncedExporter([createExport()]);
  refuseRequests(bridge, 'DELETE');

  await expect(exporter.syncExports([])).rejects.toMatchObject({ kind: 'badResponse' });
});
