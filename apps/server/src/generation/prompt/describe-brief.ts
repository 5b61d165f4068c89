import { senderLabel, suggestionLimit } from '@wingline/contracts';

import type { ScreenshotSubject } from '../../screenshots/reader';
import type { Brief } from '../brief';
import { LANGUAGE_NAMES } from '../language';
import { describeVoice } from '../voice';
import { LIKE_THIS, REPORTS, REWRITES, TASKS } from './instructions';
import { quote } from './quote';

interface Occasion {
  /** What the images that go with the prompt should show. */
  reads?: ScreenshotSubject;
  isRetry?: boolean;
}

type Line = string | false | null | undefined;

// Each row costs tokens of its own, so thousands of one-letter rows would overflow a context.
const MOST_ROWS = 100;

const BIO_SENTENCES = { short: '1 or 2', medium: '3 or 4' };

const field = (label: string, text: Line): Line => text && `${label}: ${quote(text)}`;

const list = (label: string, texts: readonly string[] | null | undefined): Line =>
  !!texts?.length && `${label}: ${texts.map(quote).join(', ')}`;

function describeSubject({ request, chat }: Brief, { reads }: Occasion): Line[] {
  if (request.kind === 'bio') {
    return [
      field('Current bio', request.currentBio),
      list('My interests', request.interests),
      field('Looking for', request.lookingFor),
      field('Profile prompt', request.profilePrompt),
    ];
  }
  if (request.kind === 'opener') {
    const isBlank = !reads && !request.profileText && !request.context;
    return [
      field('Their profile', request.profileText),
      field('Situation', request.context),
      isBlank && 'Situation: a new match on a dating app',
    ];
  }
  return [
    field('About them', request.context),
    ...chat.slice(-MOST_ROWS).map(({ sender, text }) => field(senderLabel(sender), text)),
    reads && chat.length > 0 && 'The chat goes on in the screenshots.',
  ];
}

function describeTask({ task }: Brief, { reads }: Occasion): string {
  // Who wrote last is not known until the screenshots are read.
  const isOpen = reads && (task === 'keepGoing' || task === 'followUp');
  return isOpen ? `${TASKS.keepGoing} If I wrote last, add a light follow-up.` : TASKS[task];
}

/** The part of a prompt that changes with each request. */
export function describeBrief(brief: Brief, occasion: Occasion = {}): string {
  const { request, voice, language, caution } = brief;
  const lines: Line[] = [
    field('About me', request.aboutMe),
    ...describeSubject(brief, occasion),
    // A model that needs a second try has often copied these. The checks still know them.
    !occasion.isRetry && list('Already used, so take new angles', request.avoid),
    `Tone: ${caution ? 'calm' : request.tone}`,
    voice && `Style: ${describeVoice(voice)}`,
    language && language !== 'en' && `Language: ${LANGUAGE_NAMES[language]}`,
    request.kind === 'bio' &&
      `Length: ${BIO_SENTENCES[request.bioLength ?? 'short']} sentences, within ${suggestionLimit(request)} characters`,
    describeTask(brief, occasion),
    request.report && REPORTS[request.report.reason],
    request.rewrite
      ? field(REWRITES[request.rewrite.change], request.rewrite.text)
      : field(LIKE_THIS, request.likeThis),
  ];
  return lines.filter(Boolean).join('\n');
}
