import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { SunriseProfile } from '@/domain/profile';
import { formatProfileSummary } from '@/hooks/profileFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { Button } from './Button';
import { ProfileSwatch } from './ProfileSwatch';
import { RadioRow } from './SelectionRows';
import { Sheet } from './Sheet';

interface ProfileOptionProps {
  profile: SunriseProfile;
  selectedId: string;
  onSelect: (profileId: string) => void;
}

export function ProfileOption({ profile, selectedId, onSelect }: ProfileOptionProps): ReactNode {
  return (
    <RadioRow
      title={profile.name}
      subtitle={formatProfileSummary(profile)}
      leading={<ProfileSwatch profile={profile} />}
      selected={profile.id === selectedId}
      onSelect={() => onSelect(profile.id)}
    />
  );
}

interface ProfilePickerProps {
  visible: boolean;
  profileId: string;
  /** The targets on which the profile editor plays a test. Defaults to the follow targets. */
  testTargetIds?: string[];
  onSelect: (profileId: string) => void;
  onClose: () => void;
}

export function ProfilePicker({
  visible,
  profileId,
  testTargetIds,
  onSelect,
  onClose,
}: ProfilePickerProps): ReactNode {
  const navigation = useAppNavigation();
  const profiles = useEngineStatus((status) => status.profiles);
  return (
    <Sheet
      visible={visible}
      title="Sunrise profile"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {profiles.map((profile) => (
        <ProfileOption key={profile.id} profile={profile} selectedId={profileId} onSelect={onSelect} />
      ))}
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="options-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('ProfileEditor', { profileId, testTargetIds })}
        />
        <Button
          variant="text"
          icon="albums-outline"
          label="All profiles"
          onPress={() => navigation.navigate('Profiles')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginBottom: -spacing.sm,
  },
});
