import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineNote } from '@/components/InlineNote';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { getWeekdayName } from '@/hooks/timeFormat';
import { useTimeFormat } from '@/hooks/useTimeFormat';

const CHIP_GAP = 6;
const CHIP_HIT_SLOP = { top: spacing.sm, bottom: spacing.sm, left: CHIP_GAP / 2, right: CHIP_GAP / 2 };
const MAX_FONT_SCALE = 1.4;

interface WeekdayPickerProps {
  weekdays: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps): ReactNode {
  const { orderedWeekdays } = useTimeFormat();

  function renderChip(weekday: number): ReactNode {
    const isChosen = weekdays.includes(weekday);
    const name = getWeekdayName(weekday, 'long');
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isChosen}
        aria-label={name}
        haptic="toggle"
        hitSlop={CHIP_HIT_SLOP}
        onPress={() =>
          onChange(isChosen ? weekdays.filter((day) => day !== weekday) : [...weekdays, weekday].sort())
        }
        style={[styles.chip, isChosen && styles.chosen, !!error && styles.invalid]}
      >
        <AppText
          variant={isChosen ? 'bodyStrong' : 'value'}
          color={isChosen ? 'onAccent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name.charAt(0)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.chips}>{orderedWeekdays.map(renderChip)}</View>
      {!!error && (
        <InlineNote tone="error" style={styles.error}>
          {error}
        </InlineNote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', justifyContent: 'center', gap: CHIP_GAP, paddingVertical: spacing.sm },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 56,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  chosen: { backgroundColor: colors.accent },
  invalid: { borderWidth: 1, borderColor: colors.danger },
  error: { marginBottom: spacing.xs },
});
