import type { ReactNode } from 'react';

import type { AppSettings } from '@/domain/settings';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import type { RowProps } from './Row';
import { SwitchRow } from './SelectionRows';

interface SettingSwitchRowProps extends Pick<RowProps, 'icon' | 'title' | 'subtitle'> {
  settingKey: keyof AppSettings;
}

/** A switch that stores one flag of `AppSettings` as soon as it is pressed. */
export function SettingSwitchRow({ settingKey, ...rowProps }: SettingSwitchRowProps): ReactNode {
  const engine = useEngine();
  const value = useEngineStatus((status) => status.settings[settingKey]);
  const [updateSetting] = useCommand('change the setting', (nextValue: boolean) =>
    engine.updateSettings({ [settingKey]: nextValue }),
  );
  return <SwitchRow {...rowProps} value={value} onValueChange={updateSetting} />;
}
