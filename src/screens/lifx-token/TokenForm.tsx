import { type ReactNode, useState } from 'react';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { HelpNote } from '@/components/HelpNote';
import { LinkRow } from '@/components/LinkRow';
import { NumberedSteps } from '@/components/NumberedSteps';
import { SectionLabel } from '@/components/SectionLabel';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import type { LifxAccount } from '@/domain/connection';
import { nameSchema } from '@/domain/name';
import { useCommand } from '@/hooks/useCommand';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEngine } from '@/hooks/useEngine';
import { useForm } from '@/hooks/useForm';

const TOKEN_PAGE_URL = 'https://cloud.lifx.com/settings';
const TOKEN_STEPS = [
  'Sign in at cloud.lifx.com/settings with the account of your LIFX app.',
  'Generate a new token, and name it Foredawn.',
  'Copy the token and paste it above.',
];
const REQUEST_ERRORS = {
  unauthorized: 'This token is unauthorized. Check that you copied all of it, or generate a new one.',
  offline: "Can't reach LIFX. Check your internet connection and try again.",
};

const accountSchema = z.object({ token: z.string().trim().min(1, 'Paste your token'), label: nameSchema });

interface TokenFormProps {
  title: string;
  /** The account whose token is replaced. */
  account: LifxAccount | undefined;
  onSaved: (accountId: string) => void;
}

export function TokenForm({ title, account, onSaved }: TokenFormProps): ReactNode {
  const engine = useEngine();
  const form = useForm(accountSchema, { token: '', label: account?.label ?? '' });
  const [requestError, setRequestError] = useState<string | null>(null);
  const { discardDialogProps } = useDiscardConfirmation(form.hasChanges);

  const [saveAccount, isChecking] = useCommand('save the account', async () => {
    const input = form.validateValues();
    if (!input) return;
    setRequestError(null);
    const result = await engine.saveLifxAccount({ ...input, accountId: account?.id ?? null });
    if (result.type === 'saved') onSaved(result.accountId);
    else setRequestError(REQUEST_ERRORS[result.type]);
  });

  function changeToken(token: string): void {
    setRequestError(null);
    form.updateValues({ token });
  }

  return (
    <StackScreen
      title={title}
      footer={
        <Button label={isChecking ? 'Checking…' : 'Connect'} loading={isChecking} onPress={saveAccount} />
      }
    >
      <TextField
        secret
        label="Personal access token"
        placeholder="Paste it here"
        value={form.values.token}
        error={form.errors.token ?? requestError}
        readOnly={isChecking}
        onChangeText={changeToken}
        onSubmitEditing={saveAccount}
      />
      <TextField
        label="Account name (optional)"
        placeholder="For example, Home"
        value={form.values.label}
        error={form.errors.label}
        readOnly={isChecking}
        onChangeText={(label) => form.updateValues({ label })}
        onSubmitEditing={saveAccount}
      />
      <SectionLabel>Where to get a token</SectionLabel>
      <Card padded={false}>
        <NumberedSteps steps={TOKEN_STEPS} />
        <Divider />
        <LinkRow title="Open LIFX Cloud" url={TOKEN_PAGE_URL} />
      </Card>
      <HelpNote icon="lock-closed-outline">
        Your token is encrypted on this phone and sent only to LIFX.
      </HelpNote>
      <DiscardDialog {...discardDialogProps} />
    </StackScreen>
  );
}
