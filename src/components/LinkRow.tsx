import type { ReactNode } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';

import { Row } from './Row';

/** A `grouped` row that opens `url` in the browser. */
export function LinkRow({ title, url }: { title: string; url: string }): ReactNode {
  const { installedApps } = useDependencies();
  const [openUrl] = useCommand('open the browser', () => installedApps.openUrl(url));
  return (
    <Row
      grouped
      role="link"
      icon="open-outline"
      title={title}
      titleColor="accent"
      chevron={false}
      onPress={openUrl}
    />
  );
}
