import { setImmediate } from 'node:timers/promises';

import type { Engine } from '@/engine/engine';
import { FakeNetwork } from '@dev/fake-phone/fakeNetwork';
import { FakePhone } from '@dev/fake-phone/fakePhone';
import { openSqlJsDatabase } from '@dev/fake-phone/sqlJsDatabase';
import { VirtualClock } from '@dev/fake-phone/virtualClock';

/** Returns a phone at timestamp 0 with a running process, whose engine is a mock. */
export async function createTestPhone() {
  const clock = new VirtualClock(0, setImmediate);
  const reconcileRuns = jest.fn(async () => {});
  const phone = new FakePhone({
    clock,
    timeZone: 'UTC',
    network: new FakeNetwork(clock),
    database: await openSqlJsDatabase(),
    timePicker: { pickTime: async () => null },
    createEngineLoader: () => async () => ({ reconcileRuns }) as unknown as Engine,
  });
  return { clock, phone, reconcileRuns, dependencies: phone.startProcess().dependencies };
}
