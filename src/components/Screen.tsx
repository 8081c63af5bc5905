import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

/** The padding and gaps of a screen's body. A list in a screen that is not `scrollable` uses it as its content style. */
export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
};

export interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  /** Pinned below the body, and above the keyboard. */
  footer?: ReactNode;
  /** False if the body is a list that scrolls itself. */
  scrollable?: boolean;
  /** Replaces `screenContentStyle`. */
  contentStyle?: ScrollViewProps['contentContainerStyle'];
}

interface ScreenFrameProps extends ScreenProps {
  header?: ReactNode;
  /** The edges at which the screen keeps clear of the system bars. */
  insetEdges: ('top' | 'bottom')[];
}

export function Screen({
  header,
  footer,
  insetEdges,
  scrollable = true,
  contentStyle = screenContentStyle,
  refreshControl,
  children,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingTop = insetEdges.includes('top') ? insets.top : 0;
  const paddingBottom = insetEdges.includes('bottom') ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {!!footer && (
          <View style={styles.footer}>
            <LinearGradient
              colors={[colors.backgroundTransparent, colors.background]}
              style={styles.footerFade}
            />
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  // As high as the body's bottom padding, so that it covers nothing at the end of the scroll range.
  footerFade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
