import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, sizes, spacing } from '@/constants/theme';
import type { ToastType } from '@/hooks/toasts';

import { Banner, type BannerProps } from './Banner';

type ToastBannerProps = ToastConfigParams<unknown> & Pick<BannerProps, 'color' | 'icon'>;

function ToastBanner({ isVisible, text1 = '', text2, hide, color, icon }: ToastBannerProps): ReactNode {
  // The library keeps a hidden toast mounted off screen, where TalkBack would still read it.
  if (!isVisible) return null;
  return (
    <Banner
      color={color}
      icon={icon}
      title={text1}
      message={text2}
      chevron={false}
      onPress={hide}
      style={styles.toast}
    />
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (params) => <ToastBanner {...params} color="success" icon="checkmark-circle" />,
  error: (params) => <ToastBanner {...params} color="danger" icon="alert-circle" />,
  info: (params) => <ToastBanner {...params} color="twilight" icon="information-circle" />,
};

/** Displays the toasts of `showToast` below the header, where they cover neither its buttons nor the main action. */
export function Toasts(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.touchTarget + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg, boxShadow: `0 6px 24px ${colors.backdrop}` },
});
