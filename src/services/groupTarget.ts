import type { RemoteTarget } from '@/domain/light';

/** Returns the target of a group or room, or null if none of `members` can show a sunrise. */
export function createGroupTarget(
  group: Pick<RemoteTarget, 'remoteId' | 'kind' | 'name'>,
  members: RemoteTarget[],
): RemoteTarget | null {
  const usableMembers = members.filter((member) => member.lightType !== 'onOff');
  if (usableMembers.length === 0) return null;
  return {
    ...group,
    lightType: null,
    supportsColor: usableMembers.some((member) => member.supportsColor),
    minKelvin: Math.min(...usableMembers.map((member) => member.minKelvin)),
    maxKelvin: Math.max(...usableMembers.map((member) => member.maxKelvin)),
    hardwareId: null,
    needsSeparateTransitions: false,
    reachable: true,
    memberRemoteIds: members.map((member) => member.remoteId),
  };
}
