import { type ReactNode, useState } from 'react';

import { ProfilePicker } from '@/components/ProfilePicker';
import { ProfileSwatch } from '@/components/ProfileSwatch';
import { Row } from '@/components/Row';
import type { SunriseProfile } from '@/domain/profile';
import { formatProfileDuration } from '@/hooks/profileFormat';
import { joinDetails } from '@/hooks/textFormat';

interface ProfileFieldProps {
  profile: SunriseProfile;
  targetIds: string[];
  onChange: (profileId: string) => void;
}

export function ProfileField({ profile, targetIds, onChange }: ProfileFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Row
        icon="sunny-outline"
        title="Sunrise"
        subtitle={joinDetails(profile.name, formatProfileDuration(profile))}
        trailing={<ProfileSwatch profile={profile} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <ProfilePicker
        visible={isPickerOpen}
        profileId={profile.id}
        testTargetIds={targetIds.length > 0 ? targetIds : undefined}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
