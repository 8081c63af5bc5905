import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StatusDot } from '@/components/StatusDot';
import { colors, spacing, typography } from '@/constants/theme';
import type { RunEvent } from '@/domain/runLog';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { EVENT_LABELS, getEventDetail } from './eventTexts';

function EventItem({ event, isLast }: { event: RunEvent; isLast: boolean }): ReactNode {
  const { formatTime } = useTimeFormat();
  const { title, color } = EVENT_LABELS[event.type];
  const detail = getEventDetail(event, formatTime);
  return (
    <View accessible style={styles.item}>
      <View style={styles.markerColumn}>
        <View style={styles.marker}>
          <StatusDot color={color} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.beforeNextItem]}>
        <View style={styles.header}>
          <AppText variant="value" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTime(event.timestamp)}
          </AppText>
        </View>
        {detail !== '' && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function EventTimeline({ events }: { events: readonly RunEvent[] }): ReactNode {
  return (
    <Card>
      {events.map((event, index) => (
        <EventItem key={index} event={event} isLast={index === events.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.lg },
  markerColumn: { alignItems: 'center' },
  marker: { justifyContent: 'center', height: typography.value.lineHeight },
  connector: { flex: 1, width: 2, backgroundColor: colors.surfaceSelected },
  texts: { flex: 1, gap: spacing.xxs },
  beforeNextItem: { paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
