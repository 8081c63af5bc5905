import { type ReactNode, useState } from 'react';

import { MissingTargetsNote } from '@/components/MissingTargetsNote';
import { Row } from '@/components/Row';
import { RadioRow } from '@/components/SelectionRows';
import { TargetPicker } from '@/components/TargetPicker';
import { cardNoteStyle } from '@/components/cardNoteStyle';
import type { AlarmFollow } from '@/domain/alarmFollow';
import { getFollowTargetIds, getSelectedTargetIds } from '@/domain/targetExpansion';
import { formatTargetNames } from '@/hooks/scheduleFormat';
import { useEngineStatus } from '@/hooks/useEngineStatus';

const ALL_SELECTED_LABEL = 'All selected';

interface FollowLightsRowProps {
  follow: AlarmFollow;
  onChange: (targetIds: string[]) => void;
}

export function FollowLightsRow({ follow, onChange }: FollowLightsRowProps): ReactNode {
  const targets = useEngineStatus((status) => status.targets);
  // Null while the picker is closed.
  const [draftIds, setDraftIds] = useState<string[] | null>(null);
  const pickerIds = draftIds ?? follow.targetIds;
  const selectedNames = formatTargetNames(getSelectedTargetIds(targets), targets);

  function closePicker(): void {
    onChange(pickerIds);
    setDraftIds(null);
  }

  return (
    <>
      <Row
        grouped
        title="Lights"
        titleVariant="body"
        value={formatTargetNames(follow.targetIds, targets) || ALL_SELECTED_LABEL}
        onPress={() => setDraftIds(follow.targetIds)}
      />
      {follow.enabled && (
        <MissingTargetsNote targetIds={getFollowTargetIds(follow, targets)} style={cardNoteStyle} />
      )}
      <TargetPicker
        visible={draftIds !== null}
        targetIds={pickerIds}
        onChange={setDraftIds}
        onClose={closePicker}
        header={
          <RadioRow
            icon="checkmark-done-outline"
            title={ALL_SELECTED_LABEL}
            subtitle={`As on the Lights tab: ${selectedNames || 'none yet'}`}
            selected={pickerIds.length === 0}
            onSelect={() => setDraftIds([])}
          />
        }
      />
    </>
  );
}
