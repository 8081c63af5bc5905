import type { ReactNode } from 'react';

import { AddConnectionButtons } from '@/components/AddConnectionButtons';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/TabScreen';
import { expandTargets, getSelectedTargetIds } from '@/domain/targetExpansion';
import type { EngineStatus } from '@/engine/engine';
import { formatCount } from '@/hooks/textFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { LightList } from './LightList';

function countSelectedLights({ targets }: EngineStatus): number {
  return expandTargets(getSelectedTargetIds(targets), targets).length;
}

function SelectionCount(): ReactNode {
  const lightCount = useEngineStatus(countSelectedLights);
  return (
    <AppText variant="caption" color="textSecondary" align="right" aria-live="polite">
      {lightCount === 0 ? 'None selected' : `${formatCount(lightCount, 'light')} selected`}
    </AppText>
  );
}

function IftttOnlyState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="flash-outline"
      title="IFTTT / Tasker only mode"
      message="Sunrises send their start and end events, and control no lights. Switch this mode off to choose lights."
    >
      <Button variant="text" label="Open the debug menu" onPress={() => navigation.navigate('DebugMenu')} />
    </EmptyState>
  );
}

export function LightsScreen(): ReactNode {
  const iftttOnlyMode = useEngineStatus((status) => status.settings.iftttOnlyMode);
  const hasConnections = useEngineStatus((status) => status.connections.length > 0);

  if (iftttOnlyMode) {
    return (
      <TabScreen title="Lights">
        <IftttOnlyState />
      </TabScreen>
    );
  }
  if (!hasConnections) {
    return (
      <TabScreen title="Lights" footer={<AddConnectionButtons />}>
        <EmptyState
          icon="bulb-outline"
          title="Connect your lights"
          message="Add a Philips Hue bridge or a LIFX account, then choose the lights that wake you."
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Lights"
      action={<SelectionCount />}
      footer={<AddConnectionButtons />}
      scrollable={false}
    >
      <LightList />
    </TabScreen>
  );
}
