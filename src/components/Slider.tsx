import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, type SharedValue } from 'react-native-reanimated';

import { spacing } from '@/constants/theme';
import { useLiveState, useLiveValue } from '@/hooks/useLiveValue';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SliderTrack, type SliderTrackProps } from './SliderTrack';
import { playHaptic } from './haptics';

const STEP_ICON_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps extends Pick<
  SliderTrackProps,
  'range' | 'trackColors' | 'onSlide' | 'onValueChange'
> {
  title: string;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  value: number;
  step?: number;
  formatValue: (value: number) => string;
}

type ValueTextProps = Pick<SliderProps, 'value' | 'formatValue'> & { liveValue: SharedValue<number> };

function ValueText({ value, liveValue, formatValue }: ValueTextProps): ReactNode {
  return (
    <AppText variant="value" color="accent" style={styles.value}>
      {formatValue(useLiveState(liveValue, value))}
    </AppText>
  );
}

/** During a drag the thumb moves on the UI thread, and only the value text re-renders. */
export function Slider({
  title,
  accessibilityLabel = title,
  value,
  range,
  step = 1,
  formatValue,
  onValueChange,
  ...trackProps
}: SliderProps): ReactNode {
  const liveValue = useLiveValue(value);

  function commitValue(newValue: number): void {
    playHaptic('tick');
    onValueChange(clamp(newValue, range.min, range.max));
  }

  return (
    <View style={styles.slider}>
      <View aria-hidden style={styles.header}>
        <AppText style={styles.title}>{title}</AppText>
        <ValueText value={value} liveValue={liveValue} formatValue={formatValue} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          iconSize={STEP_ICON_SIZE}
          accessibilityLabel={`Decrease ${accessibilityLabel.toLowerCase()}`}
          disabled={value <= range.min}
          onPress={() => commitValue(value - step)}
        />
        <SliderTrack
          label={accessibilityLabel}
          range={range}
          step={step}
          liveValue={liveValue}
          onValueChange={commitValue}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            commitValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
          }
          {...trackProps}
        />
        <IconButton
          icon="add"
          iconSize={STEP_ICON_SIZE}
          accessibilityLabel={`Increase ${accessibilityLabel.toLowerCase()}`}
          disabled={value >= range.max}
          onPress={() => commitValue(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', marginTop: -spacing.xs },
});
