import { Mutex } from 'async-mutex';

import { findById } from '@/domain/collections';
import type { Bridge, Connection } from '@/domain/connection';
import { SECOND_MS } from '@/domain/localTime';
import type { EngineDependencies } from '@/platform/dependencies';
import type { BridgeExporter } from '@/services/bridgeExporter';
import { ConnectionError } from '@/services/connectionError';
import { HueClient } from '@/services/hue/hueClient';
import { HueDriver } from '@/services/hue/hueDriver';
import { HueExporter } from '@/services/hue/hueExporter';
import { LifxDriver } from '@/services/lifx/lifxDriver';
import type { LightDriver } from '@/services/lightDriver';

import { getConnectionSecretKey, type RedactingSecretStore } from '../secrets';
import type { StateStore } from '../stateStore';

const BRIDGE_LOOKUP_TIMEOUT_MS = 3 * SECOND_MS;

interface ConnectionClients {
  driver: LightDriver;
  exporter: BridgeExporter | null;
}

export function hasErrorKind(error: unknown, kind: ConnectionError['kind']): boolean {
  return error instanceof ConnectionError && error.kind === kind;
}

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

  /** If a bridge does not answer and is found at another address, stores that and repeats `request` once. */
  async runWithLookup<Result>(connectionId: string, request: () => Promise<Result>): Promise<Result> {
    const connection = findById(this.store.state.connections, connectionId);
    try {
      return await request();
    } catch (error) {
      if (connection?.source !== 'hue' || !mayHaveMoved(connection, error)) throw error;
      const found = await this.dependencies.bridgeDiscovery.findBridge(
        connectionId,
        BRIDGE_LOOKUP_TIMEOUT_MS,
      );
      if (!found || found.ip === connection.ip) throw error;

      await this.store.commitProgress((draft) => {
        const bridge = findById(draft.connections, connectionId);
        if (bridge?.source === 'hue') bridge.ip = found.ip;
      });
      this.resetClients(connectionId);
      return request();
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
    const clients = this.clients.get(connectionId) ?? this.createClients(connection, secret);
    this.clients.set(connectionId, clients);
    return clients;
  }

  private createClients(connection: Connection, secret: string): ConnectionClients {
    if (connection.source === 'lifx')
      return { driver: new LifxDriver(this.dependencies, secret), exporter: null };
    const client = new HueClient(this.dependencies, connection, secret);
    return {
      driver: new HueDriver(client, this.dependencies),
      exporter: new HueExporter(client, this.store.state.installationId),
    };
  }
}
