import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { findById } from '@/domain/collections';
import type { EngineStatus } from '@/engine/engine';
import { formatCount } from '@/hooks/textFormat';
import { useEngineStatus } from '@/hooks/useEngineStatus';

function countPendingRemovals({ exportStatuses, schedules }: EngineStatus): number {
  return Object.entries(exportStatuses).filter(
    ([scheduleId, status]) => status === 'pending' && !findById(schedules, scheduleId),
  ).length;
}

export function PendingRemovalBanner(): ReactNode {
  const removalCount = useEngineStatus(countPendingRemovals);
  if (removalCount === 0) return null;
  return (
    <Banner
      color="warning"
      icon="sync-outline"
      title={`${formatCount(removalCount, 'deleted schedule')} still on the bridge`}
      message="Your lights may still come on. Foredawn tries the bridge again every 15 minutes."
    />
  );
}
