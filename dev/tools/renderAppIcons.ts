// Renders assets/logo.svg into the app icons and splash images.
import { readFileSync } from 'node:fs';
import { COLOR_SCHEMES } from '@/theme/colors';
import { launchChromium } from '../server/chromium';

const IMAGE_SIZE = 1024;
const { light, dark } = COLOR_SCHEMES;

// Android crops an adaptive icon and a splash image to a circle, so their logo is smaller.
const IMAGES = [
  { fileName: 'icon.png', colors: dark, background: light.ink, logoPercent: 72 },
  { fileName: 'adaptive-icon.png', colors: dark, background: 'none', logoPercent: 50 },
  { fileName: 'splash.png', colors: light, background: 'none', logoPercent: 76 },
  { fileName: 'splash-dark.png', colors: dark, background: 'none', logoPercent: 76 },
];

async function renderAppIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, colors, background, logoPercent } of IMAGES) {
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${logoPercent}%; color: ${colors.ink}; --cable: ${colors.accent} }
      </style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderAppIcons();
