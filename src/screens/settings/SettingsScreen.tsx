import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { StatusDot } from '@/components/StatusDot';
import { TabScreen } from '@/components/TabScreen';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { getSettingValues } from './settingValues';

export function SettingsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { deviceInfo } = useDependencies();
  const values = useEngineStatus(getSettingValues);
  return (
    <TabScreen title="Settings">
      <SectionLabel>Sunrise</SectionLabel>
      <Row
        icon="sunny-outline"
        title="Profiles"
        value={values.profiles}
        onPress={() => navigate('Profiles')}
      />
      <Row
        icon="time-outline"
        title="History"
        value={values.history}
        trailing={!!values.history && <StatusDot color="danger" />}
        onPress={() => navigate('History')}
      />
      <Row
        icon="alarm-outline"
        title="Alarm source"
        value={values.alarmSource}
        onPress={() => navigate('AlarmSource')}
      />

      <SectionLabel>Automation</SectionLabel>
      <Row
        icon="flash-outline"
        iconColor="twilight"
        title="IFTTT"
        value={values.ifttt}
        onPress={() => navigate('Ifttt')}
      />
      <Row
        icon="swap-horizontal"
        iconColor="twilight"
        title="Tasker and Automate"
        value={values.intents}
        onPress={() => navigate('IntentHelp')}
      />

      <SectionLabel>Help</SectionLabel>
      <Row
        icon="shield-checkmark-outline"
        iconColor={values.hasAllPermissions ? 'success' : 'warning'}
        title="Permissions and battery"
        subtitle={values.permissions}
        subtitleColor={values.hasAllPermissions ? 'textSecondary' : 'warning'}
        onPress={() => navigate('Permissions')}
      />
      <Row
        icon="bug-outline"
        iconColor="textBody"
        title="Report a bug"
        onPress={() => navigate('BugReport')}
      />
      <Row
        icon="construct-outline"
        iconColor="textBody"
        title="Debug menu"
        value={values.debugMenu}
        onPress={() => navigate('DebugMenu')}
      />

      <AppText variant="footnote" color="textSecondary" align="center" style={styles.version}>
        {`Foredawn ${deviceInfo.appVersion}`}
      </AppText>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.sm },
});
