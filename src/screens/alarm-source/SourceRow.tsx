import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SelectionRows';
import { NON_CLOCK_PACKAGES } from '@/domain/alarmSource';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';

export function SourceRow({ packageName }: { packageName: string }): ReactNode {
  const engine = useEngine();
  const { installedApps } = useDependencies();
  const ignoredPackages = useEngineStatus((status) => status.follow.ignoredPackages);
  const title = installedApps.getAppLabel(packageName) ?? packageName;
  const isFollowed = !ignoredPackages.includes(packageName);

  const [setFollowed] = useCommand('change the alarm source', (followed: boolean) => {
    const otherPackages = ignoredPackages.filter((name) => name !== packageName);
    return engine.updateFollow({
      ignoredPackages: followed ? otherPackages : [...otherPackages, packageName],
    });
  });

  if (NON_CLOCK_PACKAGES.includes(packageName)) {
    return <Row title={title} titleColor="textSecondary" subtitle="Not a clock app, so always ignored" />;
  }
  return (
    <SwitchRow
      title={title}
      subtitle={isFollowed ? 'Its alarms start a sunrise' : 'Ignored'}
      value={isFollowed}
      onValueChange={setFollowed}
    />
  );
}
