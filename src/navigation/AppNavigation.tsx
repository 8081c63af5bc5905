import {
  DarkTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import type { StackParamList } from '@/constants/routes';
import { colors } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import type { NotificationDestination } from '@/platform/notifier';

import { StackNavigator } from './StackNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
};

const DESTINATION_TABS = { home: 'Home', lights: 'Lights', schedules: 'Schedules' } as const;

function openDestination(
  navigation: NavigationContainerRef<StackParamList>,
  destination: NotificationDestination,
): void {
  if (destination.screen === 'runDetail') navigation.navigate('RunDetail', { runId: destination.runId });
  else navigation.navigate('Tabs', { screen: DESTINATION_TABS[destination.screen] }, { pop: true });
}

export function AppNavigation(): ReactNode {
  const { notificationPresses } = useDependencies();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    return notificationPresses.addPressListener((destination) => openDestination(navigationRef, destination));
  }, [isReady, navigationRef, notificationPresses]);

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} onReady={() => setIsReady(true)}>
      <StackNavigator />
    </NavigationContainer>
  );
}
