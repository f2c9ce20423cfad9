// Draws the app's icons in app/assets from the logo's outline. Run it after changing the logo.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.js';
import { ROOT } from './run.js';

const { viewBox, flame, risingBars } = JSON.parse(readFileSync(join(ROOT, 'app/src/constants/logo.json'), 'utf8'));
const BLUE = 'linear-gradient(160deg, #3B82F6, #1D4ED8)';

/** `share` is how much of the picture the logo spans. Android masks all but the middle three fifths. */
const ICONS = {
  icon: { size: 1024, share: 0.66, background: BLUE },
  'adaptive-icon': { size: 1024, share: 0.5 },
  'splash-icon': { size: 512, share: 0.8 },
  favicon: { size: 96, share: 0.8, background: BLUE, corner: '22%' },
};

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, { size, share, background = 'none', corner = 0 }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center; background: ${background}; border-radius: ${corner}">
      <svg width="${size * share}" viewBox="${viewBox}"><path d="${flame}${risingBars}" fill-rule="evenodd" fill="white" /></svg>
    </div>`);
  await page.screenshot({ path: join(ROOT, `app/assets/${name}.png`), omitBackground: true });
}
await browser.close();
