import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineNote } from '@/components/InlineNote';
import type { ScheduleInput } from '@/domain/schedule';
import type { Form } from '@/hooks/useForm';

interface SaveFooterProps {
  errors: Form<ScheduleInput>['errors'];
  isSaving: boolean;
  isExporting: boolean;
  onSave: () => void;
}

/** Names the invalid fields beside the button, because they may be scrolled out of view. */
export function SaveFooter({ errors, isSaving, isExporting, onSave }: SaveFooterProps): ReactNode {
  const invalidFields = [
    errors.weekdays && 'days',
    errors.name && 'name',
    errors.targetIds && 'lights',
  ].filter(Boolean);
  return (
    <>
      {invalidFields.length > 0 && (
        <InlineNote tone="error">{`Not saved. Check the ${invalidFields.join(' and ')}.`}</InlineNote>
      )}
      <Button label={isExporting ? 'Exporting to bridge…' : 'Save'} loading={isSaving} onPress={onSave} />
    </>
  );
}
