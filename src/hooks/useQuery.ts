import { useEffect, useState } from 'react';

import { useEngine } from './useEngine';

type QueryState<Value> =
  { status: 'loading' | 'failed'; value?: undefined } | { status: 'loaded'; value: Value };

export type Query<Value> = QueryState<Value> & { reloadValue: () => void };

/**
 * Calls `loadValue`, which must be memoized, and logs a rejection under `operation`. A change of `revision` loads
 * again, and keeps the previous value meanwhile.
 */
export function useQuery<Value>(
  operation: string,
  loadValue: () => Promise<Value>,
  revision?: unknown,
): Query<Value> {
  const engine = useEngine();
  const [state, setState] = useState<QueryState<Value>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => {
        if (isCurrent) setState({ status: 'loaded', value });
      },
      (error: unknown) => {
        engine.logError(operation, error);
        if (isCurrent) setState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [engine, operation, loadValue, revision, reloadCount]);

  function reloadValue(): void {
    setState({ status: 'loading' });
    setReloadCount((count) => count + 1);
  }

  return { ...state, reloadValue };
}
