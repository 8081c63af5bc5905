import { useEffect, useState } from 'react';

import type { Engine, LoadEngine } from '@/engine/engine';

type EngineLoadState =
  | { type: 'loading' }
  | { type: 'loaded'; engine: Engine }
  | { type: 'failed'; error: unknown; retryLoad: () => void };

export function useEngineLoader(loadEngine: LoadEngine): EngineLoadState {
  const [state, setState] = useState<EngineLoadState>({ type: 'loading' });
  const isLoading = state.type === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    loadEngine().then(
      (engine) => setState({ type: 'loaded', engine }),
      (error: unknown) => setState({ type: 'failed', error, retryLoad: () => setState({ type: 'loading' }) }),
    );
  }, [loadEngine, isLoading]);

  return state;
}
