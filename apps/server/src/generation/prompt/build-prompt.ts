import { LIMITS, suggestionLimit } from '@wingline/contracts';

import type { Prompt } from '../../model/model';
import { subjectOf, type Brief } from '../brief';
import { answerSchema } from './answer-schema';
import { describeBrief } from './describe-brief';
import { examplesFor } from './examples';
import { INSTRUCTIONS, READING_INSTRUCTIONS } from './instructions';

// Generous for Latin scripts; others spend more on a character and need fewer characters.
const CHARS_PER_TOKEN = 2;
const READING_TOKENS_PER_IMAGE = 700;
const MOST_READING_TOKENS = 3000;

export function buildPrompt(brief: Brief, images: readonly Buffer[], isRetry: boolean): Prompt {
  const { request } = brief;
  const reads = images.length ? subjectOf(request) : undefined;
  const writingTokens = Math.ceil(
    (LIMITS.suggestions * suggestionLimit(request)) / CHARS_PER_TOKEN
  );
  const readingTokens = Math.min(images.length * READING_TOKENS_PER_IMAGE, MOST_READING_TOKENS);
  return {
    instructions: reads ? `${INSTRUCTIONS}\n\n${READING_INSTRUCTIONS[reads]}` : INSTRUCTIONS,
    examples: reads ? [] : examplesFor(brief),
    images,
    input: describeBrief(brief, { reads, isRetry }),
    schema: answerSchema(request.kind === 'reply', reads),
    maxTokens: writingTokens + readingTokens,
  };
}
