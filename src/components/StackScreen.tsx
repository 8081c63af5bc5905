import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Screen, type ScreenProps } from './Screen';

const NAVIGATION_BUTTONS = {
  back: { icon: 'arrow-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

interface StackScaffoldProps extends ScreenProps {
  title: string;
  /** Editors use `close`. Both go back. */
  navigationIcon?: keyof typeof NAVIGATION_BUTTONS;
  /** A text `Button` or an `IconButton` at the end of the header. */
  action?: ReactNode;
}

/** The scaffold of a screen above the tabs. */
export function StackScreen({
  title,
  navigationIcon = 'back',
  action,
  ...screenProps
}: StackScaffoldProps): ReactNode {
  const navigation = useAppNavigation();
  const header = (
    <View style={styles.header}>
      <IconButton {...NAVIGATION_BUTTONS[navigationIcon]} onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
  return <Screen header={header} insetEdges={['top', 'bottom']} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.sm },
  action: { maxWidth: '55%' },
});
