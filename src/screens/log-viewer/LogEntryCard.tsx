import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { type ColorName, spacing } from '@/constants/theme';
import type { LogEntry, LogLevel } from '@/domain/diagnosticLog';
import type { GetUtcOffsetMs } from '@/domain/localTime';
import { capitalizeText } from '@/hooks/textFormat';
import { useDependencies } from '@/hooks/useDependencies';

const LEVEL_COLORS: Record<LogLevel, ColorName> = {
  info: 'textSecondary',
  warning: 'warning',
  error: 'danger',
};

/** Returns the local time as `HH:MM:SS`. */
function formatLogTime(timestamp: number, getUtcOffsetMs: GetUtcOffsetMs): string {
  return new Date(timestamp + getUtcOffsetMs(timestamp)).toISOString().slice(11, 19);
}

export function LogEntryCard({ entry }: { entry: LogEntry }): ReactNode {
  const { clock } = useDependencies();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <AppText variant="footnote" color="textSecondary">
          {formatLogTime(entry.timestamp, clock.getUtcOffsetMs)}
        </AppText>
        <AppText variant="footnote" color={LEVEL_COLORS[entry.level]}>
          {capitalizeText(entry.level)}
        </AppText>
      </View>
      <AppText selectable variant="code" color="textBody">
        {entry.message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
