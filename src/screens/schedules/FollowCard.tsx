import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/Card';
import { SwitchRow } from '@/components/SelectionRows';
import type { AlarmFollow } from '@/domain/alarmFollow';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { ActiveHoursRow } from './ActiveHoursRow';
import { FollowLightsRow } from './FollowLightsRow';
import { FollowProfileRow } from './FollowProfileRow';
import { ClashNotes, SkipNotes } from './RunNotes';

/** The profile and lights stay editable while following is off, because tests and intents use them too. */
export function FollowCard(): ReactNode {
  const engine = useEngine();
  const follow = useEngineStatus((status) => status.follow);
  const iftttOnlyMode = useEngineStatus((status) => status.settings.iftttOnlyMode);
  const [updateFollow] = useCommand('save the change', (changes: Partial<AlarmFollow>) =>
    engine.updateFollow(changes),
  );
  const { enabled, activeStart, activeEnd } = follow;

  return (
    <Card padded={false}>
      <SwitchRow
        grouped
        icon="alarm-outline"
        iconColor={enabled ? 'accent' : 'textSecondary'}
        title="Follow phone alarm"
        subtitle={enabled ? undefined : "Your alarm won't start a sunrise"}
        accessibilityLabel="Follow phone alarm"
        value={enabled}
        onValueChange={(value) => updateFollow({ enabled: value })}
      />
      <ClashNotes scheduleId={null} />
      <SkipNotes scheduleId={null} />
      <Divider />
      <ActiveHoursRow hours={{ activeStart, activeEnd }} disabled={!enabled} onChange={updateFollow} />
      <Divider />
      <FollowProfileRow profileId={follow.profileId} onChange={(profileId) => updateFollow({ profileId })} />
      {!iftttOnlyMode && (
        <>
          <Divider />
          <FollowLightsRow follow={follow} onChange={(targetIds) => updateFollow({ targetIds })} />
        </>
      )}
    </Card>
  );
}
