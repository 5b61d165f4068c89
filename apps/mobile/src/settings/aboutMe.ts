import { fitsIn, LIMITS } from '@wingline/contracts';

import type { Services } from '../state';
import { saveSettings } from './preferences';

async function editAboutMe(services: Services, edit: (lines: string[]) => string[]) {
  const lines = services.store.state.getState().settings.aboutMe.split('\n');
  const aboutMe = edit(lines).join('\n').trim();
  if (fitsIn(aboutMe, LIMITS.aboutMeChars)) return saveSettings(services, { aboutMe });
  services.feedback.warn('About me has no room for that. Trim it in Settings.');
  return false;
}

export async function addToAboutMe(services: Services, facts: readonly string[]) {
  if (await editAboutMe(services, lines => [...lines, ...facts]))
    services.feedback.toast('Added to About me');
}

/** Keeps one line for the question. An empty answer removes it. */
export function rememberAnswer(services: Services, question: string, answer: string) {
  return editAboutMe(services, lines => [
    ...lines.filter(line => !line.startsWith(question)),
    answer.trim() && `${question} ${answer.trim()}`,
  ]);
}
