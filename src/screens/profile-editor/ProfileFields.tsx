import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { InlineNote } from '@/components/InlineNote';
import { Reveal } from '@/components/Reveal';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SelectionRows';
import { cardNoteStyle } from '@/components/cardNoteStyle';
import { spacing } from '@/constants/theme';

import { LightStateCard } from './LightStateCard';
import { type ProfileDraft, ProfileSlider } from './ProfileSlider';

export function ProfileFields({ draft }: { draft: ProfileDraft }): ReactNode {
  const { profile, updateProfile } = draft;
  return (
    <View style={styles.fields}>
      <SectionLabel>Timing</SectionLabel>
      <Card padded={false}>
        <ProfileSlider field="offsetMin" draft={draft} />
        <ProfileSlider field="durationMin" draft={draft} />
        {profile.durationMin === 0 && (
          <InlineNote style={cardNoteStyle}>
            No fade: the lights come on at the end colour and brightness.
          </InlineNote>
        )}
      </Card>
      <LightStateCard title="Start" colorField="startColor" brightnessField="startBri" draft={draft} />
      <LightStateCard title="End" colorField="endColor" brightnessField="endBri" draft={draft} />
      <SectionLabel>Before and after</SectionLabel>
      <Card padded={false}>
        <SwitchRow
          grouped
          icon="moon-outline"
          iconColor="twilight"
          title="Twilight"
          subtitle="Blue light before the sunrise"
          value={profile.twilightOn}
          onValueChange={(twilightOn) => updateProfile({ twilightOn })}
        />
        <Reveal visible={profile.twilightOn}>
          <Divider />
          <ProfileSlider field="twilightMin" draft={draft} />
          <ProfileSlider field="twilightBri" draft={draft} />
        </Reveal>
      </Card>
      <Card padded={false}>
        <SwitchRow
          grouped
          icon="power-outline"
          title="Auto-off"
          subtitle="Lights go off after the alarm"
          value={profile.autoOff}
          onValueChange={(autoOff) => updateProfile({ autoOff })}
        />
        <Reveal visible={profile.autoOff}>
          <Divider />
          <ProfileSlider field="autoOffMin" draft={draft} />
        </Reveal>
      </Card>
      <InlineNote style={styles.footnote}>
        White-only lights skip twilight and show red as their warmest white.
      </InlineNote>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  footnote: { marginTop: spacing.sm },
});
