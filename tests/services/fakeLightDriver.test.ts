import { FakeLightDriver } from '@dev/fake-services/fakeLightDriver';

import {
  createFade,
  createSwitchOn,
  createTestBridge,
  readFirstLight,
  sendAction,
  START_AT,
} from './testServices';

async function createFakeDriver() {
  const { driver: hueDriver, dependencies, clock, waitForResult } = createTestBridge();
  const driver = new FakeLightDriver(dependencies.timer, await hueDriver.listTargets());
  return { driver, hueDriver, clock, waitForResult };
}

test('ends a sequence of commands in the same state as the Hue driver', async () => {
  const { driver, hueDriver } = await createFakeDriver();
  const actions = [
    createSwitchOn(100, 'red'),
    createFade(1, 2500),
    { type: 'switchOff' } as const,
    createFade(50, 4000),
  ];

  for (const action of actions) {
    expect(await sendAction(driver, action)).toEqual(await sendAction(hueDriver, action));
    expect(await readFirstLight(driver)).toEqual(await readFirstLight(hueDriver));
  }
});

test('records its calls', async () => {
  const { driver } = await createFakeDriver();

  await sendAction(driver, { type: 'switchOff' });

  expect(driver.calls).toMatchObject([
    { method: 'listTargets' },
    { method: 'sendCommands', commands: [{ action: { type: 'switchOff' } }] },
  ]);
});

test('answers after its latency', async () => {
  const { driver, clock, waitForResult } = await createFakeDriver();
  driver.latencyMs = 3000;

  await waitForResult(driver.readLights());

  expect(clock.getCurrentTime()).toBe(START_AT + 3000);
});

test.each(['unreachable', 'unauthorized'] as const)('rejects with the fault %s', async (fault) => {
  const { driver } = await createFakeDriver();
  driver.fault = fault;

  await expect(driver.readLights()).rejects.toMatchObject({ kind: fault });
});
