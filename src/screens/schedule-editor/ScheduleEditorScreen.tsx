import { dequal } from 'dequal';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { DeleteScheduleDialog } from '@/components/DeleteScheduleDialog';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import type { StackScreenProps } from '@/constants/routes';
import { opacities, spacing } from '@/constants/theme';
import { EXPORT_FAILURE_TEXTS } from '@/hooks/scheduleFormat';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { ClashBanners } from './ClashBanners';
import { LightFields } from './LightFields';
import { ProfileField } from './ProfileField';
import { SaveFooter } from './SaveFooter';
import { SkipRow } from './SkipRow';
import { WakeTime } from './WakeTime';
import { WeekdayPicker } from './WeekdayPicker';
import { useScheduleForm } from './useScheduleForm';

export function ScheduleEditorScreen({ route }: StackScreenProps<'ScheduleEditor'>): ReactNode {
  const engine = useEngine();
  const iftttOnlyMode = useEngineStatus((status) => status.settings.iftttOnlyMode);
  const { form, profile, storedSchedule } = useScheduleForm(route.params.scheduleId, iftttOnlyMode);
  const { values, errors, updateValues } = form;
  const nextRun = useEngineStatus(({ upcomingRuns }) =>
    upcomingRuns.find((run) => run.scheduleId === values.id),
  );
  const { discardDialogProps, closeScreen } = useDiscardConfirmation(form.hasChanges);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const [saveSchedule, isSaving] = useCommand('save the schedule', async () => {
    Keyboard.dismiss();
    const validValues = form.validateValues();
    if (!validValues) return;
    const input = { ...validValues, profileId: profile.id };
    updateValues(input);
    const exportFailure = await engine.saveSchedule(input);
    if (exportFailure) {
      updateValues({ exportToBridge: false });
      showToast(
        'error',
        'Saved, but not exported',
        `It runs from your phone, because ${EXPORT_FAILURE_TEXTS[exportFailure].cause}.`,
      );
    } else {
      showToast('success', 'Schedule saved');
      closeScreen();
    }
  });
  const isExporting = isSaving && values.exportToBridge && !iftttOnlyMode;
  // `nextRun` is an occurrence of the stored schedule.
  const hasStoredTiming =
    values.time === storedSchedule?.time && dequal(values.weekdays, storedSchedule.weekdays);

  return (
    <StackScreen
      title={route.params.scheduleId ? 'Edit schedule' : 'New schedule'}
      navigationIcon="close"
      footer={
        <SaveFooter errors={errors} isSaving={isSaving} isExporting={isExporting} onSave={saveSchedule} />
      }
    >
      <View style={[styles.fields, isSaving && styles.locked, isExporting && styles.dimmed]}>
        <WakeTime
          time={values.time}
          enabled={values.enabled}
          profile={profile}
          onChange={(time) => updateValues({ time, enabled: true })}
        />
        <WeekdayPicker
          weekdays={values.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => updateValues({ weekdays })}
        />
        {/* No clash depends on the name, so typing it does not plan the runs again. */}
        <ClashBanners schedule={{ ...values, name: '', profileId: profile.id }} />
        <TextField
          label="Name"
          placeholder="Optional"
          enterKeyHint="done"
          value={values.name}
          error={errors.name}
          onChangeText={(name) => updateValues({ name })}
        />
        <ProfileField
          profile={profile}
          targetIds={values.targetIds}
          onChange={(profileId) => updateValues({ profileId })}
        />
        {!iftttOnlyMode && <LightFields form={form} exportFailure={storedSchedule?.exportFailure} />}
        {route.params.scheduleId && (
          <>
            {nextRun && hasStoredTiming && <SkipRow run={nextRun} />}
            <Button
              variant="danger"
              icon="trash-outline"
              label="Delete schedule"
              onPress={() => setIsDeleteDialogOpen(true)}
            />
          </>
        )}
      </View>
      {isDeleteDialogOpen && (
        <DeleteScheduleDialog
          schedule={storedSchedule ?? values}
          onCancel={() => setIsDeleteDialogOpen(false)}
          onDeleted={closeScreen}
        />
      )}
      <DiscardDialog {...discardDialogProps} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  locked: { pointerEvents: 'none' },
  dimmed: { opacity: opacities.disabled },
});
