import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MissingTargetsNote } from '@/components/MissingTargetsNote';
import { Switch } from '@/components/Switch';
import { TimeText } from '@/components/TimeText';
import { Touchable } from '@/components/Touchable';
import { cardNoteStyle } from '@/components/cardNoteStyle';
import { spacing } from '@/constants/theme';
import { type CustomSchedule, getScheduleName } from '@/domain/schedule';
import { formatTargetNames } from '@/hooks/scheduleFormat';
import { joinDetails } from '@/hooks/textFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { ExportNote } from './ExportNote';
import { ClashNotes, SkipNotes } from './RunNotes';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ScheduleCardProps {
  schedule: CustomSchedule;
  onDelete: (schedule: CustomSchedule) => void;
}

export const ScheduleCard = memo(function ScheduleCard({ schedule, onDelete }: ScheduleCardProps): ReactNode {
  const engine = useEngine();
  const navigation = useAppNavigation();
  const { formatTimeOfDay, formatWeekdays } = useTimeFormat();
  const targetNames = useEngineStatus(
    ({ settings, targets }) => !settings.iftttOnlyMode && formatTargetNames(schedule.targetIds, targets),
  );
  const [setEnabled] = useCommand('save the change', (enabled: boolean) =>
    engine.setScheduleEnabled(schedule.id, enabled),
  );
  const [isSwiped, setIsSwiped] = useState(false);
  const time = formatTimeOfDay(schedule.time);

  return (
    <SwipeToDelete onDelete={() => onDelete(schedule)} onSwipedChange={setIsSwiped}>
      <Touchable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(schedule)}
        disabled={isSwiped}
        onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
      >
        <View style={styles.summary}>
          <TimeText variant="cardTime" time={time} color={schedule.enabled ? 'text' : 'disabled'} />
          <AppText variant="caption" color="textSecondary">
            {joinDetails(schedule.name, formatWeekdays(schedule.weekdays), targetNames)}
          </AppText>
        </View>
        <MissingTargetsNote targetIds={schedule.targetIds} style={cardNoteStyle} />
        <ClashNotes scheduleId={schedule.id} />
        <ExportNote schedule={schedule} />
      </Touchable>
      <View style={styles.switch}>
        <Switch
          accessibilityLabel={`${getScheduleName(schedule)} at ${time}`}
          value={schedule.enabled}
          onValueChange={setEnabled}
        />
      </View>
      <SkipNotes scheduleId={schedule.id} />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  switch: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
