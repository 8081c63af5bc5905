import type { ReactNode } from 'react';

import { HelpNote } from '@/components/HelpNote';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { SettingSwitchRow } from '@/components/SettingSwitchRow';
import { StackScreen } from '@/components/StackScreen';
import type { StackScreenProps } from '@/constants/routes';
import { joinDetails } from '@/hooks/textFormat';
import { useDependencies } from '@/hooks/useDependencies';

export function DebugMenuScreen({ navigation }: StackScreenProps<'DebugMenu'>): ReactNode {
  const { clock, deviceInfo } = useDependencies();
  return (
    <StackScreen title="Debug menu">
      <SettingSwitchRow settingKey="iftttOnlyMode" icon="flash-outline" title="IFTTT / Tasker only mode" />
      <HelpNote>
        Use Foredawn without Hue or LIFX. Each sunrise sends only its IFTTT events and broadcasts, and your
        lights stay as they are.
      </HelpNote>

      <SectionLabel>Diagnostics</SectionLabel>
      <Row
        icon="reader-outline"
        title="Log"
        subtitle="What Foredawn did in the background"
        onPress={() => navigation.navigate('LogViewer')}
      />
      <Row
        icon="phone-portrait-outline"
        iconColor="textSecondary"
        title={`${deviceInfo.manufacturer} ${deviceInfo.model}`}
        subtitle={joinDetails(`Android ${deviceInfo.androidVersion}`, clock.getTimeZoneId())}
      />
    </StackScreen>
  );
}
