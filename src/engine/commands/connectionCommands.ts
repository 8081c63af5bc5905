import { removeById, upsertById } from '@/domain/collections';
import type { BridgeEndpoint, Connection, LifxAccount } from '@/domain/connection';
import type { RemoteTarget } from '@/domain/light';
import { nameSchema } from '@/domain/name';
import { hasErrorKind } from '@/services/connectionError';
import { probeBridge, requestUsername } from '@/services/hue/bridgePairing';
import { LifxDriver } from '@/services/lifx/lifxDriver';
import { normalizeLifxToken } from '@/services/lifx/lifxToken';

import { refreshConnections, storeRemoteTargets } from '../connections/refreshConnections';
import type { ConnectionCommands, LifxAccountInput, LifxAccountResult, PairingResult } from '../engine';
import type { EngineContext } from '../engineContext';
import type { EngineState } from '../engineState';
import { closeConnection } from '../runs/attemptResults';
import { getConnectionSecretKey } from '../secrets';
import { applyEdit } from './stateChanges';

async function storeConnection(
  context: EngineContext,
  connection: Connection,
  secret: string,
): Promise<void> {
  await context.secrets.setSecret(getConnectionSecretKey(connection.id), secret);
  await context.store.commitEdit((draft) => {
    draft.connections = upsertById(draft.connections, connection);
  });
  context.connectionPool.resetClients(connection.id);
}

async function pairBridge(
  context: EngineContext,
  endpoint: BridgeEndpoint,
  signal: AbortSignal,
): Promise<PairingResult> {
  const result = await requestUsername(context.dependencies, endpoint, signal);
  if (result.type !== 'paired') return result.type;

  const lastSeenAt = context.dependencies.clock.getCurrentTime();
  await storeConnection(context, { ...endpoint, source: 'hue', status: 'ok', lastSeenAt }, result.username);
  await refreshConnections(context, [endpoint.id]);
  await context.reconcileRuns();
  return 'paired';
}

/** Returns the account that `input` names or that has one of `remoteTargets`, or else a new one. */
function resolveLifxAccount(
  { connections, targets }: EngineState,
  input: LifxAccountInput,
  remoteTargets: RemoteTarget[],
  createId: () => string,
): LifxAccount {
  const accounts = connections.filter((connection) => connection.source === 'lifx');
  const knownTarget = targets.find(
    (target) =>
      target.source === 'lifx' &&
      !target.missing &&
      remoteTargets.some(({ remoteId }) => remoteId === target.remoteId),
  );
  const account = accounts.find(({ id }) => id === (knownTarget?.parentId ?? input.accountId));
  const defaultLabel = account?.label ?? (accounts.length === 0 ? 'LIFX' : `LIFX ${accounts.length + 1}`);
  return {
    source: 'lifx',
    id: account?.id ?? createId(),
    label: nameSchema.parse(input.label) || defaultLabel,
    status: 'ok',
  };
}

async function saveLifxAccount(context: EngineContext, input: LifxAccountInput): Promise<LifxAccountResult> {
  const { dependencies, store } = context;
  const token = normalizeLifxToken(input.token);
  let remoteTargets: RemoteTarget[];
  try {
    remoteTargets = await new LifxDriver(dependencies, token).listTargets();
  } catch (error) {
    context.logger.logError('Checking a LIFX token', error);
    return { type: hasErrorKind(error, 'unauthorized') ? 'unauthorized' : 'offline' };
  }
  const account = resolveLifxAccount(store.state, input, remoteTargets, dependencies.createId);
  await storeConnection(context, account, token);
  await applyEdit(context, (draft) =>
    storeRemoteTargets(draft, account.id, remoteTargets, dependencies.createId),
  );
  return { type: 'saved', accountId: account.id };
}

/** Returns false if the bridge could not be reached. */
async function removeExports({ connectionPool, logger }: EngineContext, bridgeId: string): Promise<boolean> {
  try {
    await connectionPool.runQueued(bridgeId, 'exports', () =>
      connectionPool.runWithLookup(bridgeId, async () =>
        (await connectionPool.getExporter(bridgeId)).syncExports([]),
      ),
    );
    return true;
  } catch (error) {
    logger.logError(`Removing the exports of bridgeId=${bridgeId}`, error);
    return false;
  }
}

async function removeConnection(context: EngineContext, connectionId: string): Promise<void> {
  await applyEdit(context, (draft) => {
    for (const target of draft.targets) {
      if (target.parentId === connectionId) target.selected = false;
    }
    storeRemoteTargets(draft, connectionId, [], context.dependencies.createId);
    draft.connections = removeById(draft.connections, connectionId);
    draft.bridgeExports = draft.bridgeExports.filter(({ bridgeId }) => bridgeId !== connectionId);
    for (const connection of draft.openRuns.flatMap((run) => [...run.connections])) {
      if (connection.id === connectionId) closeConnection(connection);
    }
  });
  context.connectionPool.resetClients(connectionId);
  await context.secrets.deleteSecret(getConnectionSecretKey(connectionId));
}

export function createConnectionCommands(context: EngineContext): ConnectionCommands {
  const { dependencies, store } = context;
  return {
    probeBridge: (address) => probeBridge(dependencies, address),
    pairBridge: (endpoint, signal) => pairBridge(context, endpoint, signal),
    saveLifxAccount: (input) => saveLifxAccount(context, input),

    async removeConnection(connectionId, { force }) {
      const hasExports = store.state.bridgeExports.some(({ bridgeId }) => bridgeId === connectionId);
      if (hasExports && !force && !(await removeExports(context, connectionId))) {
        // The removal may have deleted some of the bridge schedules.
        context.unverifiedBridgeIds.add(connectionId);
        return 'exportsRemain';
      }
      await removeConnection(context, connectionId);
      return 'removed';
    },

    async refreshLights() {
      await refreshConnections(
        context,
        store.state.connections.map(({ id }) => id),
      );
      await context.reconcileRuns();
    },
  };
}
