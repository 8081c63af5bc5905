import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { typography } from '@/constants/theme';
import { splitClockTime } from '@/hooks/timeFormat';

import { AppText, type AppTextProps } from './AppText';

interface TimeTextProps extends Omit<AppTextProps, 'children'> {
  /** A formatted time, such as `06:30` or `6:30 AM`. */
  time: string;
  variant: 'hero' | 'cardTime';
}

/** A large time, with AM or PM in smaller type so that it fits a narrow screen. */
export function TimeText({ time, ...textProps }: TimeTextProps): ReactNode {
  const [digits, dayPeriod] = splitClockTime(time);
  return (
    <AppText numberOfLines={1} {...textProps}>
      {digits}
      {dayPeriod !== undefined && <Text style={styles.dayPeriod}>{` ${dayPeriod}`}</Text>}
    </AppText>
  );
}

const styles = StyleSheet.create({
  dayPeriod: { fontSize: typography.heading.fontSize, fontWeight: '500', letterSpacing: 0 },
});
