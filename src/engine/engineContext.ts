import type { EngineDependencies } from '@/platform/dependencies';

import type { BackgroundTasks } from './backgroundTasks';
import type { ConnectionPool } from './connections/connectionPool';
import type { Logger } from './logger';
import type { RedactingSecretStore } from './secrets';
import type { StateStore } from './stateStore';

/** What the parts of one engine share. */
export interface EngineContext {
  dependencies: EngineDependencies;
  store: StateStore;
  logger: Logger;
  secrets: RedactingSecretStore;
  tasks: BackgroundTasks;
  connectionPool: ConnectionPool;
  /** Bridges whose exports are compared with the bridge at the next reconcile, even if nothing has changed. */
  unverifiedBridgeIds: Set<string>;
  reconcileRuns: () => Promise<void>;
}
