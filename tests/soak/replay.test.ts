import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import { IoFaults } from '@dev/soak/replay/ioFaults';
import { replaySoakScenario } from '@dev/soak/replay/replaySoakScenario';
import { createScenario } from '@dev/soak/scenario/createScenario';

test('a seed gives the same record in every replay', async () => {
  const record = await replaySoakScenario(createScenario(1));

  expect(record.lightChanges).not.toHaveLength(0);
  expect(await replaySoakScenario(createScenario(1))).toEqual(record);
});

test('an app that makes calls without time advancing aborts the replay', async () => {
  const environment = await createNodeEnvironment();
  const ioFaults = new IoFaults(environment.phone, environment.home.bridge);
  environment.phone.ioInterceptor = (call, phase) => ioFaults.interceptCall(call, phase);

  environment.phone.startBackgroundTask(async (engine) => {
    for (;;) await engine.listRuns();
  });

  await expect(environment.advanceClockBy(0)).rejects.toThrow('The app loops without time advancing');
  await environment.closeEnvironment();
});
