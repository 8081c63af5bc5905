import type { LightChange } from '@dev/fake-services/fakeLight';

import {
  createCommands,
  createFade,
  createObserver,
  createSwitchOn,
  createTestBridge,
  readFirstLight,
  sendAction,
  START_AT,
} from './testServices';

test.each([
  [createSwitchOn(1, 'red'), { on: true, bri: 1, hue: 0, sat: 254, transitiontime: 0 }],
  [createSwitchOn(1, 'blue'), { on: true, bri: 1, hue: 46920, sat: 254, transitiontime: 0 }],
  [createFade(100, 4000), { bri: 254, ct: 250, transitiontime: 300 }],
  [createFade(4.3, null, 12_340), { bri: 9, transitiontime: 123 }],
  [{ type: 'switchOff' } as const, { on: false }],
])('sends %j as %j', async (action, expectedBody) => {
  const { driver, requests } = createTestBridge();

  await sendAction(driver, action);

  expect(requests.at(-1)?.body).toEqual(expectedBody);
});

test.each([2000, 2700, 4000, 6500])(
  'shows %i K on a light without a colour temperature channel',
  async (kelvin) => {
    const { driver, bridge } = createTestBridge([{ id: 'iris', type: 'color' }]);

    await sendAction(driver, createSwitchOn(50, kelvin));

    const light = bridge.lights.getLight('iris');
    expect(light.getTargetState().color.mode).toBe('xy');
    expect(Math.abs(Number(light.getOutput(START_AT).color) - kelvin)).toBeLessThan(20);
  },
);

test('fades both the brightness and the colour of an IKEA bulb', async () => {
  const { driver, bridge } = createTestBridge([{ id: 'ikea', type: 'colorTemperature', isIkea: true }]);
  await sendAction(driver, createSwitchOn(1, 2500));

  await sendAction(driver, createFade(100, 4000));

  expect(bridge.lights.getLight('ikea').getOutput(START_AT + 15_000)).toEqual({
    on: true,
    brightness: 50.5,
    color: 4000,
  });
});

test.each([createSwitchOn(1, 2500), createFade(50, null)])(
  'sends %j to an IKEA bulb in one request',
  async (action) => {
    const { driver, requests } = createTestBridge([{ id: 'ikea', isIkea: true }]);

    await sendAction(driver, action);

    expect(requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
  },
);

test('counts a fade as accepted by a light that stays off', async () => {
  const { driver } = createTestBridge();

  expect(await sendAction(driver, createFade(50, 4000))).toEqual(['bedside']);
  expect(await readFirstLight(driver)).toMatchObject({ on: false });
});

describe.each([true, false])('restoring a light with on=%s', (on) => {
  test.each([
    [{ type: 'extendedColor' }, 'blue'],
    [{ type: 'extendedColor', isIkea: true }, 'red'],
    [{ type: 'color' }, 'red'],
    [{ type: 'colorTemperature' }, 2500],
    [{ type: 'dimmable' }, undefined],
  ] as const)('brings back the brightness and colour of %j', async (options, color) => {
    const { driver, bridge } = createTestBridge([{ id: 'lamp', ...options }]);
    bridge.lights.getLight('lamp').applyUserChange({ on, brightness: 40, color });
    const reading = await readFirstLight(driver);
    await sendAction(driver, createSwitchOn(100, 5000));

    await sendAction(driver, { type: 'restore', reading });

    expect(await readFirstLight(driver)).toEqual(reading);
  });
});

test('restores a light that was off without showing its previous brightness', async () => {
  const { driver, bridge } = createTestBridge();
  const reading = await readFirstLight(driver);
  await sendAction(driver, createSwitchOn(1, 'red'));
  const changes: LightChange[] = [];
  bridge.lights.getLight('bedside').addChangeListener((change) => changes.push(change));

  await sendAction(driver, { type: 'restore', reading });

  expect(changes).toMatchObject([{ on: false, brightness: 100 }]);
});

test('commands the other lights when one has left the bridge', async () => {
  const { driver, bridge } = createTestBridge([{ id: 'bedside' }, { id: 'ceiling' }]);
  const commands = await createCommands(driver, createSwitchOn(1, 'red'));
  const observer = createObserver();
  bridge.removeLight('bedside');

  await driver.sendCommands(commands, observer);

  expect(observer.acceptedIds).toEqual(['ceiling']);
});

test('counts a command as accepted when the light refuses only its colour', async () => {
  const { driver } = createTestBridge([{ id: 'hall', type: 'dimmable' }]);

  expect(await sendAction(driver, createSwitchOn(1, 2700))).toEqual(['hall']);
});

test('does not count a fade as accepted when only its transition time succeeds', async () => {
  const { driver, stubResponse } = createTestBridge();
  const commands = await createCommands(driver, createFade(50, null));
  const observer = createObserver();
  stubResponse([{ success: { '/lights/1/state/transitiontime': 300 } }, { error: { type: 7 } }]);

  await driver.sendCommands(commands, observer);

  expect(observer.acceptedIds).toEqual([]);
});

test.each([
  [901, 'badResponse'],
  [1, 'unauthorized'],
])('reports error %i after a success item as %s', async (type, kind) => {
  const { driver, stubResponse } = createTestBridge();
  const commands = await createCommands(driver, createSwitchOn(1, 'red'));
  stubResponse([{ success: { '/lights/1/state/on': true } }, { error: { type } }]);

  await expect(driver.sendCommands(commands, createObserver())).rejects.toMatchObject({ kind });
});
