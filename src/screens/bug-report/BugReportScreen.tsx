import { type ReactNode, useState } from 'react';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { HelpNote } from '@/components/HelpNote';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SelectionRows';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import { joinDetails } from '@/hooks/textFormat';
import { useDependencies } from '@/hooks/useDependencies';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useForm } from '@/hooks/useForm';
import { useShareBugReport } from '@/hooks/useShareBugReport';

const reportSchema = z.object({
  description: z.string().trim().min(1, 'Describe what went wrong'),
  includeLog: z.boolean(),
});

export function BugReportScreen(): ReactNode {
  const { deviceInfo } = useDependencies();
  const form = useForm(reportSchema, { description: '', includeLog: true });
  const { description, includeLog } = form.values;
  // Android does not report whether the share sheet was cancelled, so the screen stays open with its text.
  const [sharedDescription, setSharedDescription] = useState('');
  const [shareReport, isSharing] = useShareBugReport(() => setSharedDescription(description));
  const { discardDialogProps } = useDiscardConfirmation(description !== sharedDescription);

  function submitReport(): void {
    const input = form.validateValues();
    if (input) void shareReport(input);
  }

  return (
    <StackScreen
      title="Report a bug"
      footer={<Button icon="share-social" label="Share report" loading={isSharing} onPress={submitReport} />}
    >
      <TextField
        multiline
        label="What happened?"
        placeholder="What did you expect, and what did your lights do instead?"
        value={description}
        error={form.errors.description}
        onChangeText={(text) => form.updateValues({ description: text })}
      />
      <SectionLabel>Also in the report</SectionLabel>
      <SwitchRow
        icon="reader-outline"
        title="Attach the log"
        subtitle="Recent sunrises, with their times and light names"
        value={includeLog}
        onValueChange={(value) => form.updateValues({ includeLog: value })}
      />
      <Row
        icon="phone-portrait-outline"
        title="Phone and permissions"
        subtitle={joinDetails(
          deviceInfo.model,
          `Android ${deviceInfo.androidVersion}`,
          `Foredawn ${deviceInfo.appVersion}`,
        )}
      />
      <HelpNote icon="lock-closed-outline">
        Tokens and keys are never included. You choose who receives the report.
      </HelpNote>
      <DiscardDialog {...discardDialogProps} />
    </StackScreen>
  );
}
