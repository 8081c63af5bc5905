import { Mutex } from 'async-mutex';

import { findById } from '@/domain/collections';
import type { Bridge, Connection } from '@/domain/connection';
import { SECOND_MS } from '@/domain/localTime';
import type { EngineDependencies } from '@/platform/dependencies';
import type { BridgeExporter } from '@/services/bridgeExporter';
import type { ConnectionClients, CreateConnectionClients } from '@/services/connectionClients';
import { ConnectionError, hasErrorKind } from '@/services/connectionError';
import type { LightDriver } from '@/services/lightDriver';

import { getConnectionSecretKey, type RedactingSecretStore } from '../secrets';
import type { StateStore } from '../stateStore';

const BRIDGE_LOOKUP_TIMEOUT_MS = 3 * SECOND_MS;

/** Without a certificate check, another device at the bridge's old address answers with a bad response. */
function mayHaveMoved(bridge: Bridge, error: unknown): boolean {
  return (
    hasErrorKind(error, 'unreachable') || (bridge.protocol === 'http' && hasErrorKind(error, 'badResponse'))
  );
}

/** Keeps one set of clients per connection, so that all requests share its rate limit. */
export class ConnectionPool {
  private readonly clients = new Map<string, ConnectionClients>();
  private readonly queues = new Map<string, Mutex>();

  constructor(
    private readonly dependencies: EngineDependencies,
    private readonly store: StateStore,
    private readonly secrets: RedactingSecretStore,
    private readonly createClients: CreateConnectionClients,
  ) {}

  /** Runs `work` after the earlier work in the same queue. Exports have their own, so they never delay a step. */
  runQueued<Result>(
    connectionId: string,
    queueName: 'lights' | 'exports',
    work: () => Promise<Result>,
  ): Promise<Result> {
    const key = `${queueName}:${connectionId}`;
    const queue = this.queues.get(key) ?? new Mutex();
    this.queues.set(key, queue);
    return queue.runExclusive(work);
  }

  async getDriver(connectionId: string): Promise<LightDriver> {
    return (await this.getClients(connectionId)).driver;
  }

  async getExporter(bridgeId: string): Promise<BridgeExporter> {
    const { exporter } = await this.getClients(bridgeId);
    if (!exporter) throw new Error(`Connection is not a bridge: id=${bridgeId}`);
    return exporter;
  }

  /** Call after the connection's address or secret has changed. */
  resetClients(connectionId: string): void {
    this.clients.delete(connectionId);
  }

  /** After a request to a bridge failed with `error`, looks the bridge up. Returns true if its address changed. */
  async updateBridgeAddress(connection: Connection | undefined, error: unknown): Promise<boolean> {
    if (connection?.source !== 'hue' || !mayHaveMoved(connection, error)) return false;
    const found = await this.dependencies.bridgeDiscovery.findBridge(connection.id, BRIDGE_LOOKUP_TIMEOUT_MS);
    if (!found || found.ip === connection.ip) return false;

    await this.store.commitProgress((draft) => {
      const bridge = findById(draft.connections, connection.id);
      if (bridge?.source === 'hue') bridge.ip = found.ip;
    });
    this.resetClients(connection.id);
    return true;
  }

  /** Repeats `request` once if it failed because the bridge has a new address. */
  async runWithLookup<Result>(connectionId: string, request: () => Promise<Result>): Promise<Result> {
    const connection = findById(this.store.state.connections, connectionId);
    try {
      return await request();
    } catch (error) {
      if (await this.updateBridgeAddress(connection, error)) return request();
      throw error;
    }
  }

  private async getClients(connectionId: string): Promise<ConnectionClients> {
    const cachedClients = this.clients.get(connectionId);
    if (cachedClients) return cachedClients;

    const secret = await this.secrets.getSecret(getConnectionSecretKey(connectionId));
    const connection = findById(this.store.state.connections, connectionId);
    // A backup that is restored on another phone has no secrets.
    if (!connection || !secret)
      throw new ConnectionError('unauthorized', 'The connection has no stored secret');
    const options = { connection, secret, installationId: this.store.state.installationId };
    const clients = this.clients.get(connectionId) ?? this.createClients(this.dependencies, options);
    this.clients.set(connectionId, clients);
    return clients;
  }
}
