import { joinChats, toTranscript } from '@wingline/contracts';

import type { Reading } from '../screenshots/reader';
import type { AnswerPart } from './answer-parser';
import { createBrief, withCaution, type Brief, type TextRequest } from './brief';
import { writeCoachNote } from './coach';
import type { GenerationJob, GenerationOutcome } from './generator';
import { Shortlist } from './lines/shortlist';
import type { Verdict } from './prompt/answer-schema';
import { mustRefuse } from './safety/refusal';

type WhatWasRead = Pick<GenerationOutcome, 'transcript' | 'messages' | 'profileText'>;

/** One generation so far: what was read, what was decided and the suggestions that passed. */
export class Draft {
  unreadImages: readonly Buffer[] = [];
  private read: WhatWasRead = { transcript: null };
  private flag?: 'refused' | 'noConversation';
  private shortlist: Shortlist;

  constructor(
    request: TextRequest,
    private readonly onSuggestion: GenerationJob['onSuggestion']
  ) {
    this.shortlist = new Shortlist(createBrief(request), onSuggestion);
    if (mustRefuse(request)) this.flag = 'refused';
  }

  get brief(): Brief {
    return this.shortlist.brief;
  }

  /** True once the model has nothing more to add. */
  get isSettled(): boolean {
    return this.flag !== undefined || this.shortlist.isFull;
  }

  take(part: AnswerPart): void {
    if (this.isSettled) return;
    if ('reading' in part) this.takeReading(part.reading);
    else if ('verdict' in part) this.takeVerdict(part.verdict);
    else this.shortlist.offer(part.suggestion);
  }

  /** Undefined when there is nothing to show. */
  finish(): GenerationOutcome | undefined {
    if (this.flag) return { suggestions: [], transcript: null, [this.flag]: true };
    this.shortlist.useSpares();
    const suggestions = this.shortlist.shown;
    if (!suggestions.length) return undefined;
    const { caution } = this.brief;
    const coach = writeCoachNote(this.brief, suggestions);
    return { suggestions, ...this.read, coach, ...(caution && { caution }) };
  }

  private takeReading(reading: Reading): void {
    this.unreadImages = reading.found === 'images' ? reading.images : [];
    if (reading.found === 'nothing') this.flag = 'noConversation';
    if (reading.found === 'chat') {
      this.read = { transcript: toTranscript(reading.messages), messages: reading.messages };
      this.amend({ messages: joinChats(this.brief.chat, reading.messages) });
    }
    if (reading.found === 'profile') {
      this.read = { transcript: reading.text, profileText: reading.text };
      this.amend({ profileText: reading.text });
    }
  }

  /** Text from a screenshot meets the same checks as typed text. */
  private amend(fields: Partial<TextRequest>): void {
    const request = { ...this.brief.request, ...fields };
    this.shortlist = new Shortlist(createBrief(request), this.onSuggestion);
    if (mustRefuse(request)) this.flag = 'refused';
  }

  private takeVerdict(verdict: Verdict): void {
    // A card may already have been copied, so the verdict it was shown under stands.
    if (verdict === 'ok' || this.shortlist.shown.length) return;
    if (verdict === 'refuse') this.flag = 'refused';
    else if (!this.brief.caution) {
      this.shortlist = new Shortlist(withCaution(this.brief, verdict), this.onSuggestion);
    }
  }
}
