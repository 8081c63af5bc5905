import { fetch } from 'expo/fetch';

import { bridgeDiscovery } from '@/native-modules/bridgeDiscovery';
import { bridgeTransport } from '@/native-modules/bridgeTransport';
import { foredawnAndroid } from '@/native-modules/foredawnAndroid';
import { httpTransport } from '@/native-modules/httpTransport';
import { timer } from '@/native-modules/timer';
import { TransportError } from '@/platform/network';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('@/native-modules/foredawnAndroid', () => ({
  foredawnAndroid: {
    addListener: jest.fn(),
    startTimer: jest.fn(),
    cancelTimer: jest.fn(),
    sendBridgeRequest: jest.fn(),
    discoverBridges: async () => [{ id: 'first' }, { id: 'second' }],
  },
}));

const REQUEST = { method: 'GET', url: 'https://127.0.0.1/secret', headers: {}, body: null, timeoutMs: 8000 };

function fireLastTimer() {
  const [, onTimerFired] = foredawnAndroid.addListener.mock.lastCall;
  const [timerId] = foredawnAndroid.startTimer.mock.lastCall;
  onTimerFired({ timerId });
}

describe('httpTransport', () => {
  test('resolves an error status with lower-case header names', async () => {
    fetch.mockResolvedValue(new Response('busy', { status: 429, headers: { 'X-RateLimit-Reset': '60' } }));

    expect(await httpTransport.sendRequest(REQUEST)).toMatchObject({
      status: 429,
      headers: { 'x-ratelimit-reset': '60' },
      body: 'busy',
    });
  });

  test('replaces an error that contains the URL', async () => {
    fetch.mockRejectedValue(new Error(`fetch failed: ${REQUEST.url}`));

    await expect(httpTransport.sendRequest(REQUEST)).rejects.toEqual(new TransportError('network'));
  });

  test('times out and aborts if the body never completes', async () => {
    fetch.mockResolvedValue(new Response(new ReadableStream()));
    const response = httpTransport.sendRequest(REQUEST);

    fireLastTimer();

    await expect(response).rejects.toEqual(new TransportError('timeout'));
    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });
});

test('bridgeTransport rejects with the error kind that Kotlin reports', async () => {
  foredawnAndroid.sendBridgeRequest.mockResolvedValue({ errorKind: 'certificate' });

  await expect(bridgeTransport.sendRequest(REQUEST, { mode: 'firstContact' })).rejects.toEqual(
    new TransportError('certificate'),
  );
});

test.each([
  ['second', { id: 'second' }],
  ['absent', null],
])('findBridge(%s) ignores other bridges', async (bridgeId, expectedBridge) => {
  expect(await bridgeDiscovery.findBridge(bridgeId, 1000)).toEqual(expectedBridge);
});

test('a cancelled timer ignores an event that was already queued', () => {
  const callback = jest.fn();
  const cancelTimer = timer.startTimer(1000, callback);

  cancelTimer();
  fireLastTimer();

  expect(callback).not.toHaveBeenCalled();
});
