import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngine } from '@/hooks/useEngine';
import { useReconnect } from '@/hooks/useReconnect';

import type { HomeAction } from './content/homeModel';

const OPERATIONS: Partial<Record<HomeAction['type'], string>> = {
  openClockApp: 'open your clock app',
  dismissFailedRun: 'dismiss the error',
  skipRun: 'skip the sunrise',
  undoSkip: 'undo the skip',
  stopRun: 'stop the sunrise',
};

/** Returns the press handler that performs `action`, or undefined without one. */
export function useHomeAction(action: HomeAction | undefined): (() => void) | undefined {
  const engine = useEngine();
  const navigation = useAppNavigation();
  const reconnect = useReconnect();
  const { installedApps, permissions } = useDependencies();

  const [performAction] = useCommand((action && OPERATIONS[action.type]) ?? 'open the settings', async () => {
    switch (action?.type) {
      case 'openTab':
        return navigation.navigate('Tabs', { screen: action.tab });
      case 'openScreen':
        return navigation.navigate(action.screen);
      case 'editSchedule':
        return navigation.navigate('ScheduleEditor', { scheduleId: action.scheduleId });
      case 'reconnect':
        return reconnect(action.connection);
      case 'openClockApp':
        return installedApps.openClockApp(action.packageName);
      case 'requestPermission':
        await permissions.requestPermission(action.kind);
        return engine.refreshPermissions();
      case 'openNotificationSettings':
        return permissions.openNotificationSettings();
      case 'dismissFailedRun':
        return engine.dismissFailedRun();
      case 'skipRun':
        return engine.skipRun(action.occurrenceKey);
      case 'undoSkip':
        return engine.undoSkip(action.occurrenceKey);
      case 'stopRun':
        return engine.stopRun(action.runId);
    }
  });

  return action && performAction;
}
