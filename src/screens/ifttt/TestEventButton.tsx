import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { colors } from '@/constants/theme';
import type { IftttInput } from '@/domain/ifttt';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import type { Form } from '@/hooks/useForm';

export function TestEventButton({ validateValues }: Pick<Form<IftttInput>, 'validateValues'>): ReactNode {
  const engine = useEngine();
  const [sendTestEvent, isSending] = useCommand('send the test event', async () => {
    const input = validateValues();
    if (!input) return;
    switch (await engine.sendIftttTestEvent(input)) {
      case 'sent':
        return showToast('success', 'Test event sent', `IFTTT received ${input.startEvent}.`);
      case 'unauthorized':
        return showToast('error', "IFTTT didn't accept the key", 'Copy it again from the Webhooks settings.');
      case 'unreachable':
        return showToast('error', "Can't reach IFTTT", 'Check your internet connection.');
    }
  });
  return (
    <Button
      variant="secondary"
      icon="paper-plane"
      color="accent"
      label="Send test event"
      loading={isSending}
      onPress={sendTestEvent}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // A secondary button has the colour of the text fields above it.
  button: { backgroundColor: colors.accentSurface },
});
