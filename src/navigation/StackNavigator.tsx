import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParamList } from '@/constants/routes';
import { BridgePairingScreen } from '@/screens/bridge-pairing/BridgePairingScreen';
import { LifxTokenScreen } from '@/screens/lifx-token/LifxTokenScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BridgePairing" component={BridgePairingScreen} />
      <Stack.Screen name="LifxToken" component={LifxTokenScreen} />
    </Stack.Navigator>
  );
}
