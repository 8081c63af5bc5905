import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/TextField';

interface AddressDialogProps {
  visible: boolean;
  error: string | null;
  isProbing: boolean;
  onConnect: (address: string) => void;
  onEdit: () => void;
  onCancel: () => void;
}

export function AddressDialog({
  visible,
  error,
  isProbing,
  onConnect,
  onEdit,
  onCancel,
}: AddressDialogProps): ReactNode {
  const [address, setAddress] = useState('');

  function handleChange(text: string): void {
    setAddress(text);
    onEdit();
  }

  return (
    <ConfirmDialog
      visible={visible}
      title="Bridge address"
      message="The Hue app shows it in your bridge's settings."
      confirmLabel="Connect"
      loading={isProbing}
      onConfirm={() => onConnect(address)}
      onCancel={onCancel}
    >
      <TextField
        label="IP address"
        placeholder="192.168.1.20"
        value={address}
        error={error}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onChangeText={handleChange}
        onSubmitEditing={() => onConnect(address)}
      />
    </ConfirmDialog>
  );
}
