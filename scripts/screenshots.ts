import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';

import { driveApp } from '../e2e/support/app';
import { findChromium, PHONE } from '../e2e/support/browser';
import { buildPreview, servePreview } from '../e2e/support/preview';

const OUTPUT = 'docs/screens.png';
const SCALE = 1.5;
const GAP = 24;
const width = PHONE.viewport.width * SCALE;
const height = PHONE.viewport.height * SCALE;
const CORNERS = Buffer.from(`<svg><rect width="${width}" height="${height}" rx="36"/></svg>`);

buildPreview('production');
const preview = await servePreview('production');
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--disable-lcd-text'],
});
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: SCALE, colorScheme: 'dark' });
const app = driveApp(page, preview.url);

async function capture(): Promise<Buffer> {
  await page.waitForTimeout(600);
  return sharp(await page.screenshot())
    .ensureAlpha()
    .composite([{ input: CORNERS, blend: 'dest-in' }])
    .toBuffer();
}

try {
  await app.launch();
  await app.replyTo('Sam');
  await app.replyTo('Lucía');
  await app.replyTo('Tom');
  await app.field('Your answer').fill('furniture restorer');
  await page.emulateMedia({ colorScheme: 'light' });
  const question = await capture();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.replyTo('Maya');
  const results = await capture();
  await app.tap('Copy', app.cards.nth(1));
  await app.goTo('Home');
  await expect(page.getByRole('status')).toBeEmpty();
  const home = await capture();
  await page.emulateMedia({ colorScheme: 'light' });
  await app.goTo('Matches');
  const screens = [home, results, question, await capture()];

  const total = screens.length * (width + GAP) - GAP;
  await sharp({ create: { width: total, height, channels: 4, background: 'transparent' } })
    .composite(
      screens.map((screen, index) => ({ input: screen, top: 0, left: index * (width + GAP) }))
    )
    .png({ palette: true })
    .toFile(OUTPUT);
  console.log(`Wrote ${OUTPUT}`);
} finally {
  await Promise.all([browser.close(), preview.close()]);
}
