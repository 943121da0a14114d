/** Renders the store icon, the Android icons, the splash image and the logo from mark.svg. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium';

const IMAGE_DIRECTORY = 'assets/images';
const GRADIENT = 'linear-gradient(150deg, #8f73ff, #5b2eff 60%, #4320c9)';

const ICONS = [
  { name: 'icon', size: 1024, background: GRADIENT, cornerRadius: '0', markScale: 0.96 },
  // Android masks the outer third of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, background: 'none', cornerRadius: '0', markScale: 0.68 },
  { name: 'notification-icon', size: 96, background: 'none', cornerRadius: '0', markScale: 1.35 },
  { name: 'splash-icon', size: 512, background: GRADIENT, cornerRadius: '50%', markScale: 0.9 },
  { name: 'logo', size: 288, background: GRADIENT, cornerRadius: '27%', markScale: 0.96 },
];

async function exportIcons() {
  const mark = readFileSync(`${IMAGE_DIRECTORY}/mark.svg`, 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, background, cornerRadius, markScale } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; overflow: hidden }
        main { height: 100vh; background: ${background}; border-radius: ${cornerRadius} }
        svg { display: block; scale: ${markScale} }
      </style>
      <main>${mark}</main>`);
    await page.screenshot({ path: `${IMAGE_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void exportIcons();
