import { fitsIn, suggestionLimit } from '@wingline/contracts';

import type { Brief } from '../brief';
import { maskContacts } from '../safety/contacts';
import { isUnsafeLine } from '../safety/refusal';
import { isNearDuplicate, wording } from './similarity';

/** Whether a line may be shown beside those that already are. */
export function isUsable(line: string, { request }: Brief, shown: readonly string[]): boolean {
  const words = wording(line);
  if (!words || !fitsIn(line, suggestionLimit(request))) return false;
  if (/[[\]{}]/.test(maskContacts(line)) || isUnsafeLine(line)) return false;
  return ![...shown, ...(request.avoid ?? [])].some(seen => isNearDuplicate(words, wording(seen)));
}

export function isWeak(line: string, { request }: Brief): boolean {
  return request.rewrite?.change === 'shorter' && line.length >= request.rewrite.text.length;
}
