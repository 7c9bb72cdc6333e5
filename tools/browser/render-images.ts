/** `npm run images` renders the icons and the splash from the two drawings in assets/images. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions, ensureChromium } from './chromium';

const FOLDER = 'assets/images';

/** `share` is how much of the width the drawing takes. Android crops an adaptive icon to its middle 61%. */
const IMAGES = [
  { name: 'icon', drawing: 'robot', size: 1024, share: 0.8, background: 'linear-gradient(#1F6FD0, #175CB0)' },
  { name: 'adaptive-icon', drawing: 'robot', size: 1024, share: 0.56 },
  { name: 'monochrome-icon', drawing: 'robot-stencil', size: 432, share: 0.56 },
  { name: 'notification-icon', drawing: 'robot-stencil', size: 96, share: 1 },
  { name: 'splash', drawing: 'robot', size: 512, share: 0.9 },
  { name: 'favicon', drawing: 'robot', size: 64, share: 1 },
];

async function renderImages(): Promise<void> {
  ensureChromium();
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, drawing, size, share, background = 'none' } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${share * size}px">${readFileSync(`${FOLDER}/${drawing}.svg`, 'utf8')}</div>
      </body>`);
    await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderImages();
