import { MINUTE_MS } from '@/domain/localTime';
import { createDefaultProfile, type SunriseProfile } from '@/domain/profile';
import { getActualTimeline, planTimeline, type RunTimeline } from '@/domain/timeline';

import { getTimelineSegments } from './timelineSegments';

function planAlarmAtZero(profile: Partial<SunriseProfile>) {
  return planTimeline({ ...createDefaultProfile('profile'), ...profile }, 0);
}

function describeSegments(timeline: RunTimeline) {
  return getTimelineSegments(timeline, 'alarm').map(({ start, end }) => `${start.label}-${end.label}`);
}

test.each([
  ['twilight', { twilightOn: true }, ['Twilight-Sunrise', 'Sunrise-Alarm', 'Alarm-Off']],
  ['a zero duration', { durationMin: 0, autoOff: false }, ['Sunrise-Alarm']],
  ['a sunrise that ends before the alarm', { durationMin: 10 }, ['Sunrise-Full', 'Full-Alarm', 'Alarm-Off']],
  [
    'a sunrise that ends after the alarm',
    { durationMin: 40, autoOff: false },
    ['Sunrise-Alarm', 'Alarm-Full'],
  ],
  ['an auto-off before the sunrise ends', { durationMin: 90 }, ['Sunrise-Alarm', 'Alarm-Off']],
  ['a sunrise that starts with the alarm', { offsetMin: 0, autoOff: false }, ['Alarm-Full']],
  ['no duration at all', { offsetMin: 0, durationMin: 0, autoOff: false }, []],
])('splits a run with %s', (_description, profile, expected) => {
  expect(describeSegments(planAlarmAtZero(profile))).toEqual(expected);
});

test('omits an alarm that precedes a late start', () => {
  expect(describeSegments(getActualTimeline(planAlarmAtZero({}), 2 * MINUTE_MS))).toEqual([
    'Sunrise-Full',
    'Full-Off',
  ]);
});
