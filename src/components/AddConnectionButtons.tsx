import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { Button } from './Button';

export function AddConnectionButtons(): ReactNode {
  const navigation = useAppNavigation();
  const buttonProps = {
    variant: 'secondary',
    icon: 'add',
    iconColor: 'accent',
    style: styles.button,
  } as const;
  return (
    <View style={styles.buttons}>
      <Button
        {...buttonProps}
        label="Add Hue bridge"
        onPress={() => navigation.navigate('BridgePairing', {})}
      />
      <Button {...buttonProps} label="Add LIFX" onPress={() => navigation.navigate('LifxToken', {})} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
