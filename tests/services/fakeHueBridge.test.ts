import { createTestBridge, START_AT } from './testServices';

const command = { address: '/api/user/lights/1/state', method: 'PUT', body: { on: true } };
const schedule = { command, localtime: 'W127/T06:00:00' };

test.each([
  ['a name of 33 characters', { name: 'n'.repeat(33) }],
  ['a description of 65 characters', { description: 'd'.repeat(65) }],
  ['an address of 65 characters', { command: { ...command, address: '/api/'.padEnd(65, 'a') } }],
  ['a body of 91 characters', { command: { ...command, body: { scene: 's'.repeat(79) } } }],
  ['an unpadded weekday mask', { localtime: 'W64/T06:00:00' }],
  ['an empty weekday mask', { localtime: 'W000/T06:00:00' }],
  ['hour 24', { localtime: 'W127/T24:00:00' }],
  ['autodelete', { autodelete: false }],
])('refuses a weekly schedule with %s', async (_, fields) => {
  const { client } = createTestBridge();

  const result = await client.writeResource({
    method: 'POST',
    path: '/schedules',
    body: { ...schedule, ...fields },
  });

  expect(result.errorTypes).toEqual([7]);
});

test('moves the next firing when its time zone changes', async () => {
  const { client, bridge } = createTestBridge();
  await client.writeResource({ method: 'POST', path: '/schedules', body: schedule });
  expect(bridge.getNextFiringTime(START_AT)).toBe(Date.parse('2027-01-11T06:00Z'));

  bridge.schedules.setTimeZoneId('Europe/Berlin');

  expect(bridge.getNextFiringTime(START_AT)).toBe(Date.parse('2027-01-11T05:00Z'));
});

test('does not fire a disabled schedule', async () => {
  const { client, bridge } = createTestBridge();

  await client.writeResource({
    method: 'POST',
    path: '/schedules',
    body: { ...schedule, status: 'disabled' },
  });

  expect(bridge.getNextFiringTime(START_AT)).toBeNull();
});

test.each([
  [
    'an IKEA bulb fades brightness and colour together',
    true,
    [
      { on: true, bri: 1 },
      { bri: 254, ct: 250 },
    ],
  ],
  [
    'a light was switched off with a transition time',
    false,
    [{ on: true }, { on: false, transitiontime: 4 }, { on: true }],
  ],
])('stays at minimum brightness after %s', async (_, isIkea, bodies) => {
  const { client, bridge } = createTestBridge([{ id: 'lamp', isIkea }]);

  for (const body of bodies) await client.writeResource({ method: 'PUT', path: '/lights/1/state', body });

  expect(bridge.lights.getLight('lamp').getTargetState()).toMatchObject({ on: true, brightness: 1 });
});

test('answers success for an unreachable light without changing it', async () => {
  const { client, bridge } = createTestBridge();
  const light = bridge.lights.getLight('bedside');
  light.reachable = false;

  const result = await client.writeResource({ method: 'PUT', path: '/lights/1/state', body: { on: true } });

  expect(result.successes).toEqual({ '/lights/1/state/on': true });
  expect(light.getTargetState().on).toBe(false);
});
