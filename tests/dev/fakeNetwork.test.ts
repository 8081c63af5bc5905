import type { BridgeTrust, HttpRequest } from '@/platform/network';

import { createTestPhone } from './createTestPhone';

const BRIDGE_REQUEST: HttpRequest = {
  method: 'GET',
  url: 'https://127.0.1.1/api/config',
  headers: {},
  body: null,
  timeoutMs: 8000,
};
const FIRST_CONTACT: BridgeTrust = { mode: 'firstContact' };

async function createTestNetwork() {
  const { clock, phone, dependencies } = await createTestPhone();
  const handleRequest = jest.fn(() => ({ status: 200, headers: {}, body: '' }));
  const server = { id: 'bridge', name: 'Bridge', address: '127.0.1.1', fault: 'none', handleRequest };
  phone.network.hosts.push(
    { service: 'hue', server, certificate: { issuer: 'signify', fingerprint: 'aa' } },
    { service: 'lifx', server },
  );
  return { ...dependencies, clock, network: phone.network, server };
}

test('only the bridge is reachable without internet access', async () => {
  const { network, bridgeTransport, httpTransport } = await createTestNetwork();

  network.setOnline(false);

  await expect(bridgeTransport.sendRequest(BRIDGE_REQUEST, FIRST_CONTACT)).resolves.toMatchObject({
    status: 200,
  });
  await expect(
    httpTransport.sendRequest({ ...BRIDGE_REQUEST, url: 'https://127.0.2.1/' }),
  ).rejects.toMatchObject({ kind: 'network' });
});

test('the timeout fault rejects after timeoutMs of virtual time', async () => {
  const { clock, server, bridgeTransport, wakeLock } = await createTestNetwork();
  server.fault = 'timeout';
  wakeLock.acquireLock(60_000);

  const response = clock.advanceUntilSettled(
    bridgeTransport.sendRequest(BRIDGE_REQUEST, FIRST_CONTACT),
    60_000,
  );

  await expect(response).rejects.toMatchObject({ kind: 'timeout' });
  expect(clock.getCurrentTime()).toBe(8000);
});

test.each<BridgeTrust>([
  { mode: 'signify', bridgeId: 'another' },
  { mode: 'pinned', certificatePin: 'bb' },
])('a certificate that fails $mode trust receives no request', async (trust) => {
  const { server, bridgeTransport } = await createTestNetwork();

  await expect(bridgeTransport.sendRequest(BRIDGE_REQUEST, trust)).rejects.toMatchObject({
    kind: 'certificate',
  });

  expect(server.handleRequest).not.toHaveBeenCalled();
});
