import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/TextField';
import { profileSchema, type SunriseProfile } from '@/domain/profile';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useForm } from '@/hooks/useForm';

interface RenameProfileDialogProps {
  profile: SunriseProfile;
  onClose: () => void;
}

export function RenameProfileDialog({ profile, onClose }: RenameProfileDialogProps): ReactNode {
  const engine = useEngine();
  const form = useForm(profileSchema, () => profile);
  const [renameProfile, isRenaming] = useCommand('rename the profile', async () => {
    const renamedProfile = form.validateValues();
    if (!renamedProfile) return;
    await engine.saveProfile(renamedProfile);
    onClose();
  });
  return (
    <ConfirmDialog
      visible
      title="Rename profile"
      confirmLabel="Save"
      loading={isRenaming}
      onConfirm={renameProfile}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.updateValues({ name })}
        onSubmitEditing={renameProfile}
      />
    </ConfirmDialog>
  );
}
