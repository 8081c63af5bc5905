import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EngineStatus } from '@/engine/engine';

import { useEngine } from './useEngine';
import { useIsScreenActive } from './useVisibility';

/**
 * Re-renders when the selection changes. Selections are compared shallowly, so `selector` may build one array or
 * object, but not nested ones.
 */
export function useEngineStatus<Selection>(selector: (status: EngineStatus) => Selection): Selection {
  return useStore(useEngine().statusStore, useShallow(selector));
}

/**
 * Like `useEngineStatus`, but subscribes only while the screen is focused and the app visible. For fields that
 * change during a sunrise, such as `openRuns`.
 */
export function useFocusedEngineStatus<Selection>(selector: (status: EngineStatus) => Selection): Selection {
  const { statusStore } = useEngine();
  const isScreenActive = useIsScreenActive();
  const store = useMemo(
    () => (isScreenActive ? statusStore : { ...statusStore, subscribe: () => () => {} }),
    [isScreenActive, statusStore],
  );
  return useStore(store, useShallow(selector));
}
