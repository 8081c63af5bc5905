import { AppState } from 'react-native';

import type { AppVisibility } from '@/platform/device';

export const appVisibility: AppVisibility = {
  addVisibilityListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
