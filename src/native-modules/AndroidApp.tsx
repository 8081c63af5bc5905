import type { ComponentProps, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';

export function AndroidApp(props: ComponentProps<typeof App>): ReactElement {
  return (
    <SafeAreaProvider>
      <App {...props} />
    </SafeAreaProvider>
  );
}
