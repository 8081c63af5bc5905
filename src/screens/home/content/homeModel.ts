import type { IconName } from '@/components/Icon';
import type { TabParamList } from '@/constants/routes';
import type { ColorName } from '@/constants/theme';
import type { Connection } from '@/domain/connection';
import type { LightColor } from '@/domain/light';
import type { EngineStatus } from '@/engine/engine';
import type { TimeFormat } from '@/hooks/timeFormat';

/** Everything from which Home's content is derived. */
export interface HomeInput extends EngineStatus {
  now: number;
  isOnline: boolean;
  timeFormat: TimeFormat;
  /** The local time of `now`. */
  minuteOfDay: number;
  getAppLabel: (packageName: string | null) => string | null;
}

export type HomeAction =
  | { type: 'openTab'; tab: keyof TabParamList }
  | { type: 'openScreen'; screen: 'AlarmSource' | 'DebugMenu' | 'Permissions' }
  | { type: 'editSchedule'; scheduleId?: string }
  | { type: 'reconnect'; connection: Connection }
  | { type: 'openClockApp'; packageName: string | null }
  | { type: 'requestPermission'; kind: 'batteryExempt' | 'exactAlarms' }
  | { type: 'openNotificationSettings' | 'dismissFailedRun' }
  | { type: 'skipRun' | 'undoSkip'; occurrenceKey: string }
  | { type: 'stopRun'; runId: string };

export interface RowContent {
  key: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown in place of `icon`. */
  lightColor?: LightColor;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  action?: HomeAction;
  button?: { label: string; accessibilityLabel: string; action: HomeAction };
}

export interface BannerContent {
  key: string;
  color: ColorName;
  icon: IconName;
  title: string;
  message: string;
  action?: HomeAction;
  dismissAction?: HomeAction;
}
