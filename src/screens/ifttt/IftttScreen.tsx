import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { HelpNote } from '@/components/HelpNote';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SelectionRows';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import { type IftttInput, iftttInputSchema } from '@/domain/ifttt';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useForm } from '@/hooks/useForm';

import { KeySection } from './KeySection';
import { TestEventButton } from './TestEventButton';

const EVENT_FIELDS = [
  { name: 'startEvent', label: 'Start event' },
  { name: 'endEvent', label: 'End event' },
] as const;

const inputWithKeySchema = iftttInputSchema.refine(({ key }) => key !== '', {
  path: ['key'],
  message: 'Paste your Webhooks key',
});

export function IftttScreen(): ReactNode {
  const engine = useEngine();
  const { hasKey, ...storedValues } = useEngineStatus((status) => status.ifttt);
  const form = useForm(hasKey ? iftttInputSchema : inputWithKeySchema, { ...storedValues, key: '' });
  const { discardDialogProps, closeScreen } = useDiscardConfirmation(form.hasChanges);

  function validateInput(): IftttInput | null {
    const input = form.validateValues();
    // The invalid field may be scrolled out of view.
    if (!input) showToast('error', 'Check the marked fields');
    return input;
  }

  const [saveIfttt, isSaving] = useCommand('save the IFTTT settings', async () => {
    const input = validateInput();
    if (!input) return;
    await engine.saveIfttt(input);
    showToast('success', 'IFTTT settings saved');
    closeScreen();
  });

  function changeKey(key: string): void {
    const isFirstKey = !hasKey && form.values.key === '';
    form.updateValues(isFirstKey ? { key, enabled: true } : { key });
  }

  /** Keeps unsaved edits of the event names. */
  function resetAfterKeyRemoval(): void {
    form.resetValues({ ...storedValues, key: '', enabled: false });
    form.updateValues({ ...form.values, enabled: false });
  }

  return (
    <StackScreen
      title="IFTTT"
      navigationIcon="close"
      footer={<Button label="Save" loading={isSaving} onPress={saveIfttt} />}
    >
      <SwitchRow
        icon="flash-outline"
        title="Send events"
        subtitle="When a sunrise starts and ends"
        value={form.values.enabled}
        onValueChange={(enabled) => form.updateValues({ enabled })}
      />
      <KeySection
        hasKey={hasKey}
        value={form.values.key}
        error={form.errors.key}
        onChangeText={changeKey}
        onRemoved={resetAfterKeyRemoval}
      />

      <SectionLabel>Event names</SectionLabel>
      {EVENT_FIELDS.map(({ name, label }) => (
        <TextField
          key={name}
          label={label}
          value={form.values[name]}
          error={form.errors[name]}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => form.updateValues({ [name]: text })}
        />
      ))}
      <HelpNote>In your applet, value1 is the trigger, value2 the state and value3 the wake time.</HelpNote>
      <TestEventButton validateValues={validateInput} />
      <DiscardDialog {...discardDialogProps} />
    </StackScreen>
  );
}
