import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { InlineNote } from '@/components/InlineNote';
import type { ExportFailure } from '@/domain/bridgeExport';
import type { ScheduleInput } from '@/domain/schedule';
import { EXPORT_FAILURE_TEXTS } from '@/hooks/scheduleFormat';
import type { Form } from '@/hooks/useForm';

interface SaveFooterProps {
  errors: Form<ScheduleInput>['errors'];
  exportFailure?: ExportFailure | null;
  isSaving: boolean;
  isExporting: boolean;
  onSave: () => void;
}

/** States the outcome of a save beside its button, because the field concerned may be scrolled out of view. */
export function SaveFooter({
  errors,
  exportFailure,
  isSaving,
  isExporting,
  onSave,
}: SaveFooterProps): ReactNode {
  const invalidFields = [
    errors.weekdays && 'days',
    errors.name && 'name',
    errors.targetIds && 'lights',
  ].filter(Boolean);
  const failureTexts = exportFailure && EXPORT_FAILURE_TEXTS[exportFailure];
  return (
    <>
      {failureTexts && (
        <Banner
          color="danger"
          icon="alert-circle-outline"
          title={`Export failed: ${failureTexts.cause}`}
          message={`The schedule is saved and runs from your phone. ${failureTexts.remedy}`}
        />
      )}
      {invalidFields.length > 0 && (
        <InlineNote tone="error">{`Not saved. Check the ${invalidFields.join(' and ')}.`}</InlineNote>
      )}
      <Button label={isExporting ? 'Exporting to bridge…' : 'Save'} loading={isSaving} onPress={onSave} />
    </>
  );
}
