// Renders every icon in assets/ from assets/symbol.svg.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { expo } = require('../app.json');
const { getLaunchOptions } = require('./browser');

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const BRAND_COLOR = expo.android.adaptiveIcon.backgroundColor;

// Android masks an adaptive icon to its central 66%, which `scale` allows for.
const ASSETS = [
  { name: 'icon.png', size: 1024, scale: 1, background: BRAND_COLOR },
  { name: 'logo.png', size: 256, scale: 1, background: BRAND_COLOR },
  { name: 'splash-icon.png', size: 1024, scale: 1 },
  { name: 'android-icon-foreground.png', size: 1024, scale: 0.7 },
  { name: 'android-icon-monochrome.png', size: 1024, scale: 0.7, isMonochrome: true },
  { name: 'notification-icon.png', size: 96, scale: 1.5, isMonochrome: true },
];

async function generateAssets() {
  const symbol = fs.readFileSync(path.join(ASSET_DIRECTORY, 'symbol.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, scale, background = 'transparent', isMonochrome } of ASSETS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; overflow: hidden; background: ${background} }
      svg { display: block; transform: scale(${scale}) }
      ${isMonochrome ? '.corner { fill: #fff; opacity: 0.55 }' : ''}
    </style>${symbol}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, name), omitBackground: true });
  }
  await browser.close();
}

generateAssets();
