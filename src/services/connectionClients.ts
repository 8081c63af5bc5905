import type { Connection } from '@/domain/connection';
import type { EngineDependencies } from '@/platform/dependencies';

import type { BridgeExporter } from './bridgeExporter';
import { HueClient } from './hue/hueClient';
import { HueDriver } from './hue/hueDriver';
import { HueExporter } from './hue/hueExporter';
import { LifxDriver } from './lifx/lifxDriver';
import type { LightDriver } from './lightDriver';

export interface ConnectionClients {
  driver: LightDriver;
  /** Null unless the connection is a bridge. */
  exporter: BridgeExporter | null;
}

export type CreateConnectionClients = (
  dependencies: EngineDependencies,
  options: { connection: Connection; secret: string; installationId: string },
) => ConnectionClients;

export const createConnectionClients: CreateConnectionClients = (dependencies, options) => {
  const { connection, secret, installationId } = options;
  if (connection.source === 'lifx') return { driver: new LifxDriver(dependencies, secret), exporter: null };
  const client = new HueClient(dependencies, connection, secret);
  return { driver: new HueDriver(client, dependencies), exporter: new HueExporter(client, installationId) };
};
