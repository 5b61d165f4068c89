import { chromium } from '@playwright/test';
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
  await app.open('Profile bio');
  await app.tap('Add cooking');
  await app.generate();
  await app.open('Opener / pickup line');
  await app.field('Situation').fill('we both like hiking');
  await app.chip('Witty').click();
  await app.generate();
  await app.reply('I finally tried that ramen place');

  await app.typeReply('');
  await app.paste(
    'Them: is that your dog in the second photo?\nMe: that is my landlord, Biscuit\nThem: what are you two up to on saturday?'
  );
  await app.chip('Funny').click();
  const input = await capture();
  await app.generate();
  await app.stars.first().click();
  const results = await capture();
  await app.goTo('Home');
  const home = await capture();
  await page.emulateMedia({ colorScheme: 'light' });
  await app.goTo('History');
  const screens = [home, input, results, await capture()];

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
