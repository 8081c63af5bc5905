import { createContext } from 'react';

import type { AppDependencies } from '@/platform/dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);
