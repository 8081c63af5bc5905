import { createExportMark } from '@/services/hue/ownershipMark';
import { HUE_USERNAME } from '@dev/fake-services/credentials';

import { createTestBridge, ERROR_KINDS_BY_FAULT, readFirstLight } from './testServices';

test.each([
  [{ type: 'extendedColor' }, { supportsColor: true, minKelvin: 2000, maxKelvin: 6500 }],
  [{ type: 'color' }, { supportsColor: true, minKelvin: 2000, maxKelvin: 6500 }],
  [
    { type: 'colorTemperature', minKelvin: 2200 },
    { supportsColor: false, minKelvin: 2200, maxKelvin: 6500 },
  ],
  [{ type: 'dimmable' }, { supportsColor: false, minKelvin: 2700, maxKelvin: 2700 }],
  [{ type: 'onOff' }, { supportsColor: false }],
] as const)('lists a light with %j', async (options, expected) => {
  const { driver } = createTestBridge([{ id: 'lamp', ...options }]);

  expect(await driver.listTargets()).toMatchObject([{ name: 'lamp', lightType: options.type, ...expected }]);
});

test('gives a room the union of the capabilities of its lights', async () => {
  const { driver, bridge } = createTestBridge([
    { id: 'bedside', maxKelvin: 4000 },
    { id: 'ceiling', type: 'colorTemperature', minKelvin: 2200 },
  ]);
  bridge.groups.addGroup({ id: 'bedroom', lightIds: ['bedside', 'ceiling'] });

  const [room] = await driver.listTargets();

  expect(room).toMatchObject({
    kind: 'room',
    supportsColor: true,
    minKelvin: 2000,
    maxKelvin: 6500,
    memberRemoteIds: ['1', '2'],
  });
});

test('lists a zone as a group', async () => {
  const { driver, bridge } = createTestBridge();
  bridge.groups.addGroup({ id: 'upstairs', type: 'Zone', lightIds: ['bedside'] });

  expect(await driver.listTargets()).toMatchObject([{ kind: 'group', name: 'upstairs' }, { kind: 'light' }]);
});

test.each([
  ['is empty', { lightIds: [] }],
  ['contains only a plug', { lightIds: ['plug'] }],
  ['another installation owns', { lightIds: ['bedside'], name: createExportMark('other-phone', 'work') }],
])('omits a group that %s', async (_, options) => {
  const { driver, bridge } = createTestBridge([{ id: 'bedside' }, { id: 'plug', type: 'onOff' }]);
  bridge.groups.addGroup({ id: 'group', ...options });

  expect(await driver.listTargets()).toMatchObject([{ name: 'bedside' }, { name: 'plug' }]);
});

test('lists the other lights when an entry cannot be parsed', async () => {
  const { driver, bridge, stubResponse } = createTestBridge();
  stubResponse({
    1: null,
    2: { name: 'No state' },
    '03': bridge.lights.getLight('bedside').serializeResource(),
  });

  expect(await driver.listTargets()).toMatchObject([{ remoteId: '03' }]);
});

test('reads a change that the user made', async () => {
  const { driver, bridge } = createTestBridge();
  bridge.lights.getLight('bedside').applyUserChange({ on: true, brightness: 1, color: 2500 });

  expect(await readFirstLight(driver)).toEqual({
    reachable: true,
    on: true,
    brightness: 1,
    color: { mode: 'kelvin', kelvin: 2500 },
  });
});

test('reads that a light is unreachable', async () => {
  const { driver, bridge } = createTestBridge();
  bridge.lights.getLight('bedside').reachable = false;

  expect(await readFirstLight(driver)).toMatchObject({ reachable: false });
});

test.each(ERROR_KINDS_BY_FAULT)('reports the fault %s as %s, without the username', async (fault, kind) => {
  const { driver, bridge, waitForResult } = createTestBridge();
  bridge.fault = fault;

  await expect(waitForResult(driver.readLights())).rejects.toMatchObject({
    kind,
    message: expect.not.stringContaining(HUE_USERNAME),
  });
});

test('keeps the text of a bridge error out of the message', async () => {
  const { driver, stubResponse } = createTestBridge();
  stubResponse([{ error: { type: 4, address: `/api/${HUE_USERNAME}`, description: HUE_USERNAME } }]);

  await expect(driver.readLights()).rejects.toMatchObject({ message: 'Bridge request failed: errorTypes=4' });
});

test('does not send the username to a bridge whose certificate changed', async () => {
  const { driver, host, requests } = createTestBridge();
  host.certificate = { issuer: 'self', fingerprint: 'BB' };

  await expect(driver.readLights()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(requests).toEqual([]);
});
