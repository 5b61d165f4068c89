import { workerData } from 'piscina';

import type { Language } from './languages';
import { createLinesReader } from './scan/polyglot';
import type { Pixels } from './scan/raster';
import { scanPage } from './scan/scan-page';

const readLines = createLinesReader(workerData as [Language, ...Language[]]);

export default async (pixels: Pixels) => scanPage(pixels, await readLines);
