import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Schedules: undefined;
  Lights: undefined;
  Settings: undefined;
};

/** A screen whose optional id is absent creates a new item. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  ScheduleEditor: { scheduleId?: string };
  Profiles: undefined;
  /** "Test profile" plays on `testTargetIds`, or on the follow targets without them. */
  ProfileEditor: { profileId?: string; testTargetIds?: string[] };
  BridgePairing: { bridgeId?: string };
  LifxToken: { accountId?: string };
  Ifttt: undefined;
  IntentHelp: undefined;
  AlarmSource: undefined;
  Permissions: undefined;
  History: undefined;
  RunDetail: { runId: string };
  BugReport: undefined;
  DebugMenu: undefined;
  LogViewer: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
