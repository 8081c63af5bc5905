import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface TimeTextProps extends Omit<AppTextProps, 'children'> {
  /** A formatted time, such as `06:30` or `6:30 AM`. */
  time: string;
  variant: 'hero' | 'cardTime';
}

/** A large time, with AM or PM in smaller type so that it fits a narrow screen. */
export function TimeText({ time, ...textProps }: TimeTextProps): ReactNode {
  const [digits, dayPeriod] = time.split(' ');
  return (
    <AppText numberOfLines={1} {...textProps}>
      {digits}
      {dayPeriod !== undefined && (
        <AppText
          variant={textProps.variant === 'hero' ? 'heading' : 'row'}
          color={textProps.color}
          style={styles.dayPeriod}
        >
          {` ${dayPeriod}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Android applies a nested line height to the whole line, which would clip the digits.
  dayPeriod: { letterSpacing: 0, lineHeight: undefined },
});
