import { PAIRING_TIMEOUT_MS, probeBridge, requestUsername } from '@/services/hue/bridgePairing';

import { createTestBridge, START_AT } from './testServices';

describe('probeBridge', () => {
  test('finds a bridge over HTTPS although the address says HTTP', async () => {
    const { dependencies, endpoint } = createTestBridge();

    expect(await probeBridge(dependencies, ` http://${endpoint.ip}:80/ `)).toEqual({
      type: 'found',
      endpoint,
    });
  });

  test('pins a self-signed certificate', async () => {
    const { dependencies, endpoint, host } = createTestBridge();
    host.certificate = { issuer: 'self', fingerprint: 'BB' };

    expect(await probeBridge(dependencies, endpoint.ip)).toMatchObject({
      endpoint: { certificatePin: 'BB' },
    });
  });

  test('uses HTTP for a bridge without HTTPS', async () => {
    const { dependencies, endpoint, host } = createTestBridge();
    host.certificate = null;

    expect(await probeBridge(dependencies, endpoint.ip)).toMatchObject({ endpoint: { protocol: 'http' } });
  });

  test.each(['timeout', 'unreachable'] as const)('does not try HTTP after the fault %s', async (fault) => {
    const { dependencies, bridge, requests, waitForResult } = createTestBridge();
    bridge.fault = fault;

    expect(await waitForResult(probeBridge(dependencies, bridge.address))).toEqual({ type: 'unreachable' });
    expect(requests).toMatchObject([{ url: `https://${bridge.address}/api/config` }]);
  });

  test('refuses a Signify certificate that belongs to another bridge id', async () => {
    const { dependencies, endpoint, stubResponse } = createTestBridge();
    stubResponse({ name: 'Hue Bridge', bridgeid: '001788FFFE000000' });

    expect(await probeBridge(dependencies, endpoint.ip)).toEqual({ type: 'untrustedCertificate' });
  });

  test.each([200, 301, 401, 404])('recognizes another device that answers with status %i', async (status) => {
    const { dependencies, endpoint, stubResponse } = createTestBridge();
    stubResponse({ name: 'Router' }, status);

    expect(await probeBridge(dependencies, endpoint.ip)).toEqual({ type: 'notABridge' });
  });

  test('sends no request to an invalid address', async () => {
    const { dependencies, requests } = createTestBridge();

    expect(await probeBridge(dependencies, '127.0.1')).toEqual({ type: 'invalidAddress' });
    expect(requests).toEqual([]);
  });
});

describe('requestUsername', () => {
  function startPairing(context = createTestBridge()) {
    const controller = new AbortController();
    const result = requestUsername(context.dependencies, context.endpoint, controller.signal);
    return { ...context, controller, result };
  }

  test('pairs when the button is pressed in the last second', async () => {
    const { bridge, clock, result, waitForResult } = startPairing();
    await clock.advanceBy(PAIRING_TIMEOUT_MS - 1000);

    bridge.pressLinkButton();

    expect(await waitForResult(result)).toEqual({ type: 'paired', username: expect.any(String) });
  });

  test('pairs with a bridge whose certificate is pinned', async () => {
    const context = createTestBridge();
    context.host.certificate = { issuer: 'self', fingerprint: 'BB' };
    context.endpoint.certificatePin = 'BB';
    context.bridge.pressLinkButton();

    expect(await startPairing(context).result).toMatchObject({ type: 'paired' });
  });

  test('polls every 2 s and stops after 30 s', async () => {
    const { network, requests, result, waitForResult } = startPairing();
    network.latencyMs = 300;

    expect(await waitForResult(result)).toEqual({ type: 'linkButtonNotPressed' });
    expect(requests.map(({ timestamp }) => timestamp - START_AT)).toEqual(
      Array.from({ length: 16 }, (_, index) => index * 2000),
    );
  });

  test('continues after one lost poll', async () => {
    const { bridge, clock, result, waitForResult } = startPairing();
    bridge.fault = 'unreachable';
    await clock.advanceBy(2000);

    bridge.fault = 'none';
    bridge.pressLinkButton();

    expect(await waitForResult(result)).toMatchObject({ type: 'paired' });
  });

  test('reports the bridge as unreachable after two lost polls in a row', async () => {
    const { bridge, clock, result, waitForResult } = startPairing();
    bridge.fault = 'unreachable';

    expect(await waitForResult(result)).toEqual({ type: 'unreachable' });
    expect(clock.getCurrentTime()).toBe(START_AT + 4000);
  });

  test('resolves at once when it is cancelled during a request', async () => {
    const { bridge, clock, controller, result } = startPairing();
    bridge.fault = 'timeout';
    await clock.advanceBy(3000);

    controller.abort();

    expect(await result).toEqual({ type: 'cancelled' });
  });

  test('sends no poll after it is cancelled', async () => {
    const { clock, controller, requests } = startPairing();

    controller.abort();
    await clock.advanceBy(PAIRING_TIMEOUT_MS);

    expect(requests).toHaveLength(1);
  });
});
