import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { colors, radii, spacing } from '@/constants/theme';
import { getSunriseState } from '@/domain/curve';
import type { SunriseProfile } from '@/domain/profile';
import { formatProfileSummary } from '@/hooks/profileFormat';
import { formatLightColor, formatPercent } from '@/hooks/textFormat';

import { AXIS_LABEL_WIDTH, AxisLabel } from './AxisLabel';
import { type PlotProps, ProfileCurve } from './ProfileCurve';
import { TimeAxis } from './TimeAxis';
import { createPlot, getPlotX, getPlotY, PLOT_HEIGHT } from './curveGeometry';

const DOT_SIZE = 12;

function describeProfile(profile: SunriseProfile): string {
  const [start, end] = [0, 1].map((progress) => {
    const { color, brightness } = getSunriseState(profile, progress);
    return `${formatLightColor(color)} at ${formatPercent(brightness)}`;
  });
  return `Preview: ${start} to ${end}. ${formatProfileSummary(profile)}`;
}

function AlarmMarker({ livePlot }: Pick<PlotProps, 'livePlot'>): ReactNode {
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getPlotX(livePlot.get(), livePlot.get().timeline.alarmAt) }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getPlotY(livePlot.get(), livePlot.get().timeline.alarmAt) }],
  }));
  return (
    <Animated.View style={[styles.marker, markerStyle]}>
      <AxisLabel color="accent" style={styles.markerLabel}>
        Alarm
      </AxisLabel>
      <View style={styles.markerLine} />
      <Animated.View style={[styles.dot, dotStyle]} />
    </Animated.View>
  );
}

interface ProfilePreviewProps {
  profile: SunriseProfile;
  liveProfile: SharedValue<SunriseProfile>;
}

export function ProfilePreview({ profile, liveProfile }: ProfilePreviewProps): ReactNode {
  const [width, setWidth] = useState(0);
  const plot = createPlot(profile, width);
  const livePlot = useDerivedValue(() => createPlot(liveProfile.get(), width));
  return (
    <Card accessible role="img" aria-label={describeProfile(profile)} style={styles.card}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        <ProfileCurve plot={plot} livePlot={livePlot} />
        {[100, 50].map((percent) => (
          <View key={percent} style={[styles.gridLine, { bottom: `${percent}%` }]}>
            <AxisLabel align="right" style={styles.gridLabel}>
              {formatPercent(percent)}
            </AxisLabel>
          </View>
        ))}
        <AlarmMarker livePlot={livePlot} />
      </View>
      <TimeAxis plot={plot} livePlot={livePlot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xxl,
    paddingRight: spacing.xl + spacing.xs,
    paddingBottom: spacing.md,
    paddingLeft: AXIS_LABEL_WIDTH + spacing.lg,
  },
  plot: { height: PLOT_HEIGHT },
  gridLine: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.ripple },
  gridLabel: { top: -spacing.sm, left: -AXIS_LABEL_WIDTH - spacing.sm, height: spacing.lg },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    left: -AXIS_LABEL_WIDTH / 2,
    width: AXIS_LABEL_WIDTH,
    height: PLOT_HEIGHT,
  },
  markerLabel: { top: -spacing.xl, fontWeight: '500' },
  markerLine: { flex: 1, width: 1, opacity: 0.5, backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
