import {
  createCommands,
  createFade,
  createLightOptions,
  createObserver,
  createTestBridge,
  START_AT,
} from './testServices';

async function createBatch(lightCount: number, { isIkea = false } = {}) {
  const context = createTestBridge(createLightOptions(lightCount).map((light) => ({ ...light, isIkea })));
  const commands = await createCommands(context.driver, createFade(50, 4000));
  context.requests.length = 0;
  const sendBatch = (observer = createObserver()) =>
    context.waitForResult(context.driver.sendCommands(commands, observer));
  return { ...context, commands, sendBatch };
}

test('sends the first 10 commands without delay and the 11th a second later', async () => {
  const { sendBatch, requests } = await createBatch(11);

  await sendBatch();

  expect(requests.map(({ timestamp }) => timestamp - START_AT)).toEqual([...Array(10).fill(0), 1000]);
});

test.each([0, 70, 200])('sends at most 10 commands in any second with %i ms latency', async (latencyMs) => {
  const { sendBatch, bridge, network } = await createBatch(50);
  const observer = createObserver();
  network.latencyMs = latencyMs;

  await sendBatch(observer);

  expect(bridge.lights.peakCommandsPerSecond).toBe(10);
  expect(observer.acceptedIds).toHaveLength(50);
});

test('applies the rate limit across batches', async () => {
  const { sendBatch, bridge } = await createBatch(8);

  await sendBatch();
  await sendBatch();

  expect(bridge.lights.peakCommandsPerSecond).toBe(10);
});

test('counts both requests of an IKEA fade against the rate limit', async () => {
  const { sendBatch, bridge } = await createBatch(8, { isIkea: true });

  await sendBatch();

  expect(bridge.lights.peakCommandsPerSecond).toBe(10);
});

test('does not wait after the clock is set back', async () => {
  const { sendBatch, dependencies, clock } = await createBatch(10);
  await sendBatch();
  dependencies.clock.getCurrentTime = () => clock.getCurrentTime() - 300_000;

  await sendBatch();

  expect(clock.getCurrentTime()).toBe(START_AT);
});

test('keeps 3 requests in flight', async () => {
  const { sendBatch, network } = await createBatch(10);
  network.latencyMs = 200;

  await sendBatch();

  expect(network.peakInFlightCount).toBe(3);
});

test('fails a batch of 50 after one timeout', async () => {
  const { sendBatch, bridge, clock, requests } = await createBatch(50);
  bridge.fault = 'timeout';

  await expect(sendBatch()).rejects.toMatchObject({ kind: 'unreachable' });

  expect(clock.getCurrentTime()).toBe(START_AT + 8000);
  expect(requests).toHaveLength(3);
});

test('reports the results of the requests in flight before it rejects', async () => {
  const { sendBatch, network, stubResponse } = await createBatch(10);
  const observer = createObserver();
  network.latencyMs = 200;
  stubResponse({}, 503);

  await expect(sendBatch(observer)).rejects.toMatchObject({ kind: 'badResponse' });

  expect(observer.acceptedIds).toEqual(['light2', 'light3']);
});

test('drops a command that becomes stale while it waits for the rate limit', async () => {
  const { sendBatch, clock, requests } = await createBatch(20);

  await sendBatch(createObserver(() => clock.getCurrentTime() === START_AT));

  expect(requests).toHaveLength(10);
});
