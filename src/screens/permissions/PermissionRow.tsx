import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row, type RowProps } from '@/components/Row';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { isPermissionDenied, type PermissionKind } from '@/platform/permissions';

interface PermissionText extends Pick<RowProps, 'icon' | 'title'> {
  grantedText: string;
  deniedText: string;
}

const PERMISSION_TEXTS: Record<PermissionKind, PermissionText> = {
  batteryExempt: {
    icon: 'battery-half-outline',
    title: 'Battery use',
    grantedText: 'Excluded from battery saving',
    deniedText: 'Battery saver may stop sunrises',
  },
  hibernationExempt: {
    icon: 'moon-outline',
    title: 'Stay active',
    grantedText: "Android won't hibernate Foredawn",
    deniedText: 'Switch off “Pause app activity if unused”, or Android hibernates Foredawn',
  },
  exactAlarms: {
    icon: 'timer-outline',
    title: 'Alarms and reminders',
    grantedText: 'Allowed',
    deniedText: 'Sunrises may start late',
  },
  notifications: {
    icon: 'notifications-outline',
    title: 'Notifications',
    grantedText: 'Allowed, and always silent',
    deniedText: "You won't be told if a sunrise fails",
  },
  overlay: {
    icon: 'layers-outline',
    title: 'Display over other apps',
    grantedText: 'Allowed',
    deniedText: "Foredawn can't open without it",
  },
};

export function PermissionRow({ kind }: { kind: PermissionKind }): ReactNode {
  const engine = useEngine();
  const { permissions } = useDependencies();
  const state = useEngineStatus((status) => status.permissions[kind]);
  const { grantedText, deniedText, ...rowProps } = PERMISSION_TEXTS[kind];

  const [requestPermission] = useCommand('open the settings', async () => {
    // Android stops showing the notification dialog after a refusal.
    if (kind === 'notifications') await permissions.openNotificationSettings();
    else await permissions.requestPermission(kind);
    await engine.refreshPermissions();
  });

  if (state === 'notRequired') return null;
  if (!isPermissionDenied(state)) {
    return (
      <Row {...rowProps} subtitle={grantedText} trailing={<Icon name="checkmark-circle" color="success" />} />
    );
  }
  return (
    <Row
      {...rowProps}
      iconColor="warning"
      subtitle={deniedText}
      subtitleColor="warning"
      trailing={
        <AppText variant="row" color="accent">
          Allow
        </AppText>
      }
      chevron={false}
      accessibilityHint="Opens the system setting"
      onPress={requestPermission}
    />
  );
}
