import { LIMITS, type DateHelp } from '@wingline/contracts';

import { GenerationFailure } from '../../api';
import type { Send } from '../../calls';
import { memoryOf, toSentChat } from '../../sessions';
import type { Services } from '../../state';
import { changeMatch } from '../filing';

/** Adds three ideas or questions to those that the match keeps, to be read again offline. */
export async function writeDateHelp(services: Services, id: string, help: DateHelp, send: Send) {
  const { store } = services;
  if (store.state.getState().history !== 'loaded') await store.loadHistory();
  const { matches, settings } = store.state.getState();
  const match = matches.find(one => one.id === id);
  if (!match) return;

  const latest = (lines: string[]) => [...new Set(lines)].slice(-LIMITS.avoidedLines);
  const { suggestions } = await send({
    ...memoryOf(match),
    kind: 'date',
    dateHelp: help,
    tone: settings.defaultTone,
    aboutMe: settings.aboutMe,
    messages: toSentChat(match.chat),
    avoid: latest(match.dateHelp[help]),
  }).catch(async (error: unknown) => {
    if (error instanceof GenerationFailure && error.details.response?.underage)
      await changeMatch(services, id, () => ({ underage: true }));
    throw error;
  });
  await changeMatch(services, id, ({ dateHelp }) => ({
    dateHelp: { ...dateHelp, [help]: latest([...dateHelp[help], ...suggestions]) },
  }));
}
