import { clip, heightOf, widthOf, type Box } from '../geometry';
import type { Colour } from '../page';
import { median } from '../statistics';

/** Three bytes a pixel: red, green, blue. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Split as JPEG splits it, since JPEG keeps luma sharp and smears chroma. */
export interface Raster {
  width: number;
  height: number;
  luma: Int16Array;
  blue: Int16Array;
  red: Int16Array;
}

export function toRaster({ data, width: stride }: Pixels, area: Box): Raster {
  const [width, height] = [widthOf(area), heightOf(area)];
  const plane = () => new Int16Array(width * height);
  const raster = { width, height, luma: plane(), blue: plane(), red: plane() };
  for (let y = 0, at = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1, at += 1) {
      const from = ((area.top + y) * stride + area.left + x) * 3;
      const r = data[from] ?? 0;
      const b = data[from + 2] ?? 0;
      const luma = 0.299 * r + 0.587 * (data[from + 1] ?? 0) + 0.114 * b;
      raster.luma[at] = Math.round(luma);
      raster.blue[at] = 0.564 * (b - luma);
      raster.red[at] = 0.713 * (r - luma);
    }
  }
  return raster;
}

/** Averages each row down to `length` cells and turns the plane on its side, so twice scales it. */
function squeeze(plane: Int16Array, stride: number, length: number): Int16Array {
  const [rows, step] = [plane.length / stride, stride / length];
  const turned = new Int16Array(rows * length);
  for (let y = 0; y < rows; y += 1) {
    for (let x = 0; x < length; x += 1) {
      const [from, to] = [x * step, (x + 1) * step];
      let total = 0;
      for (let at = Math.floor(from); at < to; at += 1)
        total += (plane[y * stride + at] ?? 0) * (Math.min(to, at + 1) - Math.max(from, at));
      turned[x * rows + y] = Math.round(total / step);
    }
  }
  return turned;
}

export function shrink(raster: Raster, scale: number): Raster {
  const [width, height] = [Math.ceil(raster.width * scale), Math.ceil(raster.height * scale)];
  const scaled = (plane: Int16Array) =>
    squeeze(squeeze(plane, raster.width, width), raster.height, height);
  return {
    width,
    height,
    luma: scaled(raster.luma),
    blue: scaled(raster.blue),
    red: scaled(raster.red),
  };
}

/** Where the outermost pixels of a box are in each plane. */
export function rimOf(raster: Raster, box: Box): number[] {
  const { left, top, right, bottom } = clip(box, raster);
  const rim: number[] = [];
  for (let x = left; x < right; x += 1)
    rim.push(top * raster.width + x, (bottom - 1) * raster.width + x);
  for (let y = top; y < bottom; y += 1)
    rim.push(y * raster.width + left, y * raster.width + right - 1);
  return rim;
}

export function medianColour({ luma, blue, red }: Raster, positions: number[]): Colour {
  const middle = (plane: Int16Array) => median(positions.map(at => plane[at] ?? 0));
  return [middle(luma), middle(blue), middle(red)];
}
