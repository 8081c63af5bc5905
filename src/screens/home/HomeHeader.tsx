import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StatusDot } from '@/components/StatusDot';
import { type ColorName, landscapeColors, radii, spacing } from '@/constants/theme';

import type { ServiceState } from './content/serviceState';

const STATE_PILLS: Record<ServiceState, { label: string; color: ColorName }> = {
  idle: { label: 'Idle', color: 'textSecondary' },
  waiting: { label: 'Waiting', color: 'twilight' },
  twilight: { label: 'Twilight', color: 'twilight' },
  sunrise: { label: 'Sunrise', color: 'accent' },
  holding: { label: 'Holding', color: 'success' },
  error: { label: 'Error', color: 'danger' },
};

export function HomeHeader({ serviceState }: { serviceState: ServiceState }): ReactNode {
  const { label, color } = STATE_PILLS[serviceState];
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        Foredawn
      </AppText>
      <View accessible aria-label={`Status: ${label}`} aria-live="polite" style={styles.pill}>
        <StatusDot color={color} />
        <AppText variant="captionStrong">{label}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  title: { fontWeight: '700' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: landscapeColors.scrim,
  },
});
