import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ProfileOption } from '@/components/ProfilePicker';
import { spacing } from '@/constants/theme';
import { removeById } from '@/domain/collections';
import type { SunriseProfile } from '@/domain/profile';
import { formatProfileUsers } from '@/hooks/profileFormat';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';

interface DeleteProfileDialogProps {
  profile: SunriseProfile;
  initialReplacementId: string;
  onCancel: () => void;
}

export function DeleteProfileDialog({
  profile,
  initialReplacementId,
  onCancel,
}: DeleteProfileDialogProps): ReactNode {
  const engine = useEngine();
  const otherProfiles = useEngineStatus((status) => removeById(status.profiles, profile.id));
  const users = useEngineStatus((status) => formatProfileUsers(profile.id, status));
  const [replacementId, setReplacementId] = useState(initialReplacementId);
  const [deleteProfile, isDeleting] = useCommand('delete the profile', async () => {
    await engine.deleteProfile(profile.id, replacementId);
    showToast('success', 'Profile deleted');
  });

  return (
    <ConfirmDialog
      visible
      title={`Delete “${profile.name}”?`}
      message={
        users ? `It is used by ${users}. Choose the profile to use instead.` : 'No alarm or schedule uses it.'
      }
      confirmLabel={users ? 'Replace and delete' : 'Delete'}
      destructive
      loading={isDeleting}
      onConfirm={deleteProfile}
      onCancel={onCancel}
    >
      {!!users && (
        <View role="radiogroup" style={styles.options}>
          {otherProfiles.map((other) => (
            <ProfileOption
              key={other.id}
              profile={other}
              selectedId={replacementId}
              onSelect={setReplacementId}
            />
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.lg },
});
