import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { HorizontalGradient } from '@/components/HorizontalGradient';
import { getDisplayColor, getProfileGradient } from '@/components/lightColor';
import { colors, holdingShadeColors, lightColors } from '@/constants/theme';
import { getSunriseState } from '@/domain/curve';
import { getSunriseProgress } from '@/domain/timeline';
import { useLiveState } from '@/hooks/useLiveValue';

import { getMaskPath, getPlotSpan, getPlotY, type Plot, PLOT_HEIGHT } from './curveGeometry';

const HOLDING_LINE_WIDTH = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface PlotProps {
  plot: Plot;
  /** `plot` with the value of the slider that is being dragged. */
  livePlot: DerivedValue<Plot>;
}

// Reanimated cannot reach gradient colours on Android: expo-linear-gradient passes them to an inner view, and an
// SVG `Stop` has no native view. This component re-renders instead.
function SunriseGradient({ plot, livePlot }: PlotProps): ReactNode {
  const { profile, timeline, rampEnd } = useLiveState(livePlot, plot);
  const gradient = getProfileGradient(profile, 0, getSunriseProgress(timeline, rampEnd));
  return <HorizontalGradient colors={gradient} style={StyleSheet.absoluteFill} />;
}

/** Draws each phase as a band in its colours, and covers the area above the brightness curve with the card's colour. */
export function ProfileCurve({ plot, livePlot }: PlotProps): ReactNode {
  const twilightStyle = useAnimatedStyle(() => {
    const { timeline } = livePlot.get();
    return getPlotSpan(livePlot.get(), timeline.runStart, timeline.sunriseStart);
  });
  const sunriseStyle = useAnimatedStyle(() => {
    const { timeline, rampEnd } = livePlot.get();
    return getPlotSpan(livePlot.get(), timeline.sunriseStart, rampEnd);
  });
  const holdingStyle = useAnimatedStyle(() => {
    const { profile, rampEnd, plotEnd } = livePlot.get();
    const backgroundColor = getDisplayColor(getSunriseState(profile, 1).color);
    return { ...getPlotSpan(livePlot.get(), rampEnd, plotEnd), backgroundColor };
  });
  const holdingShadeStyle = useAnimatedStyle(() => ({
    top: getPlotY(livePlot.get(), livePlot.get().plotEnd) + HOLDING_LINE_WIDTH,
  }));
  const maskProps = useAnimatedProps(() => ({ d: getMaskPath(livePlot.get()) }));

  return (
    <View style={styles.curve}>
      <Animated.View style={[styles.band, styles.twilight, twilightStyle]} />
      <Animated.View style={[styles.band, sunriseStyle]}>
        <SunriseGradient plot={plot} livePlot={livePlot} />
      </Animated.View>
      <Animated.View style={[styles.band, holdingStyle]}>
        <Animated.View style={[styles.holdingShade, holdingShadeStyle]}>
          <LinearGradient colors={holdingShadeColors} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </Animated.View>
      {/* Svg truncates a numeric width to an integer, which would leave the edge of a band uncovered. */}
      <Svg width="100%" height={PLOT_HEIGHT} style={styles.mask}>
        <AnimatedPath fill={colors.surface} animatedProps={maskProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { position: 'absolute', inset: 0, overflow: 'hidden' },
  band: { position: 'absolute', top: 0, bottom: 0 },
  twilight: { backgroundColor: lightColors.blue },
  holdingShade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  mask: { position: 'absolute' },
});
