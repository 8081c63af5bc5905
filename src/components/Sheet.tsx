import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { screenContentStyle } from './Screen';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the back gesture and a press outside the sheet. */
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel at the bottom of its screen. It is hidden while another screen is on top, and returns afterwards. */
export function Sheet({ visible, title, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={visible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="chevron-down"
              color="textSecondary"
              accessibilityLabel={`Close ${title}`}
              onPress={onClose}
            />
          </View>
          <ScrollView contentContainerStyle={screenContentStyle}>{children}</ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.surfaceSelected,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
});
