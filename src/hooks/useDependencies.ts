import { useContext } from 'react';

import { DependenciesContext } from '@/context/DependenciesContext';
import type { AppDependencies } from '@/platform/dependencies';

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
