import { useEffect, useState } from 'react';

import { useDependencies } from './useDependencies';
import { useEngine } from './useEngine';
import { useIsAppVisible } from './useVisibility';

/** Returns true until the phone reports that it has no internet access. */
export function useIsOnline(): boolean {
  const engine = useEngine();
  const { networkMonitor } = useDependencies();
  const isAppVisible = useIsAppVisible();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    if (!isAppVisible) return undefined;
    networkMonitor.isOnline().then(setIsOnline, (error: unknown) => engine.logError('isOnline', error));
    return networkMonitor.addOnlineListener(setIsOnline);
  }, [engine, networkMonitor, isAppVisible]);

  return isOnline;
}
