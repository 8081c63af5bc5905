import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { SectionLabel } from '@/components/SectionLabel';
import { StackScreen } from '@/components/StackScreen';
import type { StackScreenProps } from '@/constants/routes';
import { findById } from '@/domain/collections';
import { getRunName } from '@/hooks/textFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { EventTimeline } from './EventTimeline';
import { RunFacts } from './RunFacts';
import { describeOutcome } from './runOutcome';
import type { RunFix } from './runReasons';
import { useRunHistory } from './useRunHistory';

function FixBanner({ title, advice, destination }: RunFix): ReactNode {
  const navigation = useAppNavigation();

  function openDestination(): void {
    if (destination === 'Lights' || destination === 'Schedules')
      navigation.navigate('Tabs', { screen: destination }, { pop: true });
    else navigation.navigate(destination);
  }

  return (
    <Banner color="accent" icon="build-outline" title={title} message={advice} onPress={openDestination} />
  );
}

export function RunDetailScreen({ route }: StackScreenProps<'RunDetail'>): ReactNode {
  const query = useRunHistory();
  const run = findById(query.value ?? [], route.params.runId);

  if (!run) {
    return (
      <StackScreen title="Sunrise">
        <QueryPlaceholder query={query} subject="this sunrise">
          <EmptyState
            icon="time-outline"
            title="No longer in the history"
            message="Foredawn keeps only the most recent sunrises."
          />
        </QueryPlaceholder>
      </StackScreen>
    );
  }

  const { icon, color, summary, cause, fix } = describeOutcome(run);
  return (
    <StackScreen title={getRunName(run)}>
      <View>
        <EmptyState icon={icon} iconColor={color} title={summary} message={cause} />
      </View>
      {fix && <FixBanner {...fix} />}
      <SectionLabel>What happened</SectionLabel>
      <EventTimeline events={run.events} />
      <SectionLabel>Details</SectionLabel>
      <RunFacts run={run} />
    </StackScreen>
  );
}
