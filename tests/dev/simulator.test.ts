import example from '@dev/simulator/examples/snoozed-morning.json';
import { formatTimeline } from '@dev/simulator/formatResult';
import { replayScenario } from '@dev/simulator/replayScenario';
import { parseScenario } from '@dev/simulator/scenario';

const scenario = parseScenario(example);

test('the example ends with one completed run', async () => {
  const { runs } = await replayScenario(scenario);

  const alarmAt = Date.parse('2027-03-03T06:15:00-05:00');
  expect(runs).toEqual([{ trigger: 'alarm', alarmAt, state: 'done', reason: null }]);
});

test('two replays give the same result', async () => {
  expect(await replayScenario(scenario)).toEqual(await replayScenario(scenario));
});

test('the trace contains no request from the set-up', async () => {
  const { requests } = await replayScenario(scenario);

  expect(requests.filter(({ timestamp }) => timestamp < scenario.startAt)).toEqual([]);
});

test("the timeline is in the scenario's time zone", async () => {
  const timeline = formatTimeline(scenario, await replayScenario(scenario));

  expect(timeline).toMatch(/06:23:00 +light +nightstand: off/);
});

test.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['startAt', { startAt: '2027-03-02 23:00' }],
  ['events[1].timestamp', { events: [...example.events].reverse() }],
])('the error for an invalid scenario names %s', (path, changes) => {
  expect(() => parseScenario({ ...example, ...changes })).toThrow(`at ${path}`);
});
