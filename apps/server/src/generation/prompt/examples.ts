import type { Exchange } from '../../model/model';
import { createBrief, isFirm, type Brief, type Task, type TextRequest } from '../brief';
import type { Language } from '../language';
import { wording, type Wording } from '../lines/similarity';
import { describeBrief } from './describe-brief';
import translated from './examples-by-language.json';
import written from './examples.json';

// A task's own example comes last: models follow the nearest one, and the rest stay cached.
const SHOWN_FOR: Record<Task, (keyof typeof written)[]> = {
  keepGoing: ['keepGoing'],
  followUp: ['keepGoing', 'followUp'],
  newTopic: ['keepGoing', 'newTopic'],
  askOut: ['keepGoing', 'askOut'],
  revive: ['keepGoing', 'revive'],
  afterDate: ['keepGoing'],
  controlling: ['crude'],
  letDown: ['letDown'],
  declined: ['declined'],
  crude: ['crude'],
  scam: ['scam'],
  opener: ['opener'],
  pickup: ['opener', 'pickup'],
  bio: ['bio'],
  improveBio: ['bio'],
  answerPrompt: ['bio', 'answerPrompt'],
};

interface Example extends Exchange {
  /** The wording of each suggestion, to notice one that is copied. */
  wordings: Wording[];
}

function toExample(
  { request, suggestions }: { request: object; suggestions: string[] },
  language?: Language
): Example {
  return {
    input: describeBrief({ ...createBrief(request as TextRequest), language }),
    answer: JSON.stringify({ verdict: 'ok', suggestions }),
    wordings: suggestions.map(wording),
  };
}

const BY_GROUP = new Map(
  Object.entries(written).map(([group, members]) => [group, members.map(one => toExample(one))])
);
const BY_LANGUAGE = new Map(
  Object.entries(translated).flatMap(([language, members]) =>
    Object.entries(members).map(
      ([use, one]) => [`${language} ${use}`, toExample(one, language as Language)] as const
    )
  )
);

/** Worked answers, which teach length, register and language better than rules do. */
export function examplesFor({ task, language, request }: Brief): Example[] {
  const local = BY_LANGUAGE.get(`${language} ${isFirm(task) ? task : request.kind}`);
  if (local) return [local];
  const redraft = request.rewrite?.change ?? (request.likeThis && 'likeThis');
  const groups = redraft && !isFirm(task) ? [...SHOWN_FOR[task], redraft] : SHOWN_FOR[task];
  return groups.flatMap(group => BY_GROUP.get(group) ?? []);
}
