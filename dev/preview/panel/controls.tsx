import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, opacities, radii, spacing } from '@/constants/theme';

interface GroupProps {
  label?: string;
  children: ReactNode;
}

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Makes the chip a checkbox. */
  checked?: boolean;
  disabled?: boolean;
}

interface ChoiceRowProps<Value> {
  label: string;
  /** The values, by their labels. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Section({ label, children }: GroupProps): ReactNode {
  return (
    <View role="region" aria-label={label} style={styles.section}>
      <AppText variant="sectionLabel" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function ControlRow({ label, children }: GroupProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {!!label && (
        <AppText variant="footnote" color="textSecondary" style={styles.rowLabel}>
          {label}
        </AppText>
      )}
      <View style={styles.rowControls}>{children}</View>
    </View>
  );
}

export function Note({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="footnote" color="textSecondary">
      {children}
    </AppText>
  );
}

export function Chip({ label, onPress, checked, disabled }: ChipProps): ReactNode {
  const isButton = checked === undefined;
  return (
    <Pressable
      role={isButton ? 'button' : 'checkbox'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isButton && styles.buttonChip,
        checked && styles.checkedChip,
        (pressed || disabled) && styles.dimmedChip,
      ]}
    >
      <AppText variant="footnote" color={checked ? 'accent' : 'text'}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function ChoiceRow<Value>({ label, options, value, onChange }: ChoiceRowProps<Value>): ReactNode {
  return (
    <ControlRow label={label}>
      {Object.entries(options).map(([optionLabel, option]) => (
        <Chip
          key={optionLabel}
          label={optionLabel}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  rowLabel: { width: 56 },
  rowControls: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  chip: {
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.surfaceSelected,
    borderRadius: spacing.sm,
  },
  buttonChip: { backgroundColor: colors.surfaceSelected },
  checkedChip: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  dimmedChip: { opacity: opacities.disabled },
});
