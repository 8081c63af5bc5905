import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';

/** Instructions for a `Card` that is not padded. The numbers align with the icons of its rows. */
export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="captionStrong" color="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText color="textBody" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, padding: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, minWidth: 0 },
});
