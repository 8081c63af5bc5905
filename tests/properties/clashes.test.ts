import * as fc from 'fast-check';

import type { SunriseProfile } from '@/domain/profile';

import { createTimeArbitrary, profileArbitrary, SEED } from './arbitraries';
import { createTestApp } from '../engine/createTestApp';

const PARAMETERS = { seed: SEED, numRuns: 25 };
const BAND_WIDTH = 20;

interface Trigger {
  time: string;
  profile: SunriseProfile;
  targetIds: string[];
}

const triggersArbitrary = fc.array(
  fc.record({
    time: createTimeArbitrary(6, 8),
    profile: profileArbitrary,
    targetIds: fc.subarray(['bedside', 'ceiling', 'bedroom', 'floor'], { minLength: 1, maxLength: 2 }),
  }),
  { minLength: 2, maxLength: 5 },
);

/** The first trigger is the phone alarm. Each has its own brightness band, which identifies its commands. */
async function createMorning(triggers: Trigger[]) {
  const app = await createTestApp({
    profiles: triggers.map(({ profile }, index) => ({
      ...profile,
      id: `profile${index}`,
      startBri: index * BAND_WIDTH + 3,
      twilightBri: 1,
      endBri: index * BAND_WIDTH + 18,
    })),
    follow: { targetIds: triggers[0]!.targetIds },
    schedules: triggers
      .map(({ time, targetIds }, index) => ({
        id: `schedule${index}`,
        profileId: `profile${index}`,
        time,
        targetIds,
        weekdays: [2],
      }))
      .slice(1),
  });
  await app.setAlarm(triggers[0]!.time);
  return app;
}

test('two runs never command one light at the same time', async () => {
  await fc.assert(
    fc.asyncProperty(triggersArbitrary, async (triggers) => {
      const app = await createMorning(triggers);

      await app.advanceClockTo('11:00');

      for (const { id } of app.home.lights) {
        const bands = app
          .getLightChanges()
          .filter(({ lightId, brightness }) => lightId === id && brightness > 1)
          .map(({ brightness }) => Math.floor(brightness / BAND_WIDTH));
        const bandSequence = bands.filter((band, index) => band !== bands[index - 1]);
        expect(bandSequence).toEqual([...new Set(bands)]);
      }
    }),
    PARAMETERS,
  );
});

test('the predicted clash is the one that happens', async () => {
  let clashCount = 0;

  await fc.assert(
    fc.asyncProperty(triggersArbitrary, async (triggers) => {
      const app = await createMorning(triggers);
      const { upcomingRuns } = await app.getStatus();
      const predictedWinners = upcomingRuns.map((run) => [run.occurrenceKey, run.clash?.winner ?? null]);
      clashCount += upcomingRuns.filter((run) => run.clash).length;

      await app.advanceClockTo('11:00');

      const actualWinners = (await app.getRuns()).map((run) => [run.occurrenceKey, run.clashWinner]);
      expect(Object.fromEntries(actualWinners)).toEqual(Object.fromEntries(predictedWinners));
    }),
    PARAMETERS,
  );

  expect(clashCount).toBeGreaterThan(0);
});
