import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

interface CardProps extends ViewProps {
  /** False for a card of `grouped` rows, which have their own padding. */
  padded?: boolean;
}

export function Card({ padded = true, style, ...viewProps }: CardProps): ReactNode {
  return <View style={[styles.card, padded && styles.padded, style]} {...viewProps} />;
}

/** Separates the `grouped` rows of a card. */
export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
