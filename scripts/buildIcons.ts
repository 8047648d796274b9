import { chromium } from '@playwright/test';

import { BRAND_MARK } from '@/constants/brandMark';
import { colors } from '@/constants/theme';

import { getLaunchOptions } from './chromium';

const TILE_BACKGROUND = `linear-gradient(160deg, ${colors.accentDeep}, ${colors.wash} 55%, ${colors.washEnd})`;

// Android crops the adaptive icon and the splash image to a circle, so their marks are smaller.
const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.84, background: TILE_BACKGROUND },
  { name: 'favicon', size: 96, markScale: 1, background: TILE_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, markScale: 0.56, background: 'none' },
  { name: 'splash', size: 512, markScale: 0.9, background: 'none' },
];

// The ticks are cut out with a mask so that they also show in Android's monochrome icon.
function createMarkSvg(size: number): string {
  const { viewBox, transform, tapePath, tapeWidth, bowlPath, detailPath, detailWidth } = BRAND_MARK;
  return `<svg width="${size}" height="${size}" viewBox="${viewBox}">
    <linearGradient id="fill" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="${colors.accentLight}"/><stop offset="1" stop-color="${colors.text}"/>
    </linearGradient>
    <mask id="mark"><g transform="${transform}" fill="none" stroke-linecap="round">
      <path d="${tapePath}" stroke="white" stroke-width="${tapeWidth}"/>
      <path d="${bowlPath}" fill="white"/>
      <path d="${detailPath}" stroke="black" stroke-width="${detailWidth}"/>
    </g></mask>
    <rect width="100%" height="100%" fill="url(#fill)" mask="url(#mark)"/>
  </svg>`;
}

async function buildIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markScale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const style = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`;
    await page.setContent(`<body style="${style}">${createMarkSvg(size * markScale)}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void buildIcons();
