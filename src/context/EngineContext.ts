import { createContext } from 'react';

import type { Engine } from '@/engine/engine';

/** Null until the database is open. */
export const EngineContext = createContext<Engine | null>(null);
