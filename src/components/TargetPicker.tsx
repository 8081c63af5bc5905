import { Fragment, type ReactNode } from 'react';

import { useEngineStatus } from '@/hooks/useEngineStatus';

import { AddConnectionButtons } from './AddConnectionButtons';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SectionLabel } from './SectionLabel';
import { Sheet } from './Sheet';
import { TargetRow } from './TargetRow';
import { createTargetSections } from './targetOrder';

interface TargetListProps {
  targetIds: string[];
  onChange: (targetIds: string[]) => void;
}

function TargetList({ targetIds, onChange }: TargetListProps): ReactNode {
  const connections = useEngineStatus((status) => status.connections);
  const targets = useEngineStatus((status) => status.targets);

  function toggleTarget(targetId: string, isChosen: boolean): void {
    onChange(isChosen ? [...targetIds, targetId] : targetIds.filter((id) => id !== targetId));
  }

  return createTargetSections(connections, targets, ({ id }) => targetIds.includes(id))
    .filter((section) => section.data.length > 0)
    .map((section) => (
      <Fragment key={section.key}>
        <SectionLabel>{section.title}</SectionLabel>
        {section.data.map((target) => (
          <TargetRow
            key={target.id}
            target={target}
            value={targetIds.includes(target.id)}
            onValueChange={(isChosen) => toggleTarget(target.id, isChosen)}
          />
        ))}
      </Fragment>
    ));
}

interface TargetPickerProps extends TargetListProps {
  visible: boolean;
  /** Shown above the targets, if there are any. */
  header?: ReactNode;
  onClose: () => void;
}

export function TargetPicker({ visible, header, onClose, ...listProps }: TargetPickerProps): ReactNode {
  const hasTargets = useEngineStatus((status) => status.targets.some((target) => !target.missing));
  return (
    <Sheet
      visible={visible}
      title="Choose lights"
      onClose={onClose}
      footer={hasTargets ? <Button label="Done" onPress={onClose} /> : <AddConnectionButtons />}
    >
      {hasTargets ? (
        header
      ) : (
        <EmptyState
          icon="bulb-outline"
          title="No lights yet"
          message="Connect your lights, then choose them here."
        />
      )}
      <TargetList {...listProps} />
    </Sheet>
  );
}
