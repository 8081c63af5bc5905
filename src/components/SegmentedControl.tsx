import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** TalkBack reads it before the label of each option. */
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onValueChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={styles.control}>
      <View style={styles.track} />
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          aria-label={`${accessibilityLabel}: ${label}`}
          haptic="toggle"
          onPress={() => onValueChange(value)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, value === selectedValue && styles.selected]}>
            <AppText variant="captionStrong" color={value === selectedValue ? 'text' : 'textSecondary'}>
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  touchTarget: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm, borderRadius: radii.md },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md - spacing.xs,
  },
  selected: { backgroundColor: colors.surfaceSelected },
});
