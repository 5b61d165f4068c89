import { fitChat, isBlank, LIMITS, type Goal } from '@wingline/contracts';
import { useRef } from 'react';

import type { SharedContent } from '../native';
import { replaceFrom, useAppNavigation } from '../routes';
import { useServices } from '../state';
import { EMPTY_ROW } from '../sessions';
import { wordingOf, type Draft, type Screenshot, type Session } from '../storage';
import { blankDraft, toInput } from './drafts';
import { pickScreenshots } from './pickScreenshots';
import { useOpenForm } from './useOpenForm';

export const FILE_PROBLEMS: Record<NonNullable<SharedContent['problem']>, string> = {
  tooLarge: `That file is over ${LIMITS.chatFileBytes / 2 ** 20} MB. Export the chat without media.`,
  unreadable: "Couldn't read that file. Use a screenshot, or a chat exported as .txt or .zip.",
};

/** With no match to hold the chat, the session's own lines become the next form's first rows. */
function carriedOn(session: Session): Partial<Draft> {
  if (session.matchId) return {};
  const sent = session.suggestions
    .filter(line => line.sent || line.id === session.copiedLineId)
    .map(line => ({ sender: 'me' as const, text: wordingOf(session, line) }));
  return {
    messages: [...fitChat([...session.messages, ...sent]).messages, EMPTY_ROW],
    context: session.context,
  };
}

/** The short ways to replies, which skip the form or fill it in. */
export function useQuickReply(matchId: string | null = null) {
  const services = useServices();
  const { store, device, feedback, newId } = services;
  const navigation = useAppNavigation();
  const openForm = useOpenForm();
  const picking = useRef(false);

  const draftWith = (fields: Partial<Draft>): Draft => ({
    ...blankDraft('reply', store.state.getState().settings.defaultTone),
    matchId,
    roundId: newId(),
    ...fields,
  });

  function generate(fields: Partial<Draft>, screenshots: Screenshot[] = []) {
    const params = { input: toInput(draftWith(fields), screenshots), screenshots };
    replaceFrom(navigation, { key: newId(), name: 'Results', params }, [
      'Reply',
      'Opener',
      'Results',
    ]);
  }

  async function screenshot(from: 'gallery' | string[]) {
    if (picking.current && from === 'gallery') return;
    picking.current = true;
    const { added, problem, denied } = await pickScreenshots(services, from);
    picking.current = false;
    if (problem) feedback.warn(problem);
    if (denied) {
      const params = { setback: 'denied', matchId };
      replaceFrom(navigation, { key: newId(), name: 'Reply', params }, ['Reply']);
    }
    if (added.length > 0) generate({}, added);
  }

  const type = (fields: Partial<Draft> = {}, pastedText?: string) =>
    openForm({ draft: draftWith({ inputMode: 'text', ...fields }), pastedText });

  async function paste() {
    const text = (await device.readClipboard().catch(feedback.report)) ?? '';
    if (isBlank(text)) feedback.warn('There is no text on the clipboard. Copy the chat first.');
    else type({}, text);
  }

  return {
    type: () => type(),
    carryOn: (session: Session) => type(carriedOn(session)),
    screenshot: () => void screenshot('gallery'),
    paste: () => void paste(),
    /** Writes from the match's stored chat alone. */
    toward: (goal: Goal, context: string | null = null) => generate({ goal, context }),
    receive({ imageUris, text, problem }: SharedContent) {
      if (problem) feedback.warn(FILE_PROBLEMS[problem]);
      else if (imageUris.length > 0) void screenshot(imageUris);
      else if (text?.trim()) type({}, text);
    },
  };
}
