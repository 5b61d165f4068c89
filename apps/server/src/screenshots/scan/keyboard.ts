import { enclose, heightOf, intoRows, widthOf, type Box } from '../geometry';
import { median } from '../statistics';

const FEWEST_KEY_STEPS = 5;
/** Shares of the screen's width. Keyboards have ten to twelve keys in a row. */
const KEY_PITCH = { least: 0.07, most: 0.115, tolerance: 0.012 };
const MOST_ROW_PITCH = 0.2;
const WIDEST_KEY_LABEL = 0.065;

function isKeyRow(row: Box[], width: number): boolean {
  // The small hints in the corners of keys would halve the steps.
  const usualHeight = median(row.map(heightOf));
  const centres = row
    .filter(key => heightOf(key) > usualHeight / 2)
    .map(key => (key.left + key.right) / 2 / width);
  const steps = centres.slice(1).map((centre, index) => centre - (centres[index] ?? 0));
  const pitch = median(steps);
  const even = steps.filter(step => Math.abs(step - pitch) < KEY_PITCH.tolerance);
  return pitch > KEY_PITCH.least && pitch < KEY_PITCH.most && even.length >= FEWEST_KEY_STEPS;
}

/** Finds rows of evenly spaced single letters, so it needs no reading and knows no layout. */
export function findKeyboardTop(letters: Box[], width: number): number | undefined {
  const rows = intoRows(letters.filter(letter => widthOf(letter) < width * WIDEST_KEY_LABEL))
    .filter(row => isKeyRow(row, width))
    .map(enclose);
  return rows.find(
    (row, index) => (rows[index + 1]?.top ?? Infinity) - row.top < width * MOST_ROW_PITCH
  )?.top;
}
