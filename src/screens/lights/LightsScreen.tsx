import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/TabScreen';
import { spacing } from '@/constants/theme';
import { expandTargets } from '@/domain/targetExpansion';
import type { EngineStatus } from '@/engine/engine';
import { formatCount } from '@/hooks/textFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { LightList } from './LightList';

function countSelectedLights({ targets }: EngineStatus): number {
  const selectedIds = targets.filter((target) => target.selected).map((target) => target.id);
  return expandTargets(selectedIds, targets).length;
}

function SelectionCount(): ReactNode {
  const lightCount = useEngineStatus(countSelectedLights);
  return (
    <AppText
      variant="caption"
      color={lightCount === 0 ? 'accent' : 'textSecondary'}
      align="right"
      aria-live="polite"
    >
      {lightCount === 0 ? 'Choose your lights' : `${formatCount(lightCount, 'light')} selected`}
    </AppText>
  );
}

function AddButtons(): ReactNode {
  const navigation = useAppNavigation();
  const buttonProps = {
    variant: 'secondary',
    icon: 'add',
    iconColor: 'accent',
    style: styles.button,
  } as const;
  return (
    <View style={styles.buttons}>
      <Button
        {...buttonProps}
        label="Add Hue bridge"
        onPress={() => navigation.navigate('BridgePairing', {})}
      />
      <Button {...buttonProps} label="Add LIFX" onPress={() => navigation.navigate('LifxToken', {})} />
    </View>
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
      <TabScreen title="Lights" footer={<AddButtons />}>
        <EmptyState
          icon="bulb-outline"
          title="Connect your lights"
          message="Add a Philips Hue bridge or a LIFX account, then choose the lights that wake you."
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Lights" action={<SelectionCount />} footer={<AddButtons />} scrollable={false}>
      <LightList />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
