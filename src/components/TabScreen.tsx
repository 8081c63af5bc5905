import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends ScreenProps {
  title: string;
  /** Shown at the end of the title line. */
  action?: ReactNode;
}

/** The scaffold of a tab. The tab bar covers the bottom inset. */
export function TabScreen({ title, action, ...screenProps }: TabScreenProps): ReactNode {
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
  return <Screen header={header} insetEdges={['top']} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
  },
  action: { flex: 1, alignItems: 'flex-end' },
});
