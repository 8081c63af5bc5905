import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TimeText } from '@/components/TimeText';
import { Touchable } from '@/components/Touchable';
import { radii, spacing, typography } from '@/constants/theme';
import { DAY_MS, formatTimeOfDay, MINUTE_MS, parseTimeOfDay, type TimeOfDay } from '@/domain/localTime';
import type { SunriseProfile } from '@/domain/profile';
import { planTimeline } from '@/domain/timeline';
import type { TimeFormat } from '@/hooks/timeFormat';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useTimePicker } from '@/hooks/useTimePicker';

function formatSunriseStart(time: TimeOfDay, profile: SunriseProfile, timeFormat: TimeFormat): string {
  const { sunriseStart } = planTimeline(profile, parseTimeOfDay(time) * MINUTE_MS);
  const startTime = formatTimeOfDay(((sunriseStart + DAY_MS) % DAY_MS) / MINUTE_MS);
  return `Sunrise starts at ${timeFormat.formatTimeOfDay(startTime)}${sunriseStart < 0 ? ' the day before' : ''}`;
}

interface WakeTimeProps {
  time: TimeOfDay;
  enabled: boolean;
  profile: SunriseProfile;
  onChange: (time: TimeOfDay) => void;
}

export function WakeTime({ time, enabled, profile, onChange }: WakeTimeProps): ReactNode {
  const timeFormat = useTimeFormat();
  const pickTime = useTimePicker(time, onChange);
  const formattedTime = timeFormat.formatTimeOfDay(time);
  return (
    <View style={styles.container}>
      <Touchable aria-label={`Wake up at ${formattedTime}`} onPress={pickTime} style={styles.button}>
        <View style={styles.label}>
          <AppText variant="caption" color="textSecondary">
            Wake up at
          </AppText>
          <Icon name="create-outline" color="textSecondary" size={typography.caption.fontSize} />
        </View>
        <TimeText variant="hero" time={formattedTime} />
      </Touchable>
      <AppText variant="value" color={enabled ? 'accent' : 'textSecondary'} align="center">
        {enabled ? formatSunriseStart(time, profile, timeFormat) : 'This schedule is switched off'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderRadius: radii.md,
  },
});
