import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const VISIBILITY_TIMES_MS: Record<ToastType, number> = { success: 3000, info: 4000, error: 6000 };

export function showToast(type: ToastType, title: string, message?: string): void {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
