import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SunriseProfile } from '@/domain/profile';

import { HorizontalGradient } from './HorizontalGradient';
import { getProfileGradient } from './lightColor';

const SWATCH_HEIGHT = 14;

export function ProfileSwatch({ profile }: { profile: SunriseProfile }): ReactNode {
  return <HorizontalGradient colors={getProfileGradient(profile)} style={styles.swatch} />;
}

const styles = StyleSheet.create({
  swatch: { width: 44, height: SWATCH_HEIGHT, borderRadius: SWATCH_HEIGHT / 2 },
});
