import type { ReactNode } from 'react';

import type { PermissionKind } from '@/platform/permissions';
import type { FakePhone } from '@dev/fake-phone/fakePhone';
import { PERMISSION_KINDS } from '@dev/fake-phone/phoneSettings';

import { type EnvironmentProps, usePolledValue } from '../previewStore';
import { Chip, ControlRow, Note, Section } from './controls';

const PERMISSION_LABELS: Record<PermissionKind, string> = {
  overlay: 'Overlay',
  notifications: 'Notifications',
  batteryExempt: 'Battery',
  exactAlarms: 'Exact alarms',
  hibernationExempt: 'No hibernation',
};

export function PhoneSection({ environment }: EnvironmentProps): ReactNode {
  const { phone } = environment;
  const uses24HourClock = usePolledValue(() => phone.settings.uses24HourClock);
  const isProcessRunning = usePolledValue(() => phone.runningApp !== null);
  const isWakeLockHeld = usePolledValue(() => phone.power.isWakeLockHeld);
  return (
    <Section label="Phone">
      <ControlRow>
        <Chip label="Hide app" onPress={() => phone.hideApp()} />
        <Chip label="Kill process" onPress={() => phone.killProcess()} />
        <Chip label="Reboot" onPress={() => environment.rebootPhone()} />
        <Chip
          label="24-hour clock"
          checked={uses24HourClock}
          onPress={() => toggleSetting(phone, 'uses24HourClock')}
        />
      </ControlRow>
      <Note>
        Process {isProcessRunning ? 'running' : 'not running'} · wake lock{' '}
        {isWakeLockHeld ? 'held' : 'not held'}
      </Note>
    </Section>
  );
}

export function PermissionsSection({ environment: { phone } }: EnvironmentProps): ReactNode {
  const grantedKinds = usePolledValue(() =>
    PERMISSION_KINDS.filter((kind) => phone.settings.isPermissionGranted(kind)),
  );
  const refusesRequests = usePolledValue(() => !phone.settings.grantsPermissionRequests);
  return (
    <Section label="Permissions">
      <ControlRow>
        {PERMISSION_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={PERMISSION_LABELS[kind]}
            checked={grantedKinds.includes(kind)}
            onPress={() => togglePermission(phone, kind)}
          />
        ))}
        <Chip
          label="Refuse when asked"
          checked={refusesRequests}
          onPress={() => toggleSetting(phone, 'grantsPermissionRequests')}
        />
      </ControlRow>
    </Section>
  );
}

function togglePermission({ settings, runningApp }: FakePhone, kind: PermissionKind): void {
  settings.setPermissionGranted(kind, !settings.isPermissionGranted(kind));
  runningApp?.activity.returnFromSettings();
}

function toggleSetting(
  { settings, runningApp }: FakePhone,
  name: 'uses24HourClock' | 'grantsPermissionRequests',
): void {
  settings[name] = !settings[name];
  runningApp?.activity.returnFromSettings();
}
