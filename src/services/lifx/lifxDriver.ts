import { z } from 'zod/v3';

import type { LightCommand, LightReading, RemoteTarget } from '@/domain/light';

import type { CommandObserver, LightDriver } from '../lightDriver';
import { LifxClient, type LifxDependencies } from './lifxClient';
import { createLightReading, createTargets, lightListSchema } from './lifxLights';
import { createLifxStates, type LifxState } from './lifxStates';

const MAX_STATES_PER_REQUEST = 50;

// An operation whose selector matches no light has `error` instead of `results`.
const lightResultsSchema = z.array(z.object({ id: z.string(), status: z.string() })).catch([]);
const batchResponseSchema = z.object({ results: z.array(z.object({ results: lightResultsSchema })) });

interface PendingCommand {
  command: LightCommand;
  remainingStates: LifxState[];
}

export class LifxDriver implements LightDriver {
  private readonly client: LifxClient;

  constructor(dependencies: LifxDependencies, token: string) {
    this.client = new LifxClient(dependencies, token);
  }

  async listTargets(): Promise<RemoteTarget[]> {
    return createTargets(await this.fetchLights());
  }

  async readLights(): Promise<Map<string, LightReading>> {
    const lights = await this.fetchLights();
    return new Map(lights.map((light) => [light.id, createLightReading(light)]));
  }

  async sendCommands(commands: LightCommand[], observer: CommandObserver): Promise<void> {
    const queue = commands.map((command) => ({ command, remainingStates: createLifxStates(command.action) }));
    while (queue.length > 0) {
      const batch = queue
        .splice(0, MAX_STATES_PER_REQUEST)
        .filter(({ command }) => observer.isCurrent(command));
      for (const { command, remainingStates } of await this.sendBatch(batch)) {
        if (remainingStates.length === 1) observer.onAccepted(command);
        else queue.push({ command, remainingStates: remainingStates.slice(1) });
      }
    }
  }

  private async fetchLights(): Promise<z.infer<typeof lightListSchema>> {
    return (await this.client.sendRequest('GET', '/lights/all', lightListSchema)) ?? [];
  }

  /** Sends the next state of each command in one request, and returns the commands whose light accepted it. */
  private async sendBatch(batch: PendingCommand[]): Promise<PendingCommand[]> {
    if (batch.length === 0) return [];
    const states = batch.map(({ command, remainingStates }) => ({
      selector: `id:${command.light.remoteId}`,
      ...remainingStates[0],
    }));
    const response = await this.client.sendRequest('PUT', '/lights/states', batchResponseSchema, { states });
    const lightResults = response?.results.flatMap((operation) => operation.results) ?? [];
    const acceptedIds = new Set(lightResults.filter(({ status }) => status === 'ok').map(({ id }) => id));
    return batch.filter(({ command }) => acceptedIds.has(command.light.remoteId));
  }
}
