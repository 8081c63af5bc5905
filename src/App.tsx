import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Toasts } from '@/components/Toasts';
import { colors } from '@/constants/theme';
import { DependenciesContext } from '@/context/DependenciesContext';
import { EngineContext } from '@/context/EngineContext';
import type { LoadEngine } from '@/engine/engine';
import { useEngineLoader } from '@/hooks/useEngineLoader';
import { useRefreshOnResume } from '@/hooks/useRefreshOnResume';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { AppDependencies } from '@/platform/dependencies';
import { AppErrorScreen } from '@/screens/app-error/AppErrorScreen';
import { ErrorBoundary } from '@/screens/app-error/ErrorBoundary';
import { LoadingScreen } from '@/screens/loading/LoadingScreen';
import { PermissionGate } from '@/screens/permission-gate/PermissionGate';

interface AppProps {
  dependencies: AppDependencies;
  loadEngine: LoadEngine;
}

function GatedNavigation(): ReactNode {
  useRefreshOnResume();
  return (
    <PermissionGate>
      <AppNavigation />
    </PermissionGate>
  );
}

function AppContent({ loadEngine }: Pick<AppProps, 'loadEngine'>): ReactNode {
  const state = useEngineLoader(loadEngine);
  if (state.type === 'loading') return <LoadingScreen />;
  if (state.type === 'failed')
    return <AppErrorScreen kind="database" error={state.error} onRetry={state.retryLoad} />;
  return (
    <EngineContext value={state.engine}>
      <ErrorBoundary onError={(error) => state.engine.logError('render', error)}>
        <GatedNavigation />
      </ErrorBoundary>
    </EngineContext>
  );
}

/** The entry point must provide the safe area insets and frame. */
export function App({ dependencies, loadEngine }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <DependenciesContext value={dependencies}>
        <AppContent loadEngine={loadEngine} />
      </DependenciesContext>
      <Toasts />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
