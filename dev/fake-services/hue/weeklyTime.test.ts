import { getNextOccurrence } from './weeklyTime';

test.each([
  ['W124/T06:00:00', 'Europe/Berlin', '2027-01-15T06:00+01:00', '2027-01-18T06:00+01:00'],
  ['W001/T23:30:00', 'America/Los_Angeles', '2027-01-10T23:00-08:00', '2027-01-10T23:30-08:00'],
  ['W064/T00:10:00', 'Pacific/Auckland', '2027-01-10T23:00+13:00', '2027-01-11T00:10+13:00'],
  ['W127/T02:30:00', 'Europe/Berlin', '2027-03-28T00:00+01:00', '2027-03-28T03:30+02:00'],
  ['W127/T06:00:00', 'Europe/Berlin', '2027-03-28T00:00+01:00', '2027-03-28T06:00+02:00'],
  ['W127/T02:30:00', 'Europe/Berlin', '2027-10-31T00:00+02:00', '2027-10-31T02:30+02:00'],
  ['W127/T02:30:00', 'Europe/Berlin', '2027-10-31T02:30+02:00', '2027-11-01T02:30+01:00'],
])('%s in %s after %s occurs at %s', (localtime, timeZoneId, after, expected) => {
  expect(getNextOccurrence(localtime, timeZoneId, Date.parse(after))).toBe(Date.parse(expected));
});
