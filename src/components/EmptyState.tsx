import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 36;
const BADGE_SIZE = 80;

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

/** Fills the free space of a screen's body, and centres itself in it. */
export function EmptyState({
  icon,
  iconColor = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <View style={[styles.badgeTint, { backgroundColor: colors[iconColor] }]} />
        <Icon name={icon} color={iconColor} size={ICON_SIZE} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: spacing.sm,
  },
  badgeTint: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.14 },
});
