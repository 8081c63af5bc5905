import { z } from 'zod/v3';

import type { RemoteTarget } from '@/domain/light';

import { createGroupTarget } from '../groupTarget';
import { hasExportMark } from './ownershipMark';

export const groupSchema = z.object({ name: z.string(), type: z.string(), lights: z.array(z.string()) });

export type HueGroup = z.infer<typeof groupSchema> & { id: string };

/** Omits the groups of exported schedules, and groups without a light that can show a sunrise. */
export function createGroupTargets(groups: HueGroup[], lightTargets: RemoteTarget[]): RemoteTarget[] {
  return groups
    .filter((group) => !hasExportMark(group.name))
    .flatMap(({ id, name, type, lights }) => {
      const members = lightTargets.filter((light) => lights.includes(light.remoteId));
      return (
        createGroupTarget({ remoteId: id, kind: type === 'Room' ? 'room' : 'group', name }, members) ?? []
      );
    });
}
