import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DeleteScheduleDialog } from '@/components/DeleteScheduleDialog';
import { EmptyState } from '@/components/EmptyState';
import { screenContentStyle } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { TabScreen } from '@/components/TabScreen';
import { spacing } from '@/constants/theme';
import { parseTimeOfDay } from '@/domain/localTime';
import type { CustomSchedule } from '@/domain/schedule';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { FollowCard } from './FollowCard';
import { PendingRemovalBanner } from './PendingRemovalBanner';
import { ScheduleCard } from './ScheduleCard';

/** The list mounts the cards within this many screen heights. */
const LIST_WINDOW_SIZE = 5;

function sortSchedules(schedules: readonly CustomSchedule[]): CustomSchedule[] {
  return [...schedules].sort((first, second) => parseTimeOfDay(first.time) - parseTimeOfDay(second.time));
}

export function SchedulesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const schedules = useEngineStatus((status) => status.schedules);
  const [scheduleToDelete, setScheduleToDelete] = useState<CustomSchedule | null>(null);
  const closeDialog = (): void => setScheduleToDelete(null);

  return (
    <TabScreen
      title="Schedules"
      scrollable={false}
      footer={
        <Button icon="add" label="New schedule" onPress={() => navigation.navigate('ScheduleEditor', {})} />
      }
    >
      <FlatList
        data={sortSchedules(schedules)}
        renderItem={({ item }) => <ScheduleCard schedule={item} onDelete={setScheduleToDelete} />}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <FollowCard />
            <SectionLabel>Custom schedules</SectionLabel>
            <PendingRemovalBanner />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            iconColor="twilight"
            title="No schedules yet"
            message="Add one to wake to a sunrise on set days, without a phone alarm."
          />
        }
      />
      {scheduleToDelete && (
        <DeleteScheduleDialog schedule={scheduleToDelete} onCancel={closeDialog} onDeleted={closeDialog} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
