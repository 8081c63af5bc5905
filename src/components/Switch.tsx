import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii, sizes, spacing } from '@/constants/theme';

import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: durationsMs.control };

/** The picture of a switch, for a row that is itself the control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(value ? colors.accent : colors.surfaceSelected, TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(value ? colors.text : colors.textSecondary, TIMING),
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
}

/** A switch with 12 dp of touchable padding on each side. */
export function Switch({ value, onValueChange, accessibilityLabel }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={accessibilityLabel}
      haptic="toggle"
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}
    >
      <SwitchIndicator value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
