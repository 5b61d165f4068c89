import { generationRequestSchema } from '@wingline/contracts';

import type { GenerationJob } from '../generation';
import { decodeImages } from '../screenshots';
import { ServiceError } from '../service-error';

// The largest valid request has about 30,000, counting those inside its text.
const MAX_STRUCTURE_MARKS = 50_000;

const invalid = (field: string, problem: string, cause?: unknown) =>
  new ServiceError('invalid_request', `${field}: ${problem}`, { cause });

// JSON.parse turns megabytes of "[[[[" or "{},{}," into hundreds of megabytes of objects.
function hasTooManyValues(body: Buffer): boolean {
  let marks = 0;
  for (const mark of Buffer.from('[{,')) {
    for (let at = body.indexOf(mark); at !== -1; at = body.indexOf(mark, at + 1)) {
      marks += 1;
      if (marks > MAX_STRUCTURE_MARKS) return true;
    }
  }
  return false;
}

function parseJson(body: Buffer): unknown {
  if (body.length > MAX_STRUCTURE_MARKS && hasTooManyValues(body)) {
    throw invalid('body', 'is nested too deeply or holds too many values');
  }
  try {
    return JSON.parse(body.toString());
  } catch (cause) {
    throw invalid('body', 'must be valid JSON', cause);
  }
}

export async function parseRequest(
  body: Buffer
): Promise<Pick<GenerationJob, 'request' | 'images'>> {
  const result = generationRequestSchema.safeParse(parseJson(body));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw invalid(issue?.path.join('.') || 'body', issue?.message ?? 'is not valid');
  }
  const { imageBase64, moreImagesBase64, ...request } = result.data;
  const images = imageBase64 ? await decodeImages([imageBase64, ...(moreImagesBase64 ?? [])]) : [];
  return { request, images };
}
