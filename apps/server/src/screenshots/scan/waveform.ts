import { heightOf, widthOf, type Box } from '../geometry';
import { median } from '../statistics';
import { spansOf } from './patches';
import type { Raster } from './raster';

/** Width over height. A voice note is one long line. */
const SQUATTEST_VOICE_NOTE = 2.5;
/** In luma, from the bubble's own. */
const FAINTEST_BAR = 50;
/** More strokes than any word has at one pitch. */
const FEWEST_BARS = 16;
const PITCH_TOLERANCE_PIXELS = 1;

function crossesEvenBars(row: Int16Array, ground: number): boolean {
  const bars = spansOf(Array.from(row, luma => Math.abs(luma - ground) > FAINTEST_BAR));
  const centres = bars.map(([start, end]) => (start + end) / 2);
  const steps = centres.slice(1).map((centre, at) => centre - (centres[at] ?? 0));
  const pitch = median(steps);
  const even = spansOf(steps.map(step => Math.abs(step - pitch) <= PITCH_TOLERANCE_PIXELS));
  return even.some(([start, end]) => end - start >= FEWEST_BARS);
}

/** Whether a bubble holds the row of bars that a voice note is drawn as. */
export function hasWaveform({ luma, width }: Raster, bubble: Box, ground: number): boolean {
  if (widthOf(bubble) < heightOf(bubble) * SQUATTEST_VOICE_NOTE) return false;
  for (let y = bubble.top; y < bubble.bottom; y += 1) {
    const row = luma.subarray(y * width + bubble.left, y * width + bubble.right);
    if (crossesEvenBars(row, ground)) return true;
  }
  return false;
}
