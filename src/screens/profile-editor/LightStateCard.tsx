import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { ColorDot } from '@/components/ColorDot';
import { Reveal } from '@/components/Reveal';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Slider } from '@/components/Slider';
import { lightColors, spacing } from '@/constants/theme';
import { PROFILE_RANGES } from '@/domain/profile';
import { formatLightColor } from '@/hooks/textFormat';
import { useLiveState } from '@/hooks/useLiveValue';

import { type ProfileDraft, ProfileSlider } from './ProfileSlider';

const KELVIN_STEP = 50;

const MODE_OPTIONS = [
  { value: 'red', label: 'Red' },
  { value: 'kelvin', label: 'White' },
] as const;

interface LightStateCardProps {
  title: string;
  colorField: 'startColor' | 'endColor';
  brightnessField: 'startBri' | 'endBri';
  draft: ProfileDraft;
}

function LiveColorDot({ colorField, draft }: Pick<LightStateCardProps, 'colorField' | 'draft'>): ReactNode {
  const { mode, kelvin } = useLiveState(draft.liveProfile, draft.profile)[colorField];
  return <ColorDot color={mode === 'red' ? 'red' : kelvin} />;
}

/** Edits the colour and brightness at one end of the sunrise. */
export function LightStateCard({
  title,
  colorField,
  brightnessField,
  draft,
}: LightStateCardProps): ReactNode {
  const { profile, liveProfile, updateProfile } = draft;
  const color = profile[colorField];

  const previewKelvin = (kelvin: number): void => {
    'worklet';
    liveProfile.set({ ...liveProfile.get(), [colorField]: { mode: 'kelvin', kelvin } });
  };

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card padded={false}>
        <View style={styles.colorRow}>
          <LiveColorDot colorField={colorField} draft={draft} />
          <AppText aria-hidden style={styles.colorTitle}>
            Colour
          </AppText>
          <SegmentedControl
            accessibilityLabel={`${title} colour`}
            options={MODE_OPTIONS}
            value={color.mode}
            onValueChange={(mode) => updateProfile({ [colorField]: { ...color, mode } })}
          />
        </View>
        <Divider />
        <Reveal visible={color.mode === 'kelvin'}>
          <Slider
            title="Temperature"
            accessibilityLabel={`${title} temperature`}
            range={PROFILE_RANGES.kelvin}
            step={KELVIN_STEP}
            trackColors={lightColors.kelvinColors}
            value={color.kelvin}
            formatValue={formatLightColor}
            onSlide={previewKelvin}
            onValueChange={(kelvin) => updateProfile({ [colorField]: { ...color, kelvin } })}
          />
        </Reveal>
        <ProfileSlider field={brightnessField} draft={draft} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  colorRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  colorTitle: { flexGrow: 1 },
});
