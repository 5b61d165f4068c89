import { z } from 'zod';

import { chatFits } from './chat';
import { LIMITS } from './limits';
import { PRACTICE_STEPS, SCENES } from './practice';
import { entryLimit, PROFILE_APPS } from './profile-apps';
import { fitsIn, isBlank } from './text';
import {
  BIO_LENGTHS,
  CAUTIONS,
  DATE_HELP,
  GOALS,
  OPENER_KINDS,
  REPORT_REASONS,
  REQUEST_KINDS,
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

const languageTag = z
  .string()
  .max(35, { abort: true })
  .regex(/^[a-z]{2,3}(?:[-_][a-z\d]{1,8})*$/i, 'must be a language tag, such as en or pt-BR');

const profileEntries = list(
  z.object({ prompt: text(LIMITS.profilePromptChars), text: filledText(LIMITS.currentBioChars) }),
  LIMITS.profileEntries
);

export const generationRequestSchema = z
  .object({
    installId: id,
    kind: z.enum(REQUEST_KINDS),
    tone: z.enum(TONES),
    /** With an image, these are the chat that came before it. */
    messages: messages.nullish(),
    /** What the user knows about the match, or an opener's situation. */
    context: text(LIMITS.contextChars).nullish(),
    /** A chat for a reply, the match's profile for an opener, the user's own for a review. */
    imageBase64: z.string().nullish(),
    /** The images that follow `imageBase64`, oldest first. */
    moreImagesBase64: list(z.string(), LIMITS.imagePieces - 1).nullish(),
    openerKind: z.enum(OPENER_KINDS).nullish(),
    interests: list(filledText(LIMITS.interestChars), LIMITS.interests).nullish(),
    lookingFor: text(LIMITS.lookingForChars).nullish(),
    bioLength: z.enum(BIO_LENGTHS).nullish(),

    goal: z.enum(GOALS).nullish(),
    aboutMe: text(LIMITS.aboutMeChars).nullish(),
    /** The match's profile. For a review, the user's own, as they pasted it. */
    profileText: text(LIMITS.profileTextChars).nullish(),
    currentBio: text(LIMITS.currentBioChars).nullish(),
    profilePrompt: text(LIMITS.profilePromptChars).nullish(),
    /** The answer to `profilePrompt` that is to be improved. */
    currentAnswer: text(LIMITS.currentBioChars).nullish(),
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

    /** What the user wants to say, or their answer to a `question`. */
    intent: text(LIMITS.intentChars).nullish(),
    /** A message of the user's own, to be checked. */
    draft: text(LIMITS.messageChars).nullish(),
    /** Advice, questions and translations are written in it. */
    language: languageTag.nullish(),
    /** Other languages in which a chat needs no translation. */
    spokenLanguages: list(languageTag, LIMITS.spokenLanguages).nullish(),
    /** What is remembered of this one match. */
    facts: list(filledText(LIMITS.factChars), LIMITS.facts).nullish(),
    notes: text(LIMITS.contextChars).nullish(),
    dismissedCaution: z.enum(CAUTIONS).nullish(),

    practice: z.object({ scene: z.enum(SCENES), step: z.enum(PRACTICE_STEPS) }).nullish(),
    dateHelp: z.enum(DATE_HELP).nullish(),
    /** The app whose lengths a bio or a review keeps to. */
    profileApp: z.enum(PROFILE_APPS).nullish(),
    /** The profile to review. */
    entries: profileEntries.nullish(),
    /** Questions that the user answered, for a review that starts from a blank page. */
    interview: profileEntries.nullish(),
  })
  .superRefine((request, context) => {
    const refuse = (field: keyof typeof request, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const { kind, imageBase64: image } = request;
    const needsNoChat = request.draft || request.goal === 'afterDate' || request.goal === 'letDown';
    if (kind === 'reply' && !image && !request.messages?.length && !needsNoChat) {
      refuse('messages', 'a reply needs at least one message, imageBase64 or a draft');
    }
    const hasOwnWords = request.currentBio || request.currentAnswer;
    if (kind === 'bio' && !request.interests?.length && !hasOwnWords) {
      refuse('interests', 'a new bio needs at least one interest');
    }
    const hasProfile = request.entries?.length || request.interview?.length || request.profileText;
    if (kind === 'review' && !image && !hasProfile) {
      refuse('entries', 'a review needs entries, interview, profileText or imageBase64');
    }
    if (kind === 'practice' && !request.practice)
      refuse('practice', 'must give a scene and a step');
    if (image && !['reply', 'opener', 'review'].includes(kind)) {
      refuse('imageBase64', `a ${kind} takes no image`);
    }
    if (request.moreImagesBase64?.length && !request.imageBase64) {
      refuse('moreImagesBase64', 'the first image goes in imageBase64');
    }
  });

export type GenerationRequest = z.infer<typeof generationRequestSchema>;

/** The longest suggestion that may answer this request. */
export function suggestionLimit(request: Partial<GenerationRequest>): number {
  const { kind, bioLength, profileApp, profilePrompt, draft } = request;
  if (kind === 'review') return LIMITS.adviceChars;
  if (kind === 'reply' && draft && !fitsIn(draft, LIMITS.lineChars)) return LIMITS.messageChars;
  if (kind !== 'bio') return LIMITS.lineChars;
  const chosen = LIMITS.bioChars[bioLength ?? 'short'];
  return profileApp ? Math.min(chosen, entryLimit(profileApp, profilePrompt)) : chosen;
}

export function suggestionsWanted({ kind, rewrite, practice }: Partial<GenerationRequest>): number {
  const wantsOne =
    rewrite || kind === 'review' || (kind === 'practice' && practice?.step !== 'ideas');
  return wantsOne ? 1 : LIMITS.suggestions;
}

/** The size that base64 text decodes to. */
export function decodedBytes(base64: string): number {
  const padding = base64.slice(-2).split('=').length - 1;
  return Math.floor((base64.length * 3) / 4) - padding;
}
