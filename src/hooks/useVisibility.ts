import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from './useDependencies';

export function useIsAppVisible(): boolean {
  const { appVisibility } = useDependencies();
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => appVisibility.addVisibilityListener(setIsVisible), [appVisibility]);
  return isVisible;
}

/** Returns true while the calling screen is focused and the app is visible. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  return isFocused && isAppVisible;
}
