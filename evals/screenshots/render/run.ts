import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from '../../../e2e/support/browser';
import { LABELS_FILE } from '../labels';
import { SETS, type Shot } from './sets';

const [setName = '', folder, seed = 'a'] = process.argv.slice(2);
const shots = SETS[setName]?.(seed);
if (!shots || !folder) {
  console.error(
    `Usage: tsx evals/screenshots/render/run.ts ${Object.keys(SETS).join('|')} DIR [SEED]`
  );
  process.exit(2);
}

async function fontFace(family: string, weight: string, file: string) {
  const font = await readFile(new URL(`../../../${file}`, import.meta.url), 'base64');
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`;
}

const variableFont = (name: string) =>
  `node_modules/@fontsource-variable/${name}/files/${name}-latin-wght-normal.woff2`;

/** The band of the screen that the shot keeps. */
async function clipOf(page: Page, { width, height, crop }: Shot) {
  const edges = (selector: string) =>
    page.locator(selector).evaluate(element => element.getBoundingClientRect().toJSON() as DOMRect);
  if (!crop) return { x: 0, y: 0, width, height };
  const thread = await edges('#thread');
  const bottom = Math.min(thread.bottom, (await edges('#thread > div')).bottom + 24);
  const y =
    crop === 'status bar' ? (await edges('#status')).bottom : Math.max(thread.top, bottom - crop);
  return { x: 0, y, width, height: bottom - y };
}

const messagesBelow = (page: Page, y: number) =>
  page.locator('[data-sender]').evaluateAll(
    (spans, cropTop) =>
      spans.flatMap(span => {
        const edge = Math.max(cropTop, span.closest('#thread')?.getBoundingClientRect().top ?? 0);
        const { top, bottom } = span.getBoundingClientRect();
        return bottom <= edge ? [] : [{ ...span.dataset, cutOff: top < edge || undefined }];
      }),
    y
  );

const fonts = await Promise.all([
  fontFace('Inter', '400', 'packages/design/fonts/Inter-Regular.ttf'),
  fontFace('Inter', '600', 'packages/design/fonts/Inter-SemiBold.ttf'),
  fontFace('Figtree', '300 900', variableFont('figtree')),
  fontFace('Hanken Grotesk', '100 900', variableFont('hanken-grotesk')),
]);
const browser = await chromium.launch({
  executablePath: findChromium(),
  // Phones draw text without coloured fringes or hinting.
  args: ['--disable-lcd-text', '--font-render-hinting=none'],
});

async function openPage(deviceScaleFactor: number) {
  const page = await browser.newPage({ deviceScaleFactor });
  await page.setContent(
    `<!doctype html><style>${fonts.join('')} html, body { height: 100%; margin: 0 }</style>`
  );
  await page.evaluate('Promise.all([...document.fonts].map(font => font.load()))');
  return page;
}

const pages = new Map<number, Page>();
await mkdir(folder, { recursive: true });
const labels = [];
for (const shot of shots) {
  const { file, html, width, height, scale, name } = shot;
  const page = pages.get(scale) ?? (await openPage(scale));
  pages.set(scale, page);
  await page.setViewportSize({ width, height });
  await page.locator('body').evaluate((body, content) => (body.innerHTML = content), html);
  const clip = await clipOf(page, shot);
  await page.screenshot({ clip, path: join(folder, file) });
  const messages = await messagesBelow(page, clip.y);
  labels.push({ file, isChat: messages.length > 0, name, messages });
}
await browser.close();
await writeFile(join(folder, LABELS_FILE), `${JSON.stringify(labels, null, 2)}\n`);
console.log(`Rendered ${labels.length} images into ${folder}`);
