import {
  fitChat,
  joinChats,
  LIMITS,
  takeCharacters,
  toTranscript,
  type Caution,
} from '@wingline/contracts';

import type { Reading } from '../screenshots/reader';
import type { AnswerPart } from './answer-parser';
import { createBrief, withCaution, type Brief, type TextRequest } from './brief';
import { writeCoachNote } from './coach';
import type { GenerationJob, GenerationOutcome } from './generator';
import { Shortlist } from './lines/shortlist';
import type { Verdict } from './prompt/answer-schema';
import { mustRefuse } from './safety/refusal';

type WhatWasRead = Pick<GenerationOutcome, 'transcript' | 'messages' | 'profileText'>;

const SEVERITY: Record<Caution, number> = { crude: 1, controlling: 1, declined: 2, scam: 3 };

/** One generation so far: what was read, what was decided and the suggestions that passed. */
export class Draft {
  unreadImages: readonly Buffer[] = [];
  private read: WhatWasRead = { transcript: null };
  private flag?: 'refused' | 'noConversation';
  private isCutShort = false;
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
    return this.flag !== undefined || this.isCutShort || this.shortlist.isFull;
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
    if (!this.isCutShort) this.shortlist.useSpares();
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
      const { chat } = this.brief;
      const { messages } = fitChat(reading.messages);
      this.read = { transcript: toTranscript(messages), messages };
      this.check({ messages: [...chat, ...reading.messages] });
      this.amend({ messages: joinChats(chat, messages) });
    }
    if (reading.found === 'profile') {
      const profileText = takeCharacters(reading.text, LIMITS.profileTextChars);
      this.read = { transcript: profileText, profileText };
      this.check({ profileText: reading.text });
      this.amend({ profileText });
    }
  }

  /** All that was read meets the same checks as typed text, including what the caps leave out. */
  private check(fields: Partial<TextRequest>): void {
    if (mustRefuse({ ...this.brief.request, ...fields })) this.flag = 'refused';
  }

  private amend(fields: Partial<TextRequest>): void {
    const request = { ...this.brief.request, ...fields };
    this.shortlist = new Shortlist(createBrief(request), this.onSuggestion);
  }

  private takeVerdict(verdict: Verdict): void {
    if (verdict === 'ok') return;
    const { caution } = this.brief;
    // A streamed card may already have been copied, so it stands, and a refusal only stops more
    // from being added. A plain response follows suit, so that both forms give the same answer.
    if (this.shortlist.shown.length) this.isCutShort = verdict === 'refuse';
    else if (verdict === 'refuse') this.flag = 'refused';
    else if (!caution || SEVERITY[verdict] > SEVERITY[caution]) {
      this.shortlist = new Shortlist(withCaution(this.brief, verdict), this.onSuggestion);
    }
  }
}
