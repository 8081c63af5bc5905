import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineNote } from '@/components/InlineNote';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SelectionRows';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { colors, opacities, radii, spacing } from '@/constants/theme';
import type { AlarmFollow } from '@/domain/alarmFollow';
import type { TimeOfDay } from '@/domain/localTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useTimePicker } from '@/hooks/useTimePicker';

type ActiveHours = Pick<AlarmFollow, 'activeStart' | 'activeEnd'>;

const ALL_DAY_HOURS: ActiveHours = { activeStart: '00:00', activeEnd: '00:00' };
const MORNING_HOURS: ActiveHours = { activeStart: '05:00', activeEnd: '09:00' };

function isAllDay({ activeStart, activeEnd }: ActiveHours): boolean {
  return activeStart === activeEnd;
}

interface TimeButtonProps {
  label: string;
  time: TimeOfDay;
  disabled: boolean;
  onChange: (time: TimeOfDay) => void;
}

function TimeButton({ label, time, disabled, onChange }: TimeButtonProps): ReactNode {
  const formattedTime = useTimeFormat().formatTimeOfDay(time);
  const pickTime = useTimePicker(time, onChange);
  return (
    <Touchable
      aria-label={`${label}, ${formattedTime}`}
      disabled={disabled}
      onPress={pickTime}
      style={[styles.timeButton, disabled && styles.disabled]}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title">{formattedTime}</AppText>
    </Touchable>
  );
}

interface ActiveHoursProps {
  hours: ActiveHours;
  onChange: (hours: ActiveHours) => void;
}

function ActiveHoursFields({ hours, onChange }: ActiveHoursProps): ReactNode {
  const coversWholeDay = isAllDay(hours);
  const { activeStart, activeEnd } = coversWholeDay ? MORNING_HOURS : hours;
  return (
    <>
      <SwitchRow
        icon="time-outline"
        title="All day"
        value={coversWholeDay}
        onValueChange={(value) => onChange(value ? ALL_DAY_HOURS : MORNING_HOURS)}
      />
      <View style={styles.timeButtons}>
        <TimeButton
          label="Start"
          time={activeStart}
          disabled={coversWholeDay}
          onChange={(time) => onChange({ activeStart: time, activeEnd })}
        />
        <TimeButton
          label={activeEnd < activeStart ? 'End, next day' : 'End'}
          time={activeEnd}
          disabled={coversWholeDay}
          onChange={(time) => onChange({ activeStart, activeEnd: time })}
        />
      </View>
      <InlineNote>
        {coversWholeDay
          ? 'Every alarm gets a sunrise, including those for naps and reminders.'
          : 'Only alarms within these hours get a sunrise. Custom schedules are not affected.'}
      </InlineNote>
    </>
  );
}

export function ActiveHoursRow({
  hours,
  disabled,
  onChange,
}: ActiveHoursProps & { disabled: boolean }): ReactNode {
  const { formatTimeOfDay } = useTimeFormat();
  // Null while the sheet is closed.
  const [draftHours, setDraftHours] = useState<ActiveHours | null>(null);
  const sheetHours = draftHours ?? hours;

  function closeSheet(): void {
    onChange(sheetHours);
    setDraftHours(null);
  }

  return (
    <>
      <Row
        grouped
        title="Active hours"
        titleVariant="body"
        value={
          isAllDay(hours)
            ? 'All day'
            : `${formatTimeOfDay(hours.activeStart)} – ${formatTimeOfDay(hours.activeEnd)}`
        }
        disabled={disabled}
        onPress={() => setDraftHours(hours)}
      />
      <Sheet
        visible={draftHours !== null}
        title="Active hours"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <ActiveHoursFields hours={sheetHours} onChange={setDraftHours} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  timeButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  timeButton: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '45%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacities.disabled },
});
