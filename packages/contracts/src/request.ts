import { z } from 'zod';

import { chatFits } from './chat';
import { LIMITS } from './limits';
import { fitsIn, isBlank } from './text';
import {
  BIO_LENGTHS,
  GOALS,
  KINDS,
  OPENER_KINDS,
  REPORT_REASONS,
  REWRITES,
  SENDERS,
  TONES,
} from './vocabulary';

const text = (max: number) =>
  z
    .string()
    .trim()
    .refine(value => fitsIn(value, max), {
      error: `must be ${max} characters or fewer`,
      abort: true,
    });

const filledText = (max: number) => text(max).refine(value => !isBlank(value), 'must not be empty');

// The length is checked first, so that a huge list is refused without reading its items.
const list = <Item extends z.ZodType>(item: Item, max: number) =>
  z
    .custom(value => !Array.isArray(value) || value.length <= max, `must hold ${max} or fewer`)
    .pipe(z.array(item));

const id = z.guid('must be a UUID').toLowerCase();

// The total comes before each row's own limit, so that a huge chat is never counted through.
const messages = list(
  z.object({ sender: z.enum(SENDERS), text: z.string().trim() }),
  LIMITS.chatChars
)
  .refine(chatFits, `must total ${LIMITS.chatChars} characters or fewer`)
  .pipe(z.array(z.object({ sender: z.enum(SENDERS), text: filledText(LIMITS.messageChars) })));

export const generationRequestSchema = z
  .object({
    installId: id,
    kind: z.enum(KINDS),
    tone: z.enum(TONES),
    /** With an image, these are the chat that came before it. */
    messages: messages.nullish(),
    /** What the user knows about the match, or an opener's situation. */
    context: text(LIMITS.contextChars).nullish(),
    /** A chat for a reply, a profile for an opener. */
    imageBase64: z.string().nullish(),
    /** The images that follow `imageBase64`, oldest first. */
    moreImagesBase64: list(z.string(), LIMITS.imagePieces - 1).nullish(),
    openerKind: z.enum(OPENER_KINDS).nullish(),
    interests: list(filledText(LIMITS.interestChars), LIMITS.interests).nullish(),
    lookingFor: text(LIMITS.lookingForChars).nullish(),
    bioLength: z.enum(BIO_LENGTHS).nullish(),

    goal: z.enum(GOALS).nullish(),
    aboutMe: text(LIMITS.aboutMeChars).nullish(),
    /** What an earlier response read from a profile screenshot. */
    profileText: text(LIMITS.profileTextChars).nullish(),
    currentBio: text(LIMITS.currentBioChars).nullish(),
    profilePrompt: text(LIMITS.profilePromptChars).nullish(),
    /** Asks for variations on this line. */
    likeThis: filledText(LIMITS.suggestionChars).nullish(),
    /** Lines already shown, oldest first. */
    avoid: list(filledText(LIMITS.suggestionChars), LIMITS.avoidedLines).nullish(),
    /** Asks for one suggestion: this line, changed. */
    rewrite: z
      .object({ text: filledText(LIMITS.suggestionChars), change: z.enum(REWRITES) })
      .nullish(),
    /** Reports a card of an earlier response without its text. The app picks a replacement. */
    report: z.object({ requestId: z.string().max(64), reason: z.enum(REPORT_REASONS) }).nullish(),
  })
  .superRefine((request, context) => {
    const refuse = (field: keyof typeof request, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (request.kind === 'reply' && !request.imageBase64 && !request.messages?.length) {
      refuse('messages', 'a reply needs at least one message, or imageBase64');
    }
    if (request.kind === 'bio' && !request.interests?.length) {
      refuse('interests', 'a bio needs at least one interest');
    }
    if (request.kind === 'bio' && request.imageBase64)
      refuse('imageBase64', 'a bio takes no image');
    if (request.moreImagesBase64?.length && !request.imageBase64) {
      refuse('moreImagesBase64', 'the first image goes in imageBase64');
    }
  });

export type GenerationRequest = z.infer<typeof generationRequestSchema>;

/** The longest suggestion that may answer this request. */
export function suggestionLimit(request: Pick<GenerationRequest, 'kind' | 'bioLength'>): number {
  return request.kind === 'bio' ? LIMITS.bioChars[request.bioLength ?? 'short'] : LIMITS.lineChars;
}

export function suggestionsWanted(request: Pick<GenerationRequest, 'rewrite'>): number {
  return request.rewrite ? 1 : LIMITS.suggestions;
}

/** The size that base64 text decodes to. */
export function decodedBytes(base64: string): number {
  const padding = base64.slice(-2).split('=').length - 1;
  return Math.floor((base64.length * 3) / 4) - padding;
}
