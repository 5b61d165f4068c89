import type { Tone } from '@wingline/contracts';

import { blankDraft, type Prefill } from '../forms';
import type { SharedContent } from '../native';

/** How Reply opens for a share, or null if it is empty. Text beside an image is only its caption. */
export function prefillForShare({ text, imageUris }: SharedContent, tone: Tone): Prefill | null {
  const draft = blankDraft('reply', tone);
  if (imageUris.length > 0) return { draft, sharedImages: imageUris };
  return text?.trim() ? { draft: { ...draft, inputMode: 'text' }, sharedText: text } : null;
}
