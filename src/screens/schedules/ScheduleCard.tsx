import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MissingTargetsNote } from '@/components/MissingTargetsNote';
import { Switch } from '@/components/Switch';
import { TimeText } from '@/components/TimeText';
import { Touchable } from '@/components/Touchable';
import { cardNoteStyle } from '@/components/cardNoteStyle';
import { colors, radii, spacing } from '@/constants/theme';
import { type CustomSchedule, getScheduleName } from '@/domain/schedule';
import { formatTargetNames } from '@/hooks/scheduleFormat';
import { joinDetails } from '@/hooks/textFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { ExportNote } from './ExportNote';
import { RunNotes } from './RunNotes';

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
  const time = formatTimeOfDay(schedule.time);
  const details = joinDetails(schedule.name, formatWeekdays(schedule.weekdays), targetNames);

  function renderDeleteAction(swipeable: SwipeableMethods): ReactNode {
    function handlePress(): void {
      swipeable.close();
      onDelete(schedule);
    }
    // TalkBack uses the card's accessibility action instead.
    return (
      <Touchable aria-hidden tabIndex={-1} haptic="press" onPress={handlePress} style={styles.deleteAction}>
        <Icon name="trash-outline" color="onAccent" />
        <AppText variant="captionStrong" color="onAccent">
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteAction(swipeable)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <Touchable
        aria-label={`${time}, ${details}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(schedule)}
        onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
        style={styles.summary}
      >
        <TimeText variant="cardTime" time={time} color={schedule.enabled ? 'text' : 'disabled'} />
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </Touchable>
      <View style={styles.switch}>
        <Switch
          accessibilityLabel={`${getScheduleName(schedule)} at ${time}`}
          value={schedule.enabled}
          onValueChange={setEnabled}
        />
      </View>
      <MissingTargetsNote targetIds={schedule.targetIds} style={cardNoteStyle} />
      <ExportNote schedule={schedule} />
      <RunNotes scheduleId={schedule.id} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: radii.md },
  card: { paddingBottom: spacing.xxs, backgroundColor: colors.surface },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  switch: { position: 'absolute', top: spacing.lg + spacing.xs, right: spacing.xs },
  deleteAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.danger,
  },
});
