import { LIMITS, suggestionsWanted } from '@wingline/contracts';

import type { Brief } from '../brief';
import { applyVoice } from '../voice';
import { isUsable, isWeak } from './checks';
import { tidy } from './tidy';

// No tidying could bring a longer line within a limit.
const MOST_RAW_CHARS = LIMITS.suggestionChars * 4;

/** Shows good lines at once, drops bad ones, and keeps weak ones in case nothing better comes. */
export class Shortlist {
  private readonly shown: string[] = [];
  private readonly spares: string[] = [];

  constructor(private readonly onShow: (line: string) => void) {}

  get hasShown(): boolean {
    return this.shown.length > 0;
  }

  isFull({ request }: Brief): boolean {
    return this.shown.length >= suggestionsWanted(request);
  }

  offer(raw: string, brief: Brief): void {
    if (raw.length > MOST_RAW_CHARS) return;
    const line = brief.voice ? applyVoice(tidy(raw), brief.voice) : tidy(raw);
    if (!isUsable(line, brief, this.shown)) return;
    if (isWeak(line, brief)) this.spares.push(line);
    else this.show(line);
  }

  /** Fills the places still open from the spares, and returns every line shown. */
  close(brief: Brief): string[] {
    for (const line of this.spares.splice(0)) {
      if (!this.isFull(brief) && isUsable(line, brief, this.shown)) this.show(line);
    }
    return this.shown;
  }

  private show(line: string): void {
    this.shown.push(line);
    this.onShow(line);
  }
}
