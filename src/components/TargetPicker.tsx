import { Fragment, type ReactNode } from 'react';

import { type Connection, getConnectionName } from '@/domain/connection';
import type { LightTarget } from '@/domain/light';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SectionLabel } from './SectionLabel';
import { Sheet } from './Sheet';
import { TargetRow } from './TargetRow';
import { sortTargets } from './targetOrder';

interface TargetListProps {
  targetIds: string[];
  onChange: (targetIds: string[]) => void;
  /** Shown above the targets, if there are any. */
  header?: ReactNode;
}

interface TargetSection {
  id: string;
  title: string;
  targets: LightTarget[];
}

function listSections(
  connections: Connection[],
  targets: LightTarget[],
  targetIds: string[],
): TargetSection[] {
  const missingSection = {
    id: 'missing',
    title: 'Missing',
    targets: targets.filter((target) => target.missing && targetIds.includes(target.id)),
  };
  const connectionSections = connections.map((connection) => ({
    id: connection.id,
    title: getConnectionName(connection),
    targets: targets.filter((target) => !target.missing && target.parentId === connection.id),
  }));
  return [missingSection, ...connectionSections].filter((section) => section.targets.length > 0);
}

function NoTargets(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <EmptyState
        icon="bulb-outline"
        title="No lights yet"
        message="Connect your lights, then choose them here."
      />
      <Button
        variant="secondary"
        icon="add"
        iconColor="accent"
        label="Add Hue bridge"
        onPress={() => navigation.navigate('BridgePairing', {})}
      />
      <Button
        variant="secondary"
        icon="add"
        iconColor="accent"
        label="Add LIFX"
        onPress={() => navigation.navigate('LifxToken', {})}
      />
    </>
  );
}

function TargetList({ targetIds, onChange, header }: TargetListProps): ReactNode {
  const connections = useEngineStatus((status) => status.connections);
  const targets = useEngineStatus((status) => status.targets);
  const sections = listSections(connections, sortTargets(targets), targetIds);
  if (sections.length === 0) return <NoTargets />;

  function toggleTarget(targetId: string, isChosen: boolean): void {
    onChange(isChosen ? [...targetIds, targetId] : targetIds.filter((id) => id !== targetId));
  }

  return (
    <>
      {header}
      {sections.map((section) => (
        <Fragment key={section.id}>
          <SectionLabel>{section.title}</SectionLabel>
          {section.targets.map((target) => (
            <TargetRow
              key={target.id}
              target={target}
              value={targetIds.includes(target.id)}
              onValueChange={(isChosen) => toggleTarget(target.id, isChosen)}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}

interface TargetPickerProps extends TargetListProps {
  visible: boolean;
  onClose: () => void;
}

export function TargetPicker({ visible, onClose, ...listProps }: TargetPickerProps): ReactNode {
  const hasTargets = useEngineStatus((status) => status.targets.length > 0);
  return (
    <Sheet
      visible={visible}
      title="Choose lights"
      onClose={onClose}
      footer={hasTargets && <Button label="Done" onPress={onClose} />}
    >
      <TargetList {...listProps} />
    </Sheet>
  );
}
