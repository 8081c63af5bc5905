import { type ReactNode, useState } from 'react';

import { MenuButton } from '@/components/MenuButton';
import type { SunriseProfile } from '@/domain/profile';
import { getUnusedProfileName } from '@/hooks/profileFormat';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { DeleteProfileDialog } from './DeleteProfileDialog';
import { RenameProfileDialog } from './RenameProfileDialog';

/** The menu button of a profile, with the dialogs that it opens. */
export function ProfileMenu({ profile }: { profile: SunriseProfile }): ReactNode {
  const engine = useEngine();
  const { createId } = useDependencies();
  const profiles = useEngineStatus((status) => status.profiles);
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const replacement = profiles.find(({ id }) => id !== profile.id);

  const [duplicateProfile] = useCommand('duplicate the profile', () =>
    engine.saveProfile({ ...profile, id: createId(), name: getUnusedProfileName(profile.name, profiles) }),
  );

  return (
    <>
      <MenuButton
        title={profile.name}
        message={replacement ? undefined : "Your only profile can't be deleted."}
        items={[
          { icon: 'create-outline', title: 'Rename', onPress: () => setOpenDialog('rename') },
          { icon: 'copy-outline', title: 'Duplicate', onPress: duplicateProfile },
          {
            icon: 'trash-outline',
            title: 'Delete',
            destructive: true,
            disabled: !replacement,
            onPress: () => setOpenDialog('delete'),
          },
        ]}
      />
      {openDialog === 'rename' && <RenameProfileDialog profile={profile} onClose={closeDialog} />}
      {openDialog === 'delete' && replacement && (
        <DeleteProfileDialog profile={profile} initialReplacementId={replacement.id} onCancel={closeDialog} />
      )}
    </>
  );
}
