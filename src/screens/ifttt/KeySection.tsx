import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InstructionsCard } from '@/components/InstructionsCard';
import { LinkRow } from '@/components/LinkRow';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';

const WEBHOOKS_PAGE_URL = 'https://ifttt.com/maker_webhooks';
const KEY_STEPS = [
  'Open the Webhooks service on IFTTT. It needs an IFTTT Pro plan.',
  'In its settings, copy the key or the whole address.',
  'Create an applet that starts with “Receive a web request” and one of the event names below.',
];

interface KeySectionProps {
  hasKey: boolean;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onRemoved: () => void;
}

interface StoredKeyCardProps extends Pick<KeySectionProps, 'onRemoved'> {
  onReplace: () => void;
}

function StoredKeyCard({ onReplace, onRemoved }: StoredKeyCardProps): ReactNode {
  const engine = useEngine();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [removeKey] = useCommand('remove the key', async () => {
    setIsDialogVisible(false);
    await engine.removeIftttKey();
    onRemoved();
  });
  return (
    <Card padded={false}>
      <Row
        grouped
        icon="lock-closed-outline"
        iconColor="success"
        title="Webhooks key saved"
        subtitle="Encrypted, and never shown again"
      />
      <Divider />
      <View style={styles.buttons}>
        <Button variant="text" label="Replace key" onPress={onReplace} style={styles.button} />
        <Button
          variant="text"
          color="danger"
          label="Remove key"
          onPress={() => setIsDialogVisible(true)}
          style={styles.button}
        />
      </View>
      <ConfirmDialog
        visible={isDialogVisible}
        title="Remove the key?"
        message="Foredawn stops sending events to IFTTT. Your event names are kept."
        confirmLabel="Remove"
        destructive
        onConfirm={removeKey}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Card>
  );
}

export function KeySection({ hasKey, onRemoved, ...fieldProps }: KeySectionProps): ReactNode {
  const [isReplacing, setIsReplacing] = useState(false);
  if (hasKey && !isReplacing)
    return <StoredKeyCard onReplace={() => setIsReplacing(true)} onRemoved={onRemoved} />;
  return (
    <>
      <TextField
        secret
        label="Webhooks key"
        placeholder={hasKey ? 'Paste the new key' : 'Paste the key or address'}
        autoFocus={isReplacing}
        {...fieldProps}
      />
      <InstructionsCard icon="help-circle-outline" title="Where to get the key" steps={KEY_STEPS}>
        <LinkRow title="Open IFTTT Webhooks" url={WEBHOOKS_PAGE_URL} />
      </InstructionsCard>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
