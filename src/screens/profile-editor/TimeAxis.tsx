import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '@/constants/theme';
import { formatTimeOfDay, MINUTE_MS } from '@/domain/localTime';
import { splitClockTime } from '@/hooks/timeFormat';
import { useLiveState } from '@/hooks/useLiveValue';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { AXIS_LABEL_WIDTH, AxisLabel } from './AxisLabel';
import type { PlotProps } from './ProfileCurve';
import { getPlotX, type Plot } from './curveGeometry';

const MIN_LABEL_DISTANCE = 38;

/** Omits each timestamp whose label would overlap that of a more important one. */
function listLabelTimestamps(plot: Plot): number[] {
  const { alarmAt, sunriseStart, autoOffAt, runStart } = plot.timeline;
  const timestamps: number[] = [];
  for (const candidate of [alarmAt, sunriseStart, autoOffAt ?? alarmAt, runStart, plot.rampEnd]) {
    const x = getPlotX(plot, candidate);
    if (timestamps.every((other) => Math.abs(getPlotX(plot, other) - x) >= MIN_LABEL_DISTANCE)) {
      timestamps.push(candidate);
    }
  }
  return timestamps;
}

export function TimeAxis({ plot: initialPlot, livePlot }: PlotProps): ReactNode {
  const plot = useLiveState(livePlot, initialPlot);
  const timeFormat = useTimeFormat();

  function renderLabel(timestamp: number): ReactNode {
    // AM and PM do not fit.
    const [digits] = splitClockTime(timeFormat.formatTimeOfDay(formatTimeOfDay(timestamp / MINUTE_MS)));
    return (
      <AxisLabel key={timestamp} style={{ left: getPlotX(plot, timestamp) - AXIS_LABEL_WIDTH / 2 }}>
        {digits}
      </AxisLabel>
    );
  }

  return <View style={styles.axis}>{listLabelTimestamps(plot).map(renderLabel)}</View>;
}

const styles = StyleSheet.create({
  axis: { height: typography.tabLabel.lineHeight, marginTop: spacing.sm },
});
