import { current } from 'immer';

import { findById } from '@/domain/collections';
import type { RemoteTarget } from '@/domain/light';
import { mergeTargets } from '@/domain/targetMerging';
import { hasErrorKind } from '@/services/connectionError';

import type { EngineContext } from '../engineContext';
import type { EngineState } from '../engineState';
import { setConnectionStatus } from './connectionStatus';

export function storeRemoteTargets(
  draft: EngineState,
  connectionId: string,
  remoteTargets: RemoteTarget[],
  createId: () => string,
): void {
  const connection = findById(draft.connections, connectionId);
  if (connection) draft.targets = mergeTargets(current(draft), connection, remoteTargets, createId);
}

async function refreshConnection(context: EngineContext, connectionId: string): Promise<void> {
  const { connectionPool, store, logger } = context;
  const { clock, createId } = context.dependencies;
  try {
    const remoteTargets = await connectionPool.runWithLookup(connectionId, async () =>
      (await connectionPool.getDriver(connectionId)).listTargets(),
    );
    await store.commitProgress((draft) => {
      storeRemoteTargets(draft, connectionId, remoteTargets, createId);
      setConnectionStatus(draft, connectionId, 'ok', clock.getCurrentTime());
    });
    if (store.state.bridgeExports.some(({ bridgeId }) => bridgeId === connectionId)) {
      context.unverifiedBridgeIds.add(connectionId);
    }
  } catch (error) {
    logger.logError(`Listing the lights of connectionId=${connectionId}`, error);
    const status = hasErrorKind(error, 'unauthorized') ? 'unauthorized' : 'unreachable';
    await store.commitProgress((draft) =>
      setConnectionStatus(draft, connectionId, status, clock.getCurrentTime()),
    );
  }
}

/** Fetches the lights of each connection. A failure is stored as the connection's status. */
export async function refreshConnections(
  context: EngineContext,
  connectionIds: Iterable<string>,
): Promise<void> {
  await Promise.all([...connectionIds].map((connectionId) => refreshConnection(context, connectionId)));
  await context.store.commitProgress((draft) => {
    draft.lightsCheckedAt = context.dependencies.clock.getCurrentTime();
  });
}
