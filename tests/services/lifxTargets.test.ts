import { LifxDriver } from '@/services/lifx/lifxDriver';
import { LIFX_TOKEN } from '@dev/fake-services/credentials';

import { createTestLifx, readFirstLight } from './testServices';

test.each([
  [{ supportsColor: true, minKelvin: 1500, maxKelvin: 9000 }, 'extendedColor'],
  [{ supportsColor: false, minKelvin: 2700, maxKelvin: 4000 }, 'colorTemperature'],
  [{ supportsColor: false, minKelvin: 2700, maxKelvin: 2700 }, 'dimmable'],
])('lists a light with %j as %s', async (capabilities, lightType) => {
  const { driver } = createTestLifx([{ id: 'floor', ...capabilities }]);

  expect(await driver.listTargets()).toMatchObject([{ name: 'floor', lightType, ...capabilities }]);
});

test('derives groups from the lights', async () => {
  const { driver, account } = createTestLifx([{ id: 'floor' }, { id: 'desk' }, { id: 'porch' }]);
  const remoteId = account.addGroup({ id: 'study', lightIds: ['floor', 'desk'] });

  const groups = (await driver.listTargets()).filter(({ kind }) => kind === 'group');

  const memberRemoteIds = ['floor', 'desk'].map((id) => account.getLight(id).remoteId);
  expect(groups).toMatchObject([{ remoteId, name: 'study', memberRemoteIds }]);
});

test('omits a wall switch', async () => {
  const { driver, account } = createTestLifx();
  account.addSwitch('Hall switch');

  expect(await driver.listTargets()).toMatchObject([{ name: 'floor' }]);
});

test('lists nothing for an account without lights', async () => {
  const { cloud, dependencies } = createTestLifx();
  cloud.addAccount(`${LIFX_TOKEN}-2`);

  expect(await new LifxDriver(dependencies, `${LIFX_TOKEN}-2`).listTargets()).toEqual([]);
});

test('lists the other lights when an entry cannot be parsed', async () => {
  const { driver, account, stubResponse } = createTestLifx();
  stubResponse([null, { id: 'unknown' }, account.getLight('floor').serializeResource()]);

  expect(await driver.listTargets()).toMatchObject([{ name: 'floor' }]);
});

test('assumes the Kelvin range of an early bulb when the response has none', async () => {
  const { driver, account, stubResponse } = createTestLifx();
  const product = { capabilities: { has_color: true } };
  stubResponse([{ ...account.getLight('floor').serializeResource(), product }]);

  expect(await driver.listTargets()).toMatchObject([{ minKelvin: 2500, maxKelvin: 9000 }]);
});

test.each([
  [2700, { mode: 'kelvin', kelvin: 2700 }],
  ['red', { mode: 'hueSaturation', hueDegrees: 0, saturation: 1 }],
] as const)('reads a light that the user set to %s', async (color, expectedColor) => {
  const { driver, account } = createTestLifx();
  account.getLight('floor').applyUserChange({ on: true, brightness: 50, color });

  expect(await readFirstLight(driver)).toEqual({
    reachable: true,
    on: true,
    brightness: 50,
    color: expectedColor,
  });
});

test('reads a disconnected light as unreachable', async () => {
  const { driver, account } = createTestLifx();
  account.getLight('floor').reachable = false;

  expect(await readFirstLight(driver)).toMatchObject({ reachable: false });
});
