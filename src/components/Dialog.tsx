import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Called for the back gesture and for a press outside the dialog. */
  onDismiss: () => void;
  /** Text buttons, with the confirming one last. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Dialog({ visible, title, message, onDismiss, actions, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, margins]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {!!message && <AppText color="textBody">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 342,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
