// Draws both platforms' icons and launch screens from release/mark.svg and the design palettes.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { palettes, type ColorName } from '../packages/design/src/themes';

const MOBILE = path.resolve(import.meta.dirname, '../apps/mobile');
const ANDROID = path.join(MOBILE, 'android/app/src/main/res');
const IOS = path.join(MOBILE, 'ios/Wingline/Images.xcassets');

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 96;
// Android 12 scales whatever it is given to this size, so the image carries its own margin.
const SPLASH_CANVAS_POINTS = 288;
const ICON_MARK_SHARE = 0.6;
// Launchers show the middle 72 of an adaptive icon's 108 points.
const ADAPTIVE_MARK_SHARE = (0.56 * 72) / 108;

const { dark } = palettes;
const SCHEMES = ['light', 'dark'] as const;
const mark = await readFile(path.join(MOBILE, 'release/mark.svg'), 'utf8');

interface Artwork {
  pixels: number;
  /** How much of the side the mark takes. */
  share: number;
  color?: string;
  ground?: string;
  /** As a percentage of the side. */
  cornerRadius?: number;
}

function draw({ pixels, share, color = dark.accent, ground = 'none', cornerRadius = 0 }: Artwork) {
  const side = share * 100;
  const inset = (100 - side) / 2;
  const placed = mark.replace(
    /width="\d+" height="\d+"/,
    `x="${inset}" y="${inset}" width="${side}" height="${side}" color="${color}"`
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
        <rect width="100" height="100" rx="${cornerRadius}" fill="${ground}" />${placed}
      </svg>`
    )
  ).png({ compressionLevel: 9 });
}

async function save(file: string, content: string | Promise<Buffer>) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await content);
}

async function writeAndroid() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const folder = `${ANDROID}/mipmap-${density}`;
    const legacy = { share: ICON_MARK_SHARE, ground: dark.background, cornerRadius: 22 };
    await save(`${folder}/ic_launcher.png`, draw({ ...legacy, pixels: 48 * scale }).toBuffer());
    await save(
      `${folder}/ic_launcher_foreground.png`,
      draw({ pixels: 108 * scale, share: ADAPTIVE_MARK_SHARE }).toBuffer()
    );
  }

  for (const scheme of SCHEMES) {
    const { accent, background } = palettes[scheme];
    const night = scheme === 'dark' ? '-night' : '';
    await save(
      `${ANDROID}/drawable${night}-xxxhdpi/launch_mark.png`,
      draw({
        pixels: SPLASH_CANVAS_POINTS * ANDROID_DENSITIES.xxxhdpi,
        share: LAUNCH_MARK_POINTS / SPLASH_CANVAS_POINTS,
        color: accent,
      }).toBuffer()
    );
    const colors = Object.entries({ accent, background, icon_background: dark.background })
      .map(([name, hex]) => `    <color name="${name}">${hex}</color>\n`)
      .join('');
    await save(
      `${ANDROID}/values${night}/colors.xml`,
      `<!-- Written by scripts/app-icons.ts. -->\n<resources>\n${colors}</resources>\n`
    );
  }
}

const appearanceOf = (scheme: string) =>
  scheme === 'dark' ? { appearances: [{ appearance: 'luminosity', value: 'dark' }] } : {};

function saveCatalogEntry(name: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return save(`${IOS}/${name}/Contents.json`, `${json}\n`);
}

function saveColorSet(name: string, token: ColorName) {
  const colors = SCHEMES.map(scheme => {
    const [red, green, blue] = [1, 3, 5].map(
      at => `0x${palettes[scheme][token].slice(at, at + 2)}`
    );
    const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
    return { ...appearanceOf(scheme), idiom: 'universal', color };
  });
  return saveCatalogEntry(`${name}.colorset`, { colors });
}

async function writeIos() {
  // The App Store refuses an icon with an alpha channel.
  await save(
    `${IOS}/AppIcon.appiconset/icon.png`,
    draw({ pixels: 1024, share: ICON_MARK_SHARE, ground: dark.background }).removeAlpha().toBuffer()
  );
  await saveCatalogEntry('AppIcon.appiconset', {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });

  const images = [];
  for (const scheme of SCHEMES) {
    for (const scale of [2, 3]) {
      const filename = `${scheme}@${scale}x.png`;
      const color = palettes[scheme].accent;
      await save(
        `${IOS}/LaunchMark.imageset/${filename}`,
        draw({ pixels: LAUNCH_MARK_POINTS * scale, share: 1, color }).toBuffer()
      );
      images.push({ ...appearanceOf(scheme), filename, idiom: 'universal', scale: `${scale}x` });
    }
  }
  await saveCatalogEntry('LaunchMark.imageset', { images });
  await saveColorSet('Background', 'background');
  await saveColorSet('AccentColor', 'accent');
}

await Promise.all([writeAndroid(), writeIos()]);
