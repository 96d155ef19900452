import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const ARTWORK_SIZE = 1024;

/** An Android launcher shows the central 72 dp of a 108 dp layer, and guarantees a 66 dp circle. */
const ADAPTIVE_VIEW_BOX_SIZE = 1440;

const TOWER_ONLY_CSS = '#sky, #glow { display: none }';
const MONOCHROME_CSS = `
  #sky, #glow, .rim { display: none }
  #tower { filter: url(#luminance-to-alpha) }
  .face { fill: white; stroke: black; stroke-width: 16px; stroke-linejoin: round }
  .windows { fill: black }`;

interface IconVariant {
  fileName: string;
  sizePixels: number;
  /** The side of the square, centred on the artwork, that the image shows, in SVG units. */
  viewBoxSize: number;
  css: string;
}

const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePixels: 1024, viewBoxSize: ARTWORK_SIZE, css: '' },
  {
    fileName: 'adaptive-background.png',
    sizePixels: 512,
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    css: '#glow, #tower { display: none }',
  },
  {
    fileName: 'adaptive-foreground.png',
    sizePixels: 512,
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    css: '#sky { display: none }',
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizePixels: 512,
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    css: MONOCHROME_CSS,
  },
  // Android masks the splash image with a circle, which would clip the glow.
  { fileName: 'splash.png', sizePixels: 1024, viewBoxSize: 1100, css: TOWER_ONLY_CSS },
  {
    fileName: 'notification.png',
    sizePixels: 96,
    viewBoxSize: 820,
    // At 24 dp the windows blur, and the seams need a wider stroke.
    css: `${MONOCHROME_CSS} .windows { display: none } .face { stroke-width: 34px }`,
  },
];

function createIconHtml(artworkSvg: string, { viewBoxSize, css }: IconVariant): string {
  const origin = (ARTWORK_SIZE - viewBoxSize) / 2;
  const viewBox = `viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}"`;
  const svg = artworkSvg.replace(/viewBox="[^"]*"/, viewBox);
  return `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`;
}

async function renderIcons(): Promise<void> {
  const artworkSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of ICON_VARIANTS) {
      const outputPath = path.join(ASSETS_DIRECTORY, 'images', variant.fileName);
      await page.setViewportSize({ width: variant.sizePixels, height: variant.sizePixels });
      await page.setContent(createIconHtml(artworkSvg, variant));
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
