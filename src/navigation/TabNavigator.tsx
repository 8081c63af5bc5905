import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/constants/routes';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LightsScreen } from '@/screens/lights/LightsScreen';
import { SchedulesScreen } from '@/screens/schedules/SchedulesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedules" component={SchedulesScreen} />
      <Tab.Screen name="Lights" component={LightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
