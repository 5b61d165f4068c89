import { fitsIn, LIMITS } from '@wingline/contracts';

import type { Services } from '../state';
import { saveSettings } from './preferences';

async function editAboutMe(services: Services, edit: (lines: string[]) => string[]) {
  const lines = services.store.state.getState().settings.aboutMe.split('\n');
  const aboutMe = edit(lines).join('\n').trim();
  if (fitsIn(aboutMe, LIMITS.aboutMeChars)) return saveSettings(services, { aboutMe });
  services.feedback.warn('About me has no room for more. Trim it in Settings.');
  return false;
}

/** Adds as many of the facts as there is room for. */
export async function addToAboutMe(services: Services, facts: readonly string[]) {
  for (const fact of facts) {
    const add = (lines: string[]) => (lines.includes(fact) ? lines : [...lines, fact]);
    if (!(await editAboutMe(services, add))) return;
  }
  services.feedback.toast('Added to About me');
}

/** Keeps one line for the question. An empty answer removes it. */
export function rememberAnswer(services: Services, question: string, answer: string) {
  return editAboutMe(services, lines => [
    ...lines.filter(line => !line.startsWith(question)),
    answer.trim() && `${question} ${answer.trim()}`,
  ]);
}
