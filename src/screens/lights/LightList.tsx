import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { RefreshControl, SectionList } from 'react-native';

import { InlineNote } from '@/components/InlineNote';
import { screenContentStyle } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { TargetRow } from '@/components/TargetRow';
import { sortTargets } from '@/components/targetOrder';
import { colors } from '@/constants/theme';
import type { Connection } from '@/domain/connection';
import type { LightTarget } from '@/domain/light';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';

import { ConnectionHeader } from './ConnectionHeader';

interface TargetSection {
  key: string;
  /** Null for the section of selected targets that are missing. */
  connection: Connection | null;
  data: LightTarget[];
}

function createSections(connections: Connection[], targets: LightTarget[]): TargetSection[] {
  const sortedTargets = sortTargets(targets);
  const sections: TargetSection[] = connections.map((connection) => ({
    key: connection.id,
    connection,
    data: sortedTargets.filter((target) => target.parentId === connection.id && !target.missing),
  }));
  const missingTargets = sortedTargets.filter((target) => target.missing && target.selected);
  if (missingTargets.length > 0) sections.push({ key: 'missing', connection: null, data: missingTargets });
  return sections;
}

const SelectableTarget = memo(function SelectableTarget({ target }: { target: LightTarget }): ReactNode {
  const engine = useEngine();
  const [setSelected] = useCommand('change the selection', (selected: boolean) =>
    engine.setTargetSelected(target.id, selected),
  );
  return <TargetRow target={target} value={target.selected} onValueChange={setSelected} />;
});

function FollowTargetsNote(): ReactNode {
  return <InlineNote>Your phone alarm has its own lights. Change them on the Schedules tab.</InlineNote>;
}

export function LightList(): ReactNode {
  const engine = useEngine();
  const connections = useFocusedEngineStatus((status) => status.connections);
  const targets = useFocusedEngineStatus((status) => status.targets);
  const followHasOwnTargets = useFocusedEngineStatus((status) => status.follow.targetIds.length > 0);
  const sections = useMemo(() => createSections(connections, targets), [connections, targets]);
  const [refreshLights, isRefreshing] = useCommand('refresh the lights', () => engine.refreshLights());

  function renderHeader({ connection, data }: TargetSection): ReactElement {
    if (!connection) return <SectionLabel>Missing lights</SectionLabel>;
    return (
      <ConnectionHeader
        connection={connection}
        hasTargets={data.length > 0}
        isRefreshing={isRefreshing}
        onRefresh={refreshLights}
      />
    );
  }

  return (
    <SectionList<LightTarget, TargetSection>
      sections={sections}
      keyExtractor={(target) => target.id}
      renderItem={({ item }) => <SelectableTarget target={item} />}
      renderSectionHeader={({ section }) => renderHeader(section)}
      ListHeaderComponent={followHasOwnTargets ? FollowTargetsNote : null}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshLights}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      contentContainerStyle={screenContentStyle}
    />
  );
}
