import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { InlineNote } from '@/components/InlineNote';
import { ProfileSwatch } from '@/components/ProfileSwatch';
import { Row } from '@/components/Row';
import { StackScreen } from '@/components/StackScreen';
import { spacing } from '@/constants/theme';
import type { SunriseProfile } from '@/domain/profile';
import { formatProfileSummary, formatProfileUsers } from '@/hooks/profileFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { ProfileMenu } from './ProfileMenu';

function ProfileRow({ profile }: { profile: SunriseProfile }): ReactNode {
  const navigation = useAppNavigation();
  const users = useEngineStatus((status) => formatProfileUsers(profile.id, status));
  return (
    <Row
      leading={<ProfileSwatch profile={profile} />}
      title={profile.name}
      subtitle={`${formatProfileSummary(profile)}\n${users ? `Used by ${users}` : 'Not in use'}`}
      action={<ProfileMenu profile={profile} />}
      onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
    />
  );
}

export function ProfilesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const profiles = useEngineStatus((status) => status.profiles);
  return (
    <StackScreen
      title="Sunrise profiles"
      footer={
        <Button icon="add" label="New profile" onPress={() => navigation.navigate('ProfileEditor', {})} />
      }
    >
      {profiles.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} />
      ))}
      <InlineNote style={styles.note}>
        A profile sets how a sunrise looks. Choose one for your alarm or a schedule on the Schedules tab.
      </InlineNote>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
});
