import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { formatTimeOfDay, MINUTE_MS, parseTimeOfDay } from '@/domain/localTime';
import type { TimePicker } from '@/platform/device';

import { locale } from './locale';

/** Edits a time on 1970-01-01 UTC, so that neither a zone change nor a daylight-saving gap can shift it. */
export const timePicker: TimePicker = {
  pickTime: (initialTime) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: new Date(parseTimeOfDay(initialTime) * MINUTE_MS),
        timeZoneName: 'UTC',
        is24Hour: locale.uses24HourClock(),
        onValueChange: (_event, date) => resolve(formatTimeOfDay(date.getTime() / MINUTE_MS)),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
