import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { colors, spacing } from '@/constants/theme';

import { PhoneScreen, SAFE_AREA_INSETS } from './PhoneScreen';
import { TimePickerDialog } from './TimePickerDialog';
import { ControlPanel } from './panel/ControlPanel';
import { usePreviewStore } from './previewStore';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_PANEL_WINDOW_WIDTH = 700;
// React Native Web gives every text element a `dir` attribute. Icon and monospace fonts are inline and still win.
const FONT_RULE = 'body [dir] { font-family: Roboto, system-ui, sans-serif; }';

export function Preview(): ReactNode {
  const windowSize = useWindowDimensions();
  const environment = usePreviewStore((state) => state.environment);
  const timePickerRequest = usePreviewStore((state) => state.timePickerRequest);
  const errorMessage = usePreviewStore((state) => state.errorMessage);
  const showsPanel = windowSize.width >= MIN_PANEL_WINDOW_WIDTH;
  const { width, height } = showsPanel
    ? { ...PHONE_SIZE, height: Math.min(PHONE_SIZE.height, windowSize.height - 2 * spacing.lg) }
    : windowSize;

  if (errorMessage) {
    return (
      <View role="alert" style={[styles.page, styles.errorPage]}>
        <AppText variant="heading">The preview stopped</AppText>
        <AppText variant="code" color="danger">
          {errorMessage}
        </AppText>
        <AppText color="textSecondary">Close any other tab that shows the preview, then reload.</AppText>
      </View>
    );
  }

  return (
    <View style={styles.page}>
      <style>{FONT_RULE}</style>
      <View testID="phone" style={[styles.phone, showsPanel && styles.bezel, { width, height }]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
            {environment ? (
              <PhoneScreen phone={environment.phone} />
            ) : (
              <ActivityIndicator color={colors.accent} />
            )}
            {timePickerRequest && <TimePickerDialog {...timePickerRequest} />}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {showsPanel && (
        <View testID="panel" style={[styles.panel, { height }]}>
          {environment && <ControlPanel environment={environment} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#08080A',
  },
  errorPage: { flexDirection: 'column', gap: spacing.md, padding: spacing.xl },
  phone: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.background },
  bezel: {
    marginHorizontal: spacing.xxl,
    borderRadius: 28,
    boxShadow: `0 0 0 7px #000, 0 0 0 9px ${colors.surfaceSelected}`,
  },
  panel: { flex: 1, maxWidth: 900, marginRight: spacing.xl },
});
