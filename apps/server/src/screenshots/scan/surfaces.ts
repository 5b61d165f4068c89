import { clip, grow, type Box } from '../geometry';
import { chromaOf, type Colour } from '../page';
import { median } from '../statistics';
import type { Raster } from './raster';

const RAYS = 15;
/** Pixels over which a change is measured: enough to span a soft edge, too few for a gradient. */
const STRIDE = { luma: 3, chroma: 6 };
/** How much a gradient may change in each pixel that a ray passes over. */
const STEEPEST_GRADIENT = 0.3;
/** The least change that is an edge. */
const LUMA_STEP = 4;
const CHROMA_STEP = 7;
/** JPEG is noisier on strong colours and close to ink, so a step must be larger there. */
const NOISE = { lumaPerChroma: 0.07, chromaPerChroma: 0.2, nearInk: 4, inkReach: 6 };
/** Pixels around ink that a ray does not look at. */
const INK_CLEARANCE = 2;

type Heading = keyof Box;

/**
 * Measures how far the colour behind a text reaches. Parallel rays leave each side of the text,
 * pass over other ink, and stop where most of them meet a change. Their median cancels JPEG noise,
 * which lets a white bubble be told from an off-white page.
 */
export function createSurfaceFinder(raster: Raster, ink: Box[]) {
  const { width, height } = raster;
  function maskOfInk(margin: number) {
    const mask = new Uint8Array(width * height);
    for (const box of ink) {
      const { left, top, right, bottom } = clip(grow(box, margin), raster);
      for (let y = top; y < bottom; y += 1) mask.fill(1, y * width + left, y * width + right);
    }
    return mask;
  }
  const [inked, nearInk] = [maskOfInk(INK_CLEARANCE), maskOfInk(INK_CLEARANCE + NOISE.inkReach)];

  function reach(text: Box, ground: Colour, heading: Heading): number {
    const isAcross = heading === 'left' || heading === 'right';
    const step = heading === 'left' || heading === 'top' ? -1 : 1;
    const [from, to, limit] = isAcross
      ? [text.top, text.bottom, width]
      : [text.left, text.right, height];
    const rays = Array.from({ length: RAYS }, (_, index) => ({
      lane: Math.floor(from + ((to - from) * (index + 0.5)) / RAYS),
      trail: [] as number[],
    }));
    const lumaStep = LUMA_STEP + chromaOf(ground) * NOISE.lumaPerChroma;
    const chromaStep = CHROMA_STEP + chromaOf(ground) * NOISE.chromaPerChroma;

    let sinceInk = 0;
    let passedOver = 0;
    for (let position = text[heading]; position >= 0 && position < limit; position += step) {
      const trails: number[][] = [];
      for (const { lane, trail } of rays) {
        const at = isAcross ? lane * width + position : position * width + lane;
        if (inked[at]) continue;
        trail.push(at);
        trails.push(trail);
      }
      if (trails.length < RAYS / 2) {
        passedOver = sinceInk > 0 ? 1 : passedOver + 1;
        sinceInk = 0;
        continue;
      }
      sinceInk += 1;
      const nearing = trails.filter(trail => nearInk[trail.at(-1) ?? 0]).length;
      const noise =
        sinceInk > NOISE.inkReach && nearing < trails.length / 2
          ? 0
          : NOISE.nearInk + (isAcross ? 0 : passedOver * STEEPEST_GRADIENT);
      const change = (plane: Int16Array, start: number, stride: number) => {
        const valueAt = (at?: number) => (at === undefined ? start : (plane[at] ?? 0));
        return (
          Math.abs(
            median(trails.map(trail => valueAt(trail.at(-1)) - valueAt(trail.at(-1 - stride))))
          ) - noise
        );
      };
      if (
        change(raster.luma, ground[0], STRIDE.luma) >= lumaStep ||
        change(raster.blue, ground[1], STRIDE.chroma) >= chromaStep ||
        change(raster.red, ground[2], STRIDE.chroma) >= chromaStep
      ) {
        return position;
      }
    }
    return step < 0 ? 0 : limit;
  }

  return (text: Box, ground: Colour): Box => ({
    left: reach(text, ground, 'left'),
    top: reach(text, ground, 'top'),
    right: reach(text, ground, 'right'),
    bottom: reach(text, ground, 'bottom'),
  });
}
