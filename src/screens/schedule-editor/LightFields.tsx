import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { InlineNote } from '@/components/InlineNote';
import { MissingTargetsNote } from '@/components/MissingTargetsNote';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SelectionRows';
import { TargetPicker } from '@/components/TargetPicker';
import { colors } from '@/constants/theme';
import type { ExportFailure } from '@/domain/bridgeExport';
import type { LightSource } from '@/domain/connection';
import type { ScheduleInput } from '@/domain/schedule';
import { EXPORT_FAILURE_TEXTS, formatTargetNames } from '@/hooks/scheduleFormat';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import type { Form } from '@/hooks/useForm';

function ExportFailureBanner({ failure }: { failure: ExportFailure }): ReactNode {
  const { cause, remedy } = EXPORT_FAILURE_TEXTS[failure];
  return (
    <Banner color="danger" icon="alert-circle-outline" title={`Export failed: ${cause}`} message={remedy} />
  );
}

interface LightFieldsProps {
  form: Form<ScheduleInput>;
  exportFailure?: ExportFailure | null;
}

export function LightFields({ form, exportFailure }: LightFieldsProps): ReactNode {
  const { values, errors, updateValues } = form;
  const targets = useEngineStatus((status) => status.targets);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { targetIds } = values;

  function includesSource(source: LightSource): boolean {
    return targets.some((target) => target.source === source && targetIds.includes(target.id));
  }

  function closePicker(): void {
    if (!includesSource('hue')) updateValues({ exportToBridge: false });
    setIsPickerOpen(false);
  }

  return (
    <>
      <Row
        icon="bulb-outline"
        iconColor="warning"
        title="Lights"
        subtitle={formatTargetNames(targetIds, targets) || 'None chosen'}
        onPress={() => setIsPickerOpen(true)}
        style={!!errors.targetIds && styles.invalid}
      />
      {!!errors.targetIds && <InlineNote tone="error">{errors.targetIds}</InlineNote>}
      {targetIds.length > 0 && <MissingTargetsNote targetIds={targetIds} />}
      {includesSource('hue') && (
        <SwitchRow
          icon="hardware-chip-outline"
          iconColor="success"
          title="Export to bridge"
          subtitle={`${includesSource('lifx') ? 'Hue lights run' : 'Runs'} even when your phone is off`}
          value={values.exportToBridge}
          onValueChange={(exportToBridge) => updateValues({ exportToBridge })}
        />
      )}
      {exportFailure && <ExportFailureBanner failure={exportFailure} />}
      <TargetPicker
        visible={isPickerOpen}
        targetIds={targetIds}
        onChange={(ids) => updateValues({ targetIds: ids })}
        onClose={closePicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invalid: { borderWidth: 1, borderColor: colors.danger },
});
