import { LIMITS, suggestionsWanted } from '@wingline/contracts';

import type { Brief } from '../brief';
import type { GenerationJob } from '../generator';
import { applyVoice } from '../voice';
import { createGrader, UNUSABLE } from './grader';
import { tidy } from './tidy';

// No tidying could bring a longer line within a limit.
const MOST_RAW_CHARS = LIMITS.suggestionChars * 4;

/** Shows good lines at once, drops bad ones, and keeps weak ones in case nothing better comes. */
export class Shortlist {
  readonly shown: string[] = [];
  private readonly spares: string[] = [];
  private readonly grade;

  constructor(
    readonly brief: Brief,
    private readonly onSuggestion: GenerationJob['onSuggestion']
  ) {
    this.grade = createGrader(brief);
  }

  get isFull(): boolean {
    return this.shown.length >= suggestionsWanted(this.brief.request);
  }

  offer(raw: string): void {
    if (raw.length > MOST_RAW_CHARS) return;
    const { voice } = this.brief;
    const line = voice ? applyVoice(tidy(raw), voice) : tidy(raw);
    const grade = this.grade(line, this.shown);
    if (grade === 0) this.show(line);
    else if (grade !== UNUSABLE) this.spares.push(line);
  }

  /** Fills the places still open with the least flawed spares. */
  useSpares(): void {
    while (!this.isFull) {
      // Graded afresh each time, since a line just shown can make another a repeat.
      const grades = this.spares.map(line => this.grade(line, this.shown));
      const best = Math.min(...grades);
      const line = this.spares[grades.indexOf(best)];
      if (!line || best === UNUSABLE) return;
      this.show(line);
    }
  }

  private show(suggestion: string): void {
    const { caution } = this.brief;
    this.shown.push(suggestion);
    this.onSuggestion?.({ suggestion, ...(caution && { caution }) });
  }
}
