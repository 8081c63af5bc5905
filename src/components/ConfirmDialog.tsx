import type { ReactNode } from 'react';

import type { DiscardDialogProps } from '@/hooks/useDiscardConfirmation';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** True while the confirmed command is running. */
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const actions = (
    <>
      <Button variant="text" color="textBody" label={cancelLabel} onPress={onCancel} />
      <Button
        variant="text"
        color={destructive ? 'danger' : 'accent'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
    </>
  );
  return <Dialog actions={actions} onDismiss={onCancel} {...dialogProps} />;
}

export function DiscardDialog(props: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="Your changes haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  );
}
