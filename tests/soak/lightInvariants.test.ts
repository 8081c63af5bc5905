import type { LightChange } from '@dev/fake-services/fakeLight';
import { lightOffAfterAutoOff } from '@dev/soak/invariants/lightOffAfterAutoOff';
import { noDimming } from '@dev/soak/invariants/noDimming';
import { noFlash } from '@dev/soak/invariants/noFlash';
import { noRelighting } from '@dev/soak/invariants/noRelighting';

import { createChange, createRecord, createRun, parseTime } from './testRecord';

const MANUAL_OFF = createChange('06:40', { origin: 'user', on: false });

function createSunriseRecord(...lightChanges: LightChange[]) {
  return createRecord({ runs: [createRun()], lightChanges });
}

describe('noFlash', () => {
  test('a switch-on in the start state satisfies it', () => {
    expect(noFlash(createSunriseRecord(createChange('06:30'))).heldCount).toBe(1);
  });

  test.each([{ brightness: 100 }, { color: 6500 }, { transitionSec: 0.4 }])(
    'a switch-on with %j is a violation',
    (fields) => {
      expect(noFlash(createSunriseRecord(createChange('06:30', fields))).violations).toHaveLength(1);
    },
  );

  test('a switch-on outside every run is a violation', () => {
    expect(noFlash(createSunriseRecord(createChange('03:00'))).violations).toHaveLength(1);
  });
});

describe('noRelighting', () => {
  test('a switch-on by the same run after a manual off is a violation', () => {
    const record = createSunriseRecord(createChange('06:30'), MANUAL_OFF, createChange('06:41'));

    expect(noRelighting(record).violations).toHaveLength(1);
  });

  test('a switch-on by a later run satisfies it', () => {
    const record = createSunriseRecord(createChange('06:30'), MANUAL_OFF, createChange('07:10'));
    record.runs.push(createRun({ startAt: parseTime('07:10') }));

    expect(noRelighting(record).heldCount).toBe(1);
  });
});

describe('noDimming', () => {
  test('a first command to a light that was already on is a violation', () => {
    const record = createSunriseRecord(
      createChange('06:00', { origin: 'user', brightness: 60 }),
      createChange('06:30'),
    );

    expect(noDimming(record).violations).toHaveLength(1);
  });
});

describe('lightOffAfterAutoOff', () => {
  test('an untouched light that stays on is a violation', () => {
    expect(lightOffAfterAutoOff(createSunriseRecord(createChange('06:30'))).violations).toHaveLength(1);
  });
});
