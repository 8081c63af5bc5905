import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParamList } from '@/constants/routes';
import { AlarmSourceScreen } from '@/screens/alarm-source/AlarmSourceScreen';
import { BridgePairingScreen } from '@/screens/bridge-pairing/BridgePairingScreen';
import { BugReportScreen } from '@/screens/bug-report/BugReportScreen';
import { DebugMenuScreen } from '@/screens/debug-menu/DebugMenuScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { RunDetailScreen } from '@/screens/history/RunDetailScreen';
import { IftttScreen } from '@/screens/ifttt/IftttScreen';
import { IntentHelpScreen } from '@/screens/intent-help/IntentHelpScreen';
import { LifxTokenScreen } from '@/screens/lifx-token/LifxTokenScreen';
import { LogViewerScreen } from '@/screens/log-viewer/LogViewerScreen';
import { PermissionsScreen } from '@/screens/permissions/PermissionsScreen';
import { ProfileEditorScreen } from '@/screens/profile-editor/ProfileEditorScreen';
import { ProfilesScreen } from '@/screens/profiles/ProfilesScreen';
import { ScheduleEditorScreen } from '@/screens/schedule-editor/ScheduleEditorScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
      <Stack.Screen name="Profiles" component={ProfilesScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="BridgePairing" component={BridgePairingScreen} />
      <Stack.Screen name="LifxToken" component={LifxTokenScreen} />
      <Stack.Screen name="Ifttt" component={IftttScreen} />
      <Stack.Screen name="IntentHelp" component={IntentHelpScreen} />
      <Stack.Screen name="AlarmSource" component={AlarmSourceScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} />
      <Stack.Screen name="BugReport" component={BugReportScreen} />
      <Stack.Screen name="DebugMenu" component={DebugMenuScreen} />
      <Stack.Screen name="LogViewer" component={LogViewerScreen} />
    </Stack.Navigator>
  );
}
