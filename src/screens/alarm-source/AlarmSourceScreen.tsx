import type { ReactNode } from 'react';

import { HelpNote } from '@/components/HelpNote';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { StackScreen } from '@/components/StackScreen';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { CorrectionCard } from './CorrectionCard';
import { NextAlarmRow } from './NextAlarmRow';
import { SourceRow } from './SourceRow';

export function AlarmSourceScreen(): ReactNode {
  const packageNames = useEngineStatus((status) => status.alarmSourcePackages);
  return (
    <StackScreen title="Alarm source">
      <NextAlarmRow />
      <HelpNote>
        {
          "Some wake-up apps don't tell Android about their alarms, so Foredawn can't follow them. Use your clock app or a custom schedule instead."
        }
      </HelpNote>

      <SectionLabel>Follow alarms from</SectionLabel>
      {packageNames.map((packageName) => (
        <SourceRow key={packageName} packageName={packageName} />
      ))}
      {packageNames.length === 0 && (
        <Row
          icon="apps-outline"
          iconColor="textSecondary"
          title="No apps yet"
          subtitle="An app appears here once it sets an alarm"
        />
      )}

      <SectionLabel>Time correction</SectionLabel>
      <CorrectionCard />
      <HelpNote>
        Some Xiaomi and Samsung clocks report an alarm earlier than it rings. If the time at the top is too
        early, add the difference.
      </HelpNote>
    </StackScreen>
  );
}
