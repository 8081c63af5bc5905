import { type ReactNode, useState } from 'react';

import { ProfilePicker } from '@/components/ProfilePicker';
import { ProfileSwatch } from '@/components/ProfileSwatch';
import { Row } from '@/components/Row';
import { getById } from '@/domain/collections';
import { useEngineStatus } from '@/hooks/useEngineStatus';

interface FollowProfileRowProps {
  profileId: string;
  onChange: (profileId: string) => void;
}

export function FollowProfileRow({ profileId, onChange }: FollowProfileRowProps): ReactNode {
  const profiles = useEngineStatus((status) => status.profiles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const profile = getById(profiles, profileId);
  return (
    <>
      <Row
        grouped
        title="Sunrise"
        titleVariant="body"
        trailing={<ProfileSwatch profile={profile} />}
        value={profile.name}
        onPress={() => setIsPickerOpen(true)}
      />
      <ProfilePicker
        visible={isPickerOpen}
        profileId={profileId}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
