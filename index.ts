import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createEngineLoader } from '@/engine/createEngine';
import { androidDependencies } from '@/native-modules/androidDependencies';
import { registerHeadlessTasks } from '@/native-modules/headlessTasks';

const loadEngine = createEngineLoader(androidDependencies);

function Root(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A headless start must evaluate no screen.
  const { AndroidApp }: typeof import('@/native-modules/AndroidApp') = require('@/native-modules/AndroidApp');
  return createElement(AndroidApp, { dependencies: androidDependencies, loadEngine });
}

registerHeadlessTasks(loadEngine);
registerRootComponent(Root);
