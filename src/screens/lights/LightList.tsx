import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { RefreshControl, SectionList } from 'react-native';

import { HelpNote } from '@/components/HelpNote';
import { screenContentStyle } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { TargetRow } from '@/components/TargetRow';
import { createTargetSections, type TargetSection } from '@/components/targetOrder';
import { colors } from '@/constants/theme';
import type { LightTarget } from '@/domain/light';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';

import { ConnectionHeader } from './ConnectionHeader';

const SelectableTarget = memo(function SelectableTarget({ target }: { target: LightTarget }): ReactNode {
  const engine = useEngine();
  const [setSelected] = useCommand('change the selection', (selected: boolean) =>
    engine.setTargetSelected(target.id, selected),
  );
  return <TargetRow target={target} value={target.selected} onValueChange={setSelected} />;
});

function FollowTargetsNote(): ReactNode {
  return <HelpNote>Your phone alarm has its own lights. Change them on the Schedules tab.</HelpNote>;
}

export function LightList(): ReactNode {
  const engine = useEngine();
  const connections = useFocusedEngineStatus((status) => status.connections);
  const targets = useFocusedEngineStatus((status) => status.targets);
  const followHasOwnTargets = useFocusedEngineStatus((status) => status.follow.targetIds.length > 0);
  const sections = useMemo(
    () => createTargetSections(connections, targets, (target) => target.selected),
    [connections, targets],
  );
  const [refreshLights, isRefreshing] = useCommand('refresh the lights', () => engine.refreshLights());

  function renderHeader({ title, connection, data }: TargetSection): ReactElement {
    if (!connection) return <SectionLabel>{title}</SectionLabel>;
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
