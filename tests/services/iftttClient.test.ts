import { sendIftttEvent } from '@/services/ifttt/iftttClient';
import { IFTTT_KEY } from '@dev/fake-services/credentials';
import { FakeIfttt } from '@dev/fake-services/fakeIfttt';

import { createTestNetwork, ERROR_KINDS_BY_FAULT, START_AT } from './testServices';

test('sends the event with its values', async () => {
  const { dependencies, server } = createTestNetwork(FakeIfttt);

  await sendIftttEvent(dependencies, IFTTT_KEY, 'sunrise_start', ['alarm', '"Work"']);

  expect(server.events).toEqual([
    { timestamp: START_AT, event: 'sunrise_start', values: { value1: 'alarm', value2: '"Work"' } },
  ]);
});

test('keeps an event name with URL syntax in one path segment', async () => {
  const { dependencies, server } = createTestNetwork(FakeIfttt);

  await sendIftttEvent(dependencies, IFTTT_KEY, 'wake/up?now', []);

  expect(server.events).toMatchObject([{ event: 'wake/up?now' }]);
});

// The body of a successful response is plain text, so it cannot be malformed.
test.each(ERROR_KINDS_BY_FAULT.filter(([fault]) => fault !== 'malformed'))(
  'reports the fault %s as %s after one request',
  async (fault, kind) => {
    const { dependencies, server, requests, waitForResult } = createTestNetwork(FakeIfttt);
    server.fault = fault;

    const result = waitForResult(sendIftttEvent(dependencies, IFTTT_KEY, 'sunrise_start', []));

    await expect(result).rejects.toMatchObject({ kind, message: expect.not.stringContaining(IFTTT_KEY) });
    expect(requests).toHaveLength(1);
  },
);
