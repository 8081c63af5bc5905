import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SkyScreen } from '@/components/sky/SkyScreen';
import { colors } from '@/constants/theme';

/** Follows the system's splash screen while the database opens. */
export function LoadingScreen(): ReactNode {
  const title = (
    <View style={styles.centered}>
      <AppText variant="headline">Foredawn</AppText>
    </View>
  );
  return (
    <SkyScreen state={{ phase: 'night' }} skyContent={title} footer={null} insetBottom>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.centered} />
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
