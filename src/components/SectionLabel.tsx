import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  trailing?: ReactNode;
}

export function SectionLabel({ children, trailing }: SectionLabelProps): ReactNode {
  return (
    <View style={[styles.section, !trailing && styles.labelOnly]}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color="textSecondary"
        numberOfLines={2}
        style={styles.label}
      >
        {children}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelOnly: { marginTop: spacing.md, marginBottom: spacing.xxs },
  label: { flex: 1 },
});
