import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/ConfirmDialog';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import type { StackScreenProps } from '@/constants/routes';
import { colors, spacing } from '@/constants/theme';
import { createDefaultProfile, profileSchema } from '@/domain/profile';
import { getUnusedProfileName } from '@/hooks/profileFormat';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEngine } from '@/hooks/useEngine';
import { useForm } from '@/hooks/useForm';
import { useLiveValue } from '@/hooks/useLiveValue';

import { EarlyAutoOffNote } from './EarlyAutoOffNote';
import { ProfileFields } from './ProfileFields';
import { ProfilePreview } from './ProfilePreview';
import { TestButton, TestStatus } from './ProfileTest';

/** The preview stays in view while the sliders scroll under it. */
const PREVIEW_INDEX = 1;

export function ProfileEditorScreen({ route }: StackScreenProps<'ProfileEditor'>): ReactNode {
  const { profileId, testTargetIds } = route.params;
  const engine = useEngine();
  const { createId } = useDependencies();
  const scrollViewRef = useRef<ScrollView>(null);
  const form = useForm(profileSchema, () => {
    const { profiles } = engine.statusStore.getState();
    const storedProfile = profiles.find(({ id }) => id === profileId);
    return (
      storedProfile ?? {
        ...createDefaultProfile(createId()),
        name: getUnusedProfileName('My sunrise', profiles),
      }
    );
  });
  const { values: profile, updateValues: updateProfile } = form;
  const liveProfile = useLiveValue(profile);
  const { discardDialogProps, closeScreen } = useDiscardConfirmation(form.hasChanges);

  const [saveProfile, isSaving] = useCommand('save the profile', async () => {
    const validProfile = form.validateValues();
    // Only the name can be invalid, and its field is at the top.
    if (!validProfile) return scrollViewRef.current?.scrollTo({ y: 0 });
    await engine.saveProfile(validProfile);
    showToast('success', 'Profile saved');
    closeScreen();
  });

  return (
    <StackScreen
      title={profileId ? 'Edit profile' : 'New profile'}
      navigationIcon="close"
      scrollable={false}
      action={<TestButton profile={profile} targetIds={testTargetIds} />}
      footer={
        <>
          <EarlyAutoOffNote profile={profile} />
          <TestStatus />
          <Button label="Save" loading={isSaving} onPress={saveProfile} />
        </>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickyHeaderIndices={[PREVIEW_INDEX]}
        contentContainerStyle={styles.content}
      >
        <TextField
          label="Name"
          enterKeyHint="done"
          value={profile.name}
          error={form.errors.name}
          onChangeText={(name) => updateProfile({ name })}
        />
        <View style={styles.preview}>
          <ProfilePreview profile={profile} liveProfile={liveProfile} />
        </View>
        <ProfileFields draft={{ profile, liveProfile, updateProfile }} />
      </ScrollView>
      <DiscardDialog {...discardDialogProps} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: 0 },
  preview: { paddingVertical: spacing.sm, backgroundColor: colors.background },
});
