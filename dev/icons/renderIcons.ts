import { readFileSync } from 'node:fs';

import { launchChromium } from '@dev/browser/launchChromium';

/** Every SVG source has the 108-unit canvas of an adaptive icon, of which a launcher shows the central 72. */
const CANVAS_SIZE = 108;

interface IconOutput {
  path: string;
  /** Names of SVG files in assets/, from back to front. */
  layers: string[];
  sizePx: number;
  /** The size of the central square to keep, in canvas units. */
  cropSize?: number;
  isRound?: boolean;
}

const OUTPUTS: IconOutput[] = [
  { path: 'assets/icon-background.png', layers: ['icon-background'], sizePx: 432 },
  { path: 'assets/icon-foreground.png', layers: ['icon-foreground'], sizePx: 432 },
  { path: 'assets/icon-monochrome.png', layers: ['icon-monochrome'], sizePx: 432 },
  {
    path: 'assets/splash.png',
    layers: ['icon-background', 'icon-foreground'],
    sizePx: 640,
    cropSize: 72,
    isRound: true,
  },
  {
    path: 'modules/foredawn-android/android/src/main/res/drawable-xxxhdpi/ic_notification.png',
    layers: ['icon-monochrome'],
    sizePx: 96,
    cropSize: 52,
  },
];

function createIconHtml({ layers, cropSize = CANVAS_SIZE, isRound = false }: IconOutput): string {
  const inset = (CANVAS_SIZE - cropSize) / 2;
  const images = layers.map((name) => {
    const href = `data:image/svg+xml;base64,${readFileSync(`assets/${name}.svg`, 'base64')}`;
    return `<image href="${href}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" />`;
  });
  const style = `position: fixed; inset: 0; border-radius: ${isRound ? '50%' : '0'}`;
  return `<svg viewBox="${inset} ${inset} ${cropSize} ${cropSize}" style="${style}">${images.join('')}</svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const output of OUTPUTS) {
      const page = await browser.newPage({ viewport: { width: output.sizePx, height: output.sizePx } });
      await page.setContent(createIconHtml(output));
      await page.screenshot({ path: output.path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
