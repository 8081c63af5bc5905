import { LifxDriver } from '@/services/lifx/lifxDriver';
import { LIFX_TOKEN } from '@dev/fake-services/credentials';

import { createTestLifx, ERROR_KINDS_BY_FAULT, START_AT } from './testServices';

async function exhaustRateLimit() {
  const context = createTestLifx();
  for (let index = 0; index < 120; index += 1) await context.driver.readLights();
  await context.clock.advanceBy(20_000);
  return context;
}

test.each(ERROR_KINDS_BY_FAULT)('reports the fault %s as %s, without the token', async (fault, kind) => {
  const { driver, cloud, waitForResult } = createTestLifx();
  cloud.fault = fault;

  await expect(waitForResult(driver.readLights())).rejects.toMatchObject({
    kind,
    message: expect.not.stringContaining(LIFX_TOKEN),
  });
});

test.each([
  [403, 'unauthorized'],
  [422, 'badResponse'],
  [523, 'badResponse'],
  [200, 'badResponse'],
])('reports an error body with status %i as %s', async (status, kind) => {
  const { driver, stubResponse } = createTestLifx();
  stubResponse({ error: 'Refused' }, status);

  await expect(driver.listTargets()).rejects.toMatchObject({ kind });
});

test('reports a revoked token as unauthorized', async () => {
  const { driver, cloud } = createTestLifx();
  cloud.revokeToken(LIFX_TOKEN);

  await expect(driver.listTargets()).rejects.toMatchObject({ kind: 'unauthorized' });
});

test('refuses a token that is not a valid header value without a request', async () => {
  const { dependencies, requests } = createTestLifx();

  await expect(new LifxDriver(dependencies, 'c0ffee…').listTargets()).rejects.toMatchObject({
    kind: 'unauthorized',
  });
  expect(requests).toEqual([]);
});

test('reports the reset time of the rate limit', async () => {
  const { driver } = await exhaustRateLimit();

  await expect(driver.readLights()).rejects.toMatchObject({
    kind: 'rateLimited',
    retryAt: START_AT + 60_000,
  });
});

test('sends nothing between a 429 response and the reset time', async () => {
  const { driver, clock, requests } = await exhaustRateLimit();
  await expect(driver.readLights()).rejects.toMatchObject({ kind: 'rateLimited' });
  requests.length = 0;

  await expect(driver.readLights()).rejects.toMatchObject({ kind: 'rateLimited' });
  await clock.advanceBy(40_000);
  await driver.readLights();

  expect(requests).toMatchObject([{ timestamp: START_AT + 60_000 }]);
});

test.each([
  ['an hour ahead', String(START_AT / 1000 + 3600), START_AT + 60_000],
  ['in the past', String(START_AT / 1000 - 5), null],
  ['not a number', 'soon', null],
])('limits or ignores a reset time that is %s', async (_, resetHeader, retryAt) => {
  const { driver, stubResponse } = createTestLifx();
  stubResponse({}, 429, { 'x-ratelimit-reset': resetHeader });

  await expect(driver.readLights()).rejects.toMatchObject({ kind: 'rateLimited', retryAt });
});
