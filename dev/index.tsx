import { registerRootComponent } from 'expo';

import { Preview } from './preview/Preview';
import { previewController, startPreview } from './preview/previewController';
import { reportError } from './preview/previewStore';

declare global {
  interface Window {
    /** For browser scripts. It is assigned once the first environment is running. */
    foredawnDev: typeof previewController;
  }
}

registerRootComponent(Preview);
startPreview().then(() => (window.foredawnDev = previewController), reportError);
