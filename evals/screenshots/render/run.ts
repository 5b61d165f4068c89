import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { findChromium } from '../../../e2e/support/browser';
import { LABELS_FILE } from '../labels';
import { SETS } from './sets';

const [setName = '', folder] = process.argv.slice(2);
const shots = SETS[setName]?.();
if (!shots || !folder) {
  console.error(`Usage: tsx evals/screenshots/render/run.ts ${Object.keys(SETS).join('|')} DIR`);
  process.exit(2);
}

async function interFace(name: string, weight: number) {
  const font = await readFile(
    new URL(`../../../packages/design/fonts/Inter-${name}.ttf`, import.meta.url),
    'base64'
  );
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`;
}

const visibleMessages = (page: Page) =>
  page.locator('[data-sender]').evaluateAll(spans =>
    spans.flatMap(span => {
      const hiddenAbove = span.closest('#thread')?.getBoundingClientRect().top ?? 0;
      const { top, bottom } = span.getBoundingClientRect();
      const message = { sender: span.dataset.sender, text: span.textContent };
      return bottom <= hiddenAbove ? [] : [{ ...message, cutOff: top < hiddenAbove || undefined }];
    })
  );

const fonts = (await interFace('Regular', 400)) + (await interFace('SemiBold', 600));
const browser = await chromium.launch({
  executablePath: findChromium(),
  // Phones draw text without coloured fringes or hinting.
  args: ['--disable-lcd-text', '--font-render-hinting=none'],
});

async function openPage(deviceScaleFactor: number) {
  const page = await browser.newPage({ deviceScaleFactor });
  await page.setContent(
    `<!doctype html><style>${fonts} html, body { height: 100%; margin: 0 }</style>`
  );
  return page;
}

const pages = new Map<number, Page>();
await mkdir(folder, { recursive: true });
const labels = [];
for (const { file, html, width, height, scale } of shots) {
  const page = pages.get(scale) ?? (await openPage(scale));
  pages.set(scale, page);
  await page.setViewportSize({ width, height });
  await page.locator('body').evaluate((body, content) => (body.innerHTML = content), html);
  await sharp(await page.screenshot())
    .png({ palette: true, effort: 2 })
    .toFile(join(folder, file));
  const messages = await visibleMessages(page);
  labels.push({ file, isChat: messages.length > 0, messages });
}
await browser.close();
await writeFile(join(folder, LABELS_FILE), `${JSON.stringify(labels, null, 2)}\n`);
console.log(`Rendered ${labels.length} images into ${folder}`);
