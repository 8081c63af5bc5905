import { z } from 'zod/v3';

import type { ResourceRequest, ResultItem } from './hueResults';
import type { LightTable } from './lightTable';
import { ResourceTable } from './resourceTable';
import { applyGroupAction } from './stateParameters';

const GROUP_TYPES = ['Room', 'Zone', 'LightGroup', 'Entertainment'] as const;

export interface FakeGroup {
  name: string;
  type: (typeof GROUP_TYPES)[number];
  /** The bridge's light ids. */
  lights: string[];
}

export interface FakeHueGroupOptions {
  /** An arbitrary id, such as "bedroom". The bridge assigns the id that the app sees. */
  id: string;
  lightIds: string[];
  /** Defaults to `id`. */
  name?: string;
  /** Defaults to `Room`. */
  type?: FakeGroup['type'];
}

/** A bridge's rooms, zones and groups. */
export class GroupTable extends ResourceTable<FakeGroup> {
  private readonly remoteIdsByGroupId = new Map<string, string>();

  constructor(private readonly lights: LightTable) {
    const schema = z.strictObject({
      name: z.string().max(32).default('Group'),
      type: z.enum(GROUP_TYPES).default('LightGroup'),
      lights: z.array(z.string().refine((remoteId) => lights.hasRemoteId(remoteId))).min(1),
    });
    super({ schema, capacity: 64, fullError: 'groupTableFull' });
  }

  /** Returns the bridge's id for the new group. */
  addGroup({ id, lightIds, name = id, type = 'Room' }: FakeHueGroupOptions): string {
    const lights = lightIds.map((lightId) => this.lights.getLight(lightId).remoteId);
    const remoteId = this.setResource({ name, type, lights });
    this.remoteIdsByGroupId.set(id, remoteId);
    return remoteId;
  }

  getRemoteId(groupId: string): string {
    const remoteId = this.remoteIdsByGroupId.get(groupId);
    if (!remoteId) throw new Error(`Unknown Hue group: groupId=${groupId}`);
    return remoteId;
  }

  removeMember(lightRemoteId: string): void {
    for (const [id, group] of this.getResources()) {
      this.setResource({ ...group, lights: group.lights.filter((member) => member !== lightRemoteId) }, id);
    }
  }

  override handleRequest(request: ResourceRequest): unknown {
    const [, id = '', attribute] = request.segments;
    const group = this.getResources().get(id);
    if (!group || request.method !== 'PUT' || attribute !== 'action') return super.handleRequest(request);
    const members = this.lights.listLights().filter((light) => group.lights.includes(light.remoteId));
    return applyGroupAction(members, request);
  }

  /** The bridge appends a number to a name that is already in use. */
  protected override handleCreate(request: ResourceRequest): ResultItem[] {
    const name = String(request.body.name);
    const useCount = [...this.getResources().values()].filter((group) => group.name.startsWith(name)).length;
    const body = useCount === 0 ? request.body : { ...request.body, name: `${name} ${useCount}` };
    return super.handleCreate({ ...request, body });
  }
}
