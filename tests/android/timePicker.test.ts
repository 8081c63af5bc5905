import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { locale } from '@/native-modules/locale';
import { timePicker } from '@/native-modules/timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

const getPickerOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

test("opens at the initial time in UTC, in the phone's clock format", () => {
  void timePicker.pickTime('06:45');

  expect(getPickerOptions()).toMatchObject({
    value: new Date('1970-01-01T06:45Z'),
    timeZoneName: 'UTC',
    is24Hour: false,
  });
});

test.each(['00:00', '02:30', '23:59'])('resolves with the picked time %s', async (time) => {
  const result = timePicker.pickTime('06:45');

  getPickerOptions().onValueChange({}, new Date(`1970-01-01T${time}Z`));

  expect(await result).toBe(time);
});

test('resolves with null when the picker is dismissed', async () => {
  const result = timePicker.pickTime('06:45');

  getPickerOptions().onDismiss();

  expect(await result).toBeNull();
});

test('reports a week that starts on Sunday as weekday 0', () => {
  expect(locale.getFirstWeekday()).toBe(0);
});
