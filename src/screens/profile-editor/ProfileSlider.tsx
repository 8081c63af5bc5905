import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { Slider, type SliderProps } from '@/components/Slider';
import { PROFILE_RANGES, type SunriseProfile } from '@/domain/profile';
import { formatMinutes } from '@/hooks/profileFormat';
import { formatPercent } from '@/hooks/textFormat';

export interface ProfileDraft {
  profile: SunriseProfile;
  /** `profile` with the value of the slider that is being dragged. */
  liveProfile: SharedValue<SunriseProfile>;
  updateProfile: (changes: Partial<SunriseProfile>) => void;
}

type NumberField = keyof typeof PROFILE_RANGES & keyof SunriseProfile;

const FIELD_TEXTS: Record<NumberField, Pick<SliderProps, 'title' | 'accessibilityLabel' | 'formatValue'>> = {
  offsetMin: { title: 'Start before alarm', formatValue: formatMinutes },
  durationMin: { title: 'Duration', formatValue: formatMinutes },
  startBri: { title: 'Brightness', accessibilityLabel: 'Start brightness', formatValue: formatPercent },
  endBri: { title: 'Brightness', accessibilityLabel: 'End brightness', formatValue: formatPercent },
  twilightMin: { title: 'Duration', accessibilityLabel: 'Twilight duration', formatValue: formatMinutes },
  twilightBri: { title: 'Brightness', accessibilityLabel: 'Twilight brightness', formatValue: formatPercent },
  autoOffMin: { title: 'Switch off after alarm', formatValue: formatMinutes },
};

export function ProfileSlider({ field, draft }: { field: NumberField; draft: ProfileDraft }): ReactNode {
  const { profile, liveProfile, updateProfile } = draft;

  const previewValue = (value: number): void => {
    'worklet';
    liveProfile.set({ ...liveProfile.get(), [field]: value });
  };

  return (
    <Slider
      {...FIELD_TEXTS[field]}
      range={PROFILE_RANGES[field]}
      value={profile[field]}
      onSlide={previewValue}
      onValueChange={(value) => updateProfile({ [field]: value })}
    />
  );
}
