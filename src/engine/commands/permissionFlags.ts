import { isPermissionDenied, type PermissionState } from '@/platform/permissions';

import type { EngineContext } from '../engineContext';

/** Stores the permission flags, and logs a change: a revoked exemption is a common cause of a missed sunrise. */
export async function recordPermissions(
  { store, logger }: EngineContext,
  permissions: PermissionState,
): Promise<void> {
  const overlayGranted = !isPermissionDenied(permissions.overlay);
  const { batteryExempt } = permissions;
  const { settings } = store.state;
  if (overlayGranted === settings.overlayGranted && batteryExempt === settings.batteryExempt) return;

  logger.logMessage(
    'info',
    `Permissions changed: overlayGranted=${overlayGranted} batteryExempt=${batteryExempt}`,
  );
  await store.commitProgress((draft) => {
    draft.settings.overlayGranted = overlayGranted;
    draft.settings.batteryExempt = batteryExempt;
  });
}
