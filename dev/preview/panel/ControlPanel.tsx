import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

import { previewController } from '../previewController';
import { type EnvironmentProps, reportError } from '../previewStore';
import { AlarmSection } from './AlarmSection';
import { AutomationSection } from './AutomationSection';
import { ClockSection } from './ClockSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection, PhoneSection } from './PhoneSections';
import { RoomLights } from './RoomLights';
import { FaultsSection, ServicesSection } from './ServiceSections';
import { Chip } from './controls';

export function ControlPanel({ environment }: EnvironmentProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <AppText variant="heading" style={styles.title}>
          Foredawn preview
        </AppText>
        <Chip label="Fresh install" onPress={() => previewController.resetEnvironment().catch(reportError)} />
        <Chip label="Load demo home" onPress={() => previewController.loadDemoHome().catch(reportError)} />
      </View>
      <RoomLights environment={environment} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <ClockSection environment={environment} />
          <AlarmSection environment={environment} />
          <NotificationsSection environment={environment} />
          <PhoneSection environment={environment} />
        </View>
        <View style={styles.column}>
          <ServicesSection environment={environment} />
          <FaultsSection environment={environment} />
          <PermissionsSection environment={environment} />
          <AutomationSection environment={environment} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: spacing.sm },
});
