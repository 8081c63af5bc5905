import type { LightCommand, LightReading, RemoteTarget } from '@/domain/light';
import type { EngineDependencies } from '@/platform/dependencies';

import type { CommandObserver, LightDriver } from '../lightDriver';
import { CommandRateLimiter } from './commandRateLimiter';
import type { HueClient, WriteResource } from './hueClient';
import { createGroupTargets, groupSchema } from './hueGroups';
import { createLightReading, createLightTarget, lightSchema } from './hueLights';
import { HUE_ERROR_TYPES, type HueResult } from './hueResults';
import { createCommandBodies } from './stateBodies';

/** A light that takes the power or brightness but refuses the colour still shows a sunrise, so it has accepted. */
function isAccepted({ action }: LightCommand, { successes, errorTypes }: HueResult): boolean {
  const acceptedFields = Object.keys(successes).map((address) => address.split('/').pop());
  if (action.type !== 'fade') return acceptedFields.includes('on');
  return acceptedFields.includes('bri') || errorTypes.includes(HUE_ERROR_TYPES.lightOff);
}

export class HueDriver implements LightDriver {
  private readonly rateLimiter: CommandRateLimiter;

  constructor(
    private readonly client: HueClient,
    dependencies: Pick<EngineDependencies, 'clock' | 'timer'>,
  ) {
    this.rateLimiter = new CommandRateLimiter(dependencies);
  }

  async listTargets(): Promise<RemoteTarget[]> {
    const lights = await this.client.listResources('/lights', lightSchema);
    const groups = await this.client.listResources('/groups', groupSchema);
    const lightTargets = lights.map(createLightTarget);
    return [...createGroupTargets(groups, lightTargets), ...lightTargets];
  }

  async readLights(): Promise<Map<string, LightReading>> {
    const lights = await this.client.listResources('/lights', lightSchema);
    return new Map(lights.map((light) => [light.id, createLightReading(light)]));
  }

  /** After a failure it sends no further request, and rejects once none is in flight. */
  async sendCommands(commands: LightCommand[], observer: CommandObserver): Promise<void> {
    const errors: unknown[] = [];
    const batchObserver: CommandObserver = {
      isCurrent: (command) => errors.length === 0 && observer.isCurrent(command),
      onAccepted: (command) => observer.onAccepted(command),
    };
    await Promise.all(
      commands.map((command) =>
        // The error is recorded before the slot is released to the next command.
        this.client.runWithRequestSlot((writeResource) =>
          this.sendCommand(command, batchObserver, writeResource).catch((error) => errors.push(error)),
        ),
      ),
    );
    if (errors.length > 0) throw errors[0];
  }

  private async sendCommand(
    command: LightCommand,
    observer: CommandObserver,
    writeResource: WriteResource,
  ): Promise<void> {
    const path = `/lights/${encodeURIComponent(command.light.remoteId)}/state`;
    let lastResult: HueResult | null = null;
    for (const body of createCommandBodies(command)) {
      if (!observer.isCurrent(command)) return;
      await this.rateLimiter.acquirePermit();
      if (!observer.isCurrent(command)) return;
      lastResult = await writeResource({ method: 'PUT', path, body });
    }
    if (lastResult && isAccepted(command, lastResult)) observer.onAccepted(command);
  }
}
