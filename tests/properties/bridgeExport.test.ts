import * as fc from 'fast-check';

import { MINUTE_MS } from '@/domain/localTime';

import { createTimeArbitrary, profileArbitrary, SEED } from './arbitraries';
import { createTestApp } from '../engine/createTestApp';

const PARAMETERS = { seed: SEED, numRuns: 100 };

const exportArbitrary = fc.record({
  profile: profileArbitrary,
  time: createTimeArbitrary(0, 24),
  lights: fc
    .array(
      fc.record({
        type: fc.constantFrom(...(['extendedColor', 'color', 'colorTemperature', 'dimmable'] as const)),
        isIkea: fc.constantFrom(false, false, false, true),
      }),
      { minLength: 1, maxLength: 6 },
    )
    .map((lights) => lights.map((light, index) => ({ ...light, id: `light${index}` }))),
});

type ExportCase = typeof exportArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The schedule's next occurrence is on Wednesday, 13 January. The fake bridge refuses an invalid schedule. */
function createExportedApp({ profile, time, lights }: ExportCase) {
  const schedule = {
    id: 'work',
    time,
    weekdays: [3],
    targetIds: lights.map(({ id }) => id),
    exportToBridge: true,
  };
  return createTestApp({ profile, lights, selectedIds: [], schedules: [schedule] });
}

test('any profile exports to at most 10 valid bridge schedules', async () => {
  await fc.assert(
    fc.asyncProperty(exportArbitrary, async (exportCase) => {
      const app = await createExportedApp(exportCase);

      expect((await app.getStatus()).exportStatuses).toEqual({ work: 'exported' });
      expect(app.getTrace().bridgeScheduleCount).toBeLessThanOrEqual(10);
    }),
    PARAMETERS,
  );
});

test('with the phone off, every light is on the curve when the last fade ends', async () => {
  await fc.assert(
    fc.asyncProperty(exportArbitrary, async (exportCase) => {
      const { offsetMin, durationMin, autoOff, autoOffMin, startBri, endBri } = exportCase.profile;
      const playedMin = autoOff ? Math.min(durationMin, offsetMin + autoOffMin) : durationMin;
      const expectedBrightness =
        durationMin === 0 ? endBri : startBri + ((endBri - startBri) * playedMin) / durationMin;
      const app = await createExportedApp(exportCase);
      app.phone.powerOff();

      await app.advanceClockTo(
        Date.parse(`2027-01-13T${exportCase.time}+01:00`) + (playedMin - offsetMin) * MINUTE_MS,
      );

      for (const { id } of exportCase.lights)
        expect(app.getLightOutput(id).brightness).toBeCloseTo(expectedBrightness, 0);
    }),
    PARAMETERS,
  );
});
