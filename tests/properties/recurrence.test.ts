import * as fc from 'fast-check';

import { DAY_MS } from '@/domain/localTime';

import { createTimeArbitrary, SEED, weekdaysArbitrary } from './arbitraries';
import { createTestApp } from '../engine/createTestApp';

// `gap` is the local time that the zone skips in 2027.
const ZONES = [
  {
    timeZone: 'America/Los_Angeles',
    januaryOffset: '-08:00',
    gap: { start: '2027-03-14T02:00', lengthMin: 60 },
  },
  {
    timeZone: 'America/Santiago',
    januaryOffset: '-03:00',
    gap: { start: '2027-09-05T00:00', lengthMin: 60 },
  },
  { timeZone: 'Europe/Berlin', januaryOffset: '+01:00', gap: { start: '2027-03-28T02:00', lengthMin: 60 } },
  {
    timeZone: 'Australia/Lord_Howe',
    januaryOffset: '+11:00',
    gap: { start: '2027-10-03T02:00', lengthMin: 30 },
  },
];

function listExpectedWakeTimes(time: string, weekdays: number[], gap: { start: string; lengthMin: number }) {
  const gapStart = Date.parse(`${gap.start}Z`);
  const gapMs = gap.lengthMin * 60_000;
  return Array.from({ length: 365 }, (_, dayIndex) => Date.parse(`2027-01-01T${time}Z`) + dayIndex * DAY_MS)
    .filter((wallClock) => weekdays.includes(new Date(wallClock).getUTCDay()))
    .map((wallClock) =>
      wallClock >= gapStart && wallClock < gapStart + gapMs ? wallClock + gapMs : wallClock,
    )
    .map((wallClock) => new Date(wallClock).toISOString().slice(0, 16).replace('T', ' '));
}

test.each(ZONES)('runs every occurrence of a year exactly once in $timeZone', async (zone) => {
  const { timeZone, januaryOffset, gap } = zone;
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const timeInGap = `${gap.start.slice(11, 14)}15`;

  await fc.assert(
    fc.asyncProperty(
      createTimeArbitrary(0, 24),
      weekdaysArbitrary,
      fc.nat(90),
      async (time, weekdays, offsetMin) => {
        const app = await createTestApp({
          timeZone,
          startAt: `2026-12-31T23:59:59${januaryOffset}`,
          iftttOnlyMode: true,
          profile: { offsetMin },
          schedules: [{ id: 'work', time, weekdays, targetIds: [] }],
        });

        await app.advanceClockTo(`2027-12-31T23:59:59${januaryOffset}`);

        const wakeTimes = (await app.getRuns())
          .filter((run) => run.state === 'done')
          .map((run) => formatter.format(run.alarmAt!));
        expect(wakeTimes).toEqual(listExpectedWakeTimes(time, weekdays, gap));
      },
    ),
    {
      seed: SEED,
      numRuns: 5,
      examples: [
        [timeInGap, [0], 30],
        ['01:45', [0], 30],
        ['23:30', [6], 30],
      ],
    },
  );
});
