import type { LightChange } from '@dev/fake-services/fakeLight';

import {
  createCommands,
  createFade,
  createLightOptions,
  createObserver,
  createSwitchOn,
  createTestLifx,
  readFirstLight,
  sendAction,
} from './testServices';

test.each([
  [createSwitchOn(1, 'red'), { power: 'on', brightness: 0.01, color: 'hue:0 saturation:1', duration: 0 }],
  [createFade(8, 'blue'), { brightness: 0.08, color: 'hue:250 saturation:1', duration: 30 }],
  [createFade(4.3, 1666.7), { brightness: 0.043, color: 'kelvin:1667', duration: 30 }],
  [createFade(100, null, 2500), { brightness: 1, duration: 2.5 }],
  [{ type: 'switchOff' } as const, { power: 'off', duration: 1 }],
])('sends %j as %j', async (action, expectedState) => {
  const { driver, account, requests } = createTestLifx();

  expect(await sendAction(driver, action)).toEqual(['floor']);

  const selector = `id:${account.getLight('floor').remoteId}`;
  expect(requests.at(-1)?.body).toEqual({ states: [{ selector, ...expectedState }] });
});

test.each([
  [50, [50]],
  [51, [50, 1]],
])('commands %i lights in requests of %j states', async (lightCount, expectedStateCounts) => {
  const { driver, requests } = createTestLifx(createLightOptions(lightCount));

  expect(await sendAction(driver, createFade(50, 4000))).toHaveLength(lightCount);

  expect(requests.slice(1).map(({ body }) => body.states.length)).toEqual(expectedStateCounts);
});

test('does not count an offline or removed light as accepted', async () => {
  const { driver, account } = createTestLifx([{ id: 'offline' }, { id: 'removed' }, { id: 'floor' }]);
  const commands = await createCommands(driver, createFade(50, 4000));
  const observer = createObserver();
  account.getLight('offline').reachable = false;
  account.removeLight('removed');

  await driver.sendCommands(commands, observer);

  expect(observer.acceptedIds).toEqual(['floor']);
});

test('sends no request when no command is current', async () => {
  const { driver, requests } = createTestLifx();
  const commands = await createCommands(driver, createFade(50, 4000));

  await driver.sendCommands(
    commands,
    createObserver(() => false),
  );

  expect(requests).toMatchObject([{ method: 'GET' }]);
});

test.each([
  { on: true, color: 'red' },
  { on: false, color: 2700 },
] as const)('restores a light with %j', async (previousState) => {
  const { driver, account } = createTestLifx();
  account.getLight('floor').applyUserChange({ brightness: 40, ...previousState });
  const reading = await readFirstLight(driver);
  await sendAction(driver, createSwitchOn(100, 6500));

  expect(await sendAction(driver, { type: 'restore', reading })).toEqual(['floor']);

  expect(await readFirstLight(driver)).toEqual(reading);
});

test('switches a light off before it restores its brightness', async () => {
  const { driver, account } = createTestLifx();
  const reading = await readFirstLight(driver);
  await sendAction(driver, createSwitchOn(1, 'red'));
  const changes: LightChange[] = [];
  account.getLight('floor').addChangeListener((change) => changes.push(change));

  await sendAction(driver, { type: 'restore', reading });

  expect(changes).toMatchObject([
    { on: false, brightness: 1, transitionSec: 0 },
    { on: false, brightness: 100 },
  ]);
});
