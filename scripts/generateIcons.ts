/** Draws the source images in assets/ from the bell glyph. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../dev/stack/chromium';
import { runCommandLine } from '../dev/stack/commandLine';
import { ROOT_DIRECTORY } from '../dev/stack/paths';

const ACCENT_COLOR = '#7DD3FC';
const GLYPH_COLOR = '#0A1117';
const IMAGE_SIZE = 1024;

/** Lucide's concierge-bell, on a 24-unit grid. */
const GLYPH_PATH =
  'M3 20a1 1 0 0 1-1-1v-1a2 2 0 0 1 2-2h16a2 2 0 0 1 2 2v1a1 1 0 0 1-1 1Z M20 16a8 8 0 1 0-16 0 M12 4v4 M10 4h4';

interface IconDesign {
  /** The image's width in glyph units. A larger value leaves more margin. */
  canvasSize: number;
  /** Omitted for a transparent background. */
  cornerRadius?: number;
}

const ICON_DESIGNS: Record<string, IconDesign> = {
  'icon.png': { canvasSize: 36, cornerRadius: 0 },
  // Android masks an adaptive icon to the central 66 of its 108 units.
  'adaptive-icon.png': { canvasSize: 56 },
  'splash-icon.png': { canvasSize: 40, cornerRadius: 10 },
};

function renderSvg({ canvasSize, cornerRadius }: IconDesign): string {
  const margin = (canvasSize - 24) / 2;
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${ACCENT_COLOR}" />`;
  return `<svg viewBox="0 0 ${canvasSize} ${canvasSize}" style="position: fixed; inset: 0">
    ${background}
    <path d="${GLYPH_PATH}" transform="translate(${margin} ${margin})" fill="none"
      stroke="${GLYPH_COLOR}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
  </svg>`;
}

runCommandLine(async () => {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, design] of Object.entries(ICON_DESIGNS)) {
    await page.setContent(renderSvg(design));
    const imagePath = path.join(ROOT_DIRECTORY, 'assets', fileName);
    await page.screenshot({ path: imagePath, omitBackground: true });
  }
  await browser.close();
});
