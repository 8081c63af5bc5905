import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SwitchIndicator } from '@/components/Switch';
import { landscapeColors, radii, spacing } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import type { GateStep } from './gateSteps';

/** Shows what the user will see in Android once the permission is granted. */
export function GateIllustration({ step }: { step: GateStep }): ReactNode {
  const { formatTimeOfDay } = useTimeFormat();
  const contents: Record<GateStep, { icon: IconName; text: string }> = {
    overlay: { icon: 'layers', text: 'Display over other apps' },
    notifications: { icon: 'sunny', text: `Next sunrise ${formatTimeOfDay('06:30')}` },
    batteryExempt: { icon: 'battery-charging', text: 'Unrestricted battery use' },
  };
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.card}>
        <Icon name={contents[step].icon} color="accent" />
        <View style={styles.texts}>
          <AppText variant="caption" color="textBody">
            Foredawn
          </AppText>
          <AppText variant="row">{contents[step].text}</AppText>
        </View>
        {step === 'overlay' && <SwitchIndicator value />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, paddingTop: spacing.xl },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: landscapeColors.scrim,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
