import { useContext } from 'react';

import { EngineContext } from '@/context/EngineContext';
import type { Engine } from '@/engine/engine';

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (engine === null) throw new Error('useEngine requires an EngineContext provider');
  return engine;
}
