import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';
import { splitClockTime } from '@/hooks/timeFormat';

import { AppText } from './AppText';

interface TimeTextProps {
  /** A formatted time, such as `06:30` or `6:30 AM`. */
  time: string;
  variant: 'hero' | 'cardTime';
  color?: ColorName;
}

/** A large time, with AM or PM in smaller type so that it fits a narrow screen. */
export function TimeText({ time, variant, color }: TimeTextProps): ReactNode {
  const [digits, dayPeriod] = splitClockTime(time);
  return (
    <View style={styles.time}>
      <AppText variant={variant} color={color}>
        {digits}
      </AppText>
      {dayPeriod !== undefined && (
        <AppText variant="heading" color={color}>
          {dayPeriod}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
