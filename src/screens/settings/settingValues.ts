import type { AlarmFollow } from '@/domain/alarmFollow';
import type { IftttConfig } from '@/domain/ifttt';
import type { EngineStatus } from '@/engine/engine';
import { formatCount, joinDetails } from '@/hooks/textFormat';
import { isPermissionDenied } from '@/platform/permissions';

interface SettingValues {
  profiles: string;
  history: string | undefined;
  alarmSource: string;
  ifttt: string;
  intents: string;
  permissions: string;
  hasAllPermissions: boolean;
  debugMenu: string | undefined;
}

function formatAlarmSource({ ignoredPackages, alarmCorrectionMin }: AlarmFollow): string {
  const adjustments = joinDetails(
    ignoredPackages.length > 0 && `${ignoredPackages.length} ignored`,
    alarmCorrectionMin > 0 && `+${alarmCorrectionMin} min`,
  );
  return adjustments || 'Any app';
}

function formatIfttt({ hasKey, enabled }: IftttConfig): string {
  if (!hasKey) return 'Not set up';
  return enabled ? 'On' : 'Off';
}

export function getSettingValues(status: EngineStatus): SettingValues {
  const deniedCount = Object.values(status.permissions).filter(isPermissionDenied).length;
  return {
    profiles: formatCount(status.profiles.length, 'profile'),
    history: status.lastFailedRun ? 'Sunrise failed' : undefined,
    alarmSource: formatAlarmSource(status.follow),
    ifttt: formatIfttt(status.ifttt),
    intents: status.settings.intentsEnabled ? 'On' : 'Off',
    permissions: deniedCount === 0 ? 'All allowed' : `${deniedCount} not allowed`,
    hasAllPermissions: deniedCount === 0,
    debugMenu: status.settings.iftttOnlyMode ? 'IFTTT / Tasker only' : undefined,
  };
}
