import { LIFX_TOKEN } from '@dev/fake-services/credentials';

import { createAlarmApp, createTestApp, type TestApp } from './createTestApp';

const EXPORTED = { id: 'work', time: '06:45', targetIds: ['bedside'], exportToBridge: true };

async function pairBridge(app: TestApp) {
  const result = await app.runCommand((engine) => engine.probeBridge(app.home.bridge.address));
  if (result.type !== 'found') throw new Error(`probeBridge returned type=${result.type}`);
  app.home.bridge.pressLinkButton();
  await app.runCommand((engine) => engine.pairBridge(result.endpoint, new AbortController().signal));
}

function removeBridge(app: TestApp, force = false) {
  return app.runCommand((engine) => engine.removeConnection(app.home.bridge.id, { force }));
}

test('keeps the selection when a bridge is paired again', async () => {
  const app = await createAlarmApp('23:00');
  app.home.bridge.revokeUsernames();

  await pairBridge(app);
  await app.advanceClockTo('07:00');

  expect(app.getBrightness()).toBe(100);
});

test('runs a schedule again after its bridge was removed and added', async () => {
  const app = await createTestApp({ schedules: [EXPORTED] });
  await removeBridge(app);

  await pairBridge(app);
  await app.powerOffUntil('06:45');

  expect(app.getBrightness()).toBe(100);
});

test('removes the exported schedules and the secret with the bridge', async () => {
  const app = await createTestApp({ schedules: [EXPORTED], connections: ['hue'] });

  await removeBridge(app);

  expect([app.getTrace().bridgeScheduleCount, app.phone.storage.secrets.size]).toEqual([0, 0]);
});

test('keeps a bridge whose exported schedules cannot be removed', async () => {
  const app = await createTestApp({ schedules: [EXPORTED] });
  app.setFault('hue', 'unreachable');

  expect(await removeBridge(app)).toBe('exportsRemain');
});

test('replaces the token of the account that has the same lights', async () => {
  const app = await createAlarmApp('23:00', { selectedIds: ['floor'], connections: ['lifx'] });
  app.home.lifxCloud.addToken('new-token', app.home.lifxAccount);
  app.home.lifxCloud.revokeToken(LIFX_TOKEN);

  await app.runCommand((engine) =>
    engine.saveLifxAccount({ accountId: null, token: 'new-token', label: '' }),
  );
  await app.advanceClockTo('07:00');

  expect(app.getBrightness('floor')).toBe(100);
});

test('does not select a new light that reuses the id of a deleted one', async () => {
  const app = await createTestApp();
  app.home.bridge.removeLight('bedside');
  app.home.addLight({ id: 'nursery' });

  await app.runCommand((engine) => engine.refreshLights());

  const selectedTargets = (await app.getStatus()).targets.filter((target) => target.selected);
  expect(selectedTargets).toMatchObject([{ name: 'Bedside lamp', missing: true }]);
});
