import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { type ColorName, colors, opacities, spacing } from '@/constants/theme';

import { CountdownRing, PulseCircle, RING_RADIUS, RING_WIDTH } from './animatedCircles';

const CASE_SIZE = 156;
const BUTTON_RADIUS = 36;
const HALO_RADIUS = 50;
const LED_OFFSETS = [-22, 0, 22];

const MODE_COLORS = {
  searching: { ring: 'surfaceRaised', button: 'textSecondary', leds: 'twilight' },
  found: { ring: 'surfaceRaised', button: 'twilight', leds: 'twilight' },
  absent: { ring: 'surfaceRaised', button: 'textSecondary', leds: 'textSecondary' },
  linking: { ring: 'surfaceRaised', button: 'accent', leds: 'twilight' },
  paired: { ring: 'success', button: 'success', leds: 'twilight' },
} satisfies Record<string, Record<string, ColorName>>;

export interface BridgeIllustrationProps {
  mode: keyof typeof MODE_COLORS;
  /** Draws the countdown on the ring. */
  remainingSec?: number;
}

/** A square Hue bridge from above, inside a ring. The origin of the drawing is its centre. */
export function BridgeIllustration({ mode, remainingSec }: BridgeIllustrationProps): ReactNode {
  const { ring, button, leds } = MODE_COLORS[mode];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="-140 -140 280 280" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle r={RING_RADIUS} fill="none" stroke={colors[ring]} strokeWidth={RING_WIDTH} />
        {remainingSec !== undefined && <CountdownRing remainingSec={remainingSec} />}
        {mode === 'searching' && (
          <PulseCircle color="twilight" minRadius={CASE_SIZE / 2} maxRadius={RING_RADIUS} />
        )}
        <G opacity={mode === 'absent' ? opacities.disabled : 1}>
          <Rect
            x={-CASE_SIZE / 2}
            y={-CASE_SIZE / 2}
            width={CASE_SIZE}
            height={CASE_SIZE}
            rx={40}
            fill={colors.bridgeCase}
          />
          {LED_OFFSETS.map((offset) => (
            <Circle key={offset} cx={offset} cy={-59} r={3} fill={colors[leds]} />
          ))}
          <Circle r={HALO_RADIUS} fill={colors[button]} opacity={0.16} />
          {remainingSec !== undefined && (
            <PulseCircle color="accent" minRadius={BUTTON_RADIUS} maxRadius={HALO_RADIUS} />
          )}
          <Circle r={BUTTON_RADIUS} fill={colors.text} stroke={colors[button]} strokeWidth={4} />
        </G>
        {mode === 'paired' && (
          <Path
            d="M-15 1 L-5 11 L15 -11"
            fill="none"
            stroke={colors.success}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The drawing takes the height that the texts leave, so that a small screen shows the whole step.
  frame: { flexGrow: 1, minHeight: 120, maxHeight: 280, marginBottom: spacing.lg },
});
