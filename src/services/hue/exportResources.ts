import { z } from 'zod/v3';

import { validateBody } from '../jsonHttp';
import type { HueClient } from './hueClient';
import { groupSchema, type HueGroup } from './hueGroups';
import { createResultError, HUE_ERROR_TYPES, type HueResult } from './hueResults';

// Only the description is required, so that a schedule that another app has altered is still recognized.
const scheduleSchema = z.object({ description: z.string() }).passthrough();

type Collection = 'schedules' | 'groups';

export interface ExportResources {
  schedules: (z.infer<typeof scheduleSchema> & { id: string })[];
  groups: HueGroup[];
}

/** The bridge refused to store a schedule or group. */
export class ExportRefusedError extends Error {
  readonly failure: 'bridgeFull' | 'rejected';

  constructor({ errorTypes }: HueResult) {
    super(`Bridge refused the resource: errorTypes=${errorTypes.join(',')}`);
    this.name = 'ExportRefusedError';
    const { scheduleTableFull, groupTableFull } = HUE_ERROR_TYPES;
    const isFull = errorTypes.includes(scheduleTableFull) || errorTypes.includes(groupTableFull);
    this.failure = isFull ? 'bridgeFull' : 'rejected';
  }
}

/** Returns the schedules whose description, and the groups whose name, starts with `mark`. */
export async function readMarkedResources(client: HueClient, mark: string): Promise<ExportResources> {
  const schedules = await client.listResources('/schedules', scheduleSchema);
  const groups = await client.listResources('/groups', groupSchema);
  return {
    schedules: schedules.filter((schedule) => schedule.description.startsWith(mark)),
    groups: groups.filter((group) => group.name.startsWith(mark)),
  };
}

/** Returns the id of the new resource. */
export async function createResource(
  client: HueClient,
  collection: Collection,
  body: object,
): Promise<string> {
  const result = await client.writeResource({ method: 'POST', path: `/${collection}`, body });
  if (result.errorTypes.length > 0) throw new ExportRefusedError(result);
  return validateBody(result.successes.id, z.string());
}

export async function updateSchedule(client: HueClient, id: string, body: object): Promise<void> {
  const result = await client.writeResource({ method: 'PUT', path: `/schedules/${id}`, body });
  if (result.errorTypes.length > 0) throw new ExportRefusedError(result);
}

/** Deletes schedules before groups: the bridge reuses a group's id, so no schedule may outlive its group. */
export async function deleteResources(client: HueClient, resources: Partial<ExportResources>): Promise<void> {
  for (const collection of ['schedules', 'groups'] as const) {
    for (const { id } of resources[collection] ?? []) {
      const result = await client.writeResource({ method: 'DELETE', path: `/${collection}/${id}` });
      const isDeleted = result.errorTypes.every((type) => type === HUE_ERROR_TYPES.unknownResource);
      if (!isDeleted) throw createResultError(result);
    }
  }
}
