import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HorizontalGradient } from '@/components/HorizontalGradient';
import { getProfileGradient, type GradientColors } from '@/components/lightColor';
import { colors, lightColors, radii, spacing } from '@/constants/theme';
import { SECOND_MS } from '@/domain/localTime';
import type { RunLog } from '@/domain/runLog';
import { getRunPhase, getSunriseProgress } from '@/domain/timeline';
import { splitClockTime } from '@/hooks/timeFormat';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { getTimelineSegments, type TimelineMarker, type TimelineSegment } from './content/timelineSegments';

const BAR_HEIGHT = 10;
const THUMB_SIZE = 22;
const SEGMENT_GAP = 3;

type TimelineRun = Pick<RunLog, 'trigger' | 'profile' | 'timeline'>;

function getSegmentColors(
  { profile, timeline }: TimelineRun,
  { start, end }: TimelineSegment,
): GradientColors {
  const phase = getRunPhase(timeline, start.timestamp);
  if (phase === 'twilight') return [lightColors.dimBlue, lightColors.blue];
  const gradient = getProfileGradient(
    profile,
    getSunriseProgress(timeline, start.timestamp),
    getSunriseProgress(timeline, end.timestamp),
  );
  return phase === 'holding' && end.timestamp === timeline.autoOffAt
    ? [gradient[0], colors.disabled]
    : gradient;
}

function MarkerLabel({ marker, align }: { marker: TimelineMarker; align: 'left' | 'right' }): ReactNode {
  const time = useTimeFormat().formatTime(marker.timestamp);
  // Five times with AM or PM do not fit a narrow screen.
  const [digits] = splitClockTime(time);
  return (
    <View accessible aria-label={`${marker.label} at ${time}`} style={styles.label}>
      <AppText variant="value" align={align}>
        {digits}
      </AppText>
      <AppText variant="footnote" color="textSecondary" align={align}>
        {marker.label}
      </AppText>
    </View>
  );
}

/** Each segment is at least as wide as its label, and shares the remaining width by duration. */
export function TimelineStrip({ run, now }: { run: TimelineRun; now: number }): ReactNode {
  const segments = getTimelineSegments(run.timeline, run.trigger);
  if (segments.length === 0) return null;
  return (
    <Card style={styles.strip}>
      {segments.map((segment) => {
        const { start, end } = segment;
        const durationMs = end.timestamp - start.timestamp;
        const progress = (now - start.timestamp) / durationMs;
        const isCurrent = progress >= 0 && progress < 1;
        return (
          <View key={start.timestamp} style={{ flexGrow: durationMs / SECOND_MS, zIndex: isCurrent ? 1 : 0 }}>
            <HorizontalGradient colors={getSegmentColors(run, segment)} style={styles.bar} />
            {isCurrent && (
              <View style={[styles.thumbOutline, { left: `${progress * 100}%` }]}>
                <View style={styles.thumb} />
              </View>
            )}
            <View style={styles.labels}>
              <MarkerLabel marker={start} align="left" />
              <View>{segment === segments.at(-1) && <MarkerLabel marker={end} align="right" />}</View>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  // At a large font scale the segments continue on a second line.
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SEGMENT_GAP, rowGap: spacing.lg },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  thumbOutline: {
    position: 'absolute',
    top: (BAR_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  thumb: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.text },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm, marginTop: spacing.md },
  label: { gap: spacing.xxs },
});
