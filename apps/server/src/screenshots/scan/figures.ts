import { heightOf, scaled, widthOf } from '../geometry';
import { chromaOf, colourDistance, type Colour, type Figure } from '../page';
import { ratio } from '../statistics';
import { findPatches } from './patches';
import { medianColour, type Raster } from './raster';
import { hasWaveform } from './waveform';

/** Pixels. Text, outlines and a wallpaper's doodles are too thin to fill a cell. */
const CELL = 4;
/** Pixels. Where the page's colour is sampled, down each edge of the image. */
const GUTTER = { inset: 3, rows: 9, pitch: 3 };
/** The least that a shape's colour differs from the page's. */
const FAINTEST = { luma: 5, chroma: 14 };
/** A pixel this much closer to the page than the rest of its cell lies between two bubbles. */
const SEAM = 0.4;
const SMALLEST_CELLS = 4;
/** A distance between colours that JPEG noise does not reach. */
const OTHER_COLOUR = 16;
/** An avatar or a large emoji. Its sides are shares of the screen's width. */
const BADGE = { least: 0.058, most: 0.15, squareness: 0.7, variety: 0.65 };
/** A small emoji gives this many cells a strong colour. */
const COLOURFUL = { chroma: 28, cells: 3 };

/** The page's colour at one height, on the left and on the right, where no bubble reaches. */
export function backdropAt(raster: Raster, y: number): Colour[] {
  const { width, height } = raster;
  const rows = Array.from({ length: GUTTER.rows }, (_, row) =>
    Math.min(height - 1, Math.max(0, Math.round(y + (row - GUTTER.rows / 2) * GUTTER.pitch)))
  );
  return [GUTTER.inset, width - 1 - GUTTER.inset].map(x =>
    medianColour(
      raster,
      rows.map(row => row * width + x)
    )
  );
}

const colourAt = ({ luma, blue, red }: Raster, at: number): Colour => [
  luma[at] ?? 0,
  blue[at] ?? 0,
  red[at] ?? 0,
];

function coversPage(raster: Raster, corner: number, [luma, blue, red]: Colour): boolean {
  let [least, most] = [Infinity, 0];
  for (let y = 0; y < CELL; y += 1) {
    for (let x = 0; x < CELL; x += 1) {
      const step = Math.abs((raster.luma[corner + y * raster.width + x] ?? 0) - luma);
      least = Math.min(least, step);
      most = Math.max(most, step);
    }
  }
  if (least >= Math.max(FAINTEST.luma, Math.min(most * SEAM, 2 * OTHER_COLOUR))) return true;
  const [, cellBlue, cellRed] = colourAt(raster, corner);
  return chromaOf([0, cellBlue - blue, cellRed - red]) >= Math.max(FAINTEST.chroma, most);
}

/** Small, about square, and of many colours. */
export const isAvatarOrEmoji = (figure: Figure, { width }: Raster) =>
  figure.variety > BADGE.variety &&
  ratio(widthOf(figure), heightOf(figure)) > BADGE.squareness &&
  [widthOf(figure), heightOf(figure)].every(
    side => side > width * BADGE.least && side < width * BADGE.most
  );

/** Whatever lies on the page: bubbles, avatars, photos and large emoji. */
export function findFigures(raster: Raster): Figure[] {
  // A spare column keeps the two sides of the image apart.
  const [columns, rows] = [Math.floor(raster.width / CELL) + 1, Math.floor(raster.height / CELL)];
  const cornerOf = (x: number, y: number) => (y * raster.width + x) * CELL;
  const covered = new Uint8ClampedArray(columns * rows);
  for (let y = 0; y < rows; y += 1) {
    const backdrop = backdropAt(raster, (y + 1) * CELL);
    for (let x = 0; x < columns - 1; x += 1)
      covered[y * columns + x] = Number(
        backdrop.every(page => coversPage(raster, cornerOf(x, y), page))
      );
  }
  return findPatches(covered, columns).flatMap(({ left, top, right, bottom, area }) => {
    const [across, down] = [right - left, bottom - top];
    if (Math.min(across, down) < SMALLEST_CELLS) return [];
    const corners = Array.from({ length: across * down }, (_, cell) =>
      cornerOf(left + (cell % across), top + Math.floor(cell / across))
    );
    const usual = medianColour(raster, corners);
    const colours = corners.map(corner => colourAt(raster, corner));
    const box = scaled({ left, top, right, bottom }, CELL);
    return {
      ...box,
      hasWaveform: hasWaveform(raster, box, usual[0]),
      fill: area / colours.length,
      variety:
        colours.filter(colour => colourDistance(colour, usual) > OTHER_COLOUR).length /
        colours.length,
      isColourful:
        colours.filter(colour => chromaOf(colour) > COLOURFUL.chroma).length >= COLOURFUL.cells,
    };
  });
}
