import { countOf } from '../sessions';
import type { Services } from '../state';
import type { Settings } from '../storage';

export const AUTO_DELETE_CHOICES = [null, 7, 30] as const;

export const AUTO_DELETE_NOTE =
  'Covers chats, facts, drafts, practices, reviews and the matches that Wingline made. Anything with a favourite or a coming date stays, as do your own profile and the names and notes of matches that you added.';

export const autoDeleteLabel = (days: Settings['autoDeleteDays']) =>
  days ? countOf(days, 'day') : 'Never';

export function saveSettings({ store, feedback }: Services, change: Partial<Settings>) {
  return feedback.saved(store.updateSettings(change));
}

export async function setKeepScreenshots(services: Services, keepScreenshots: boolean) {
  const { store, feedback } = services;
  if (!(await saveSettings(services, { keepScreenshots })) || keepScreenshots) return;

  await store.loadHistory();
  const kept = store.state.getState().sessions.flatMap(session => session.imageFiles).length;
  if (kept === 0) return;
  const answer = await feedback.ask({
    title: `Delete ${countOf(kept, 'kept screenshot')}?`,
    detail: 'The messages that were read stay in History.',
    answers: ['Delete screenshots'],
    decline: 'Keep them',
  });
  if (answer) await feedback.saved(store.deleteScreenshots(), 'Screenshots deleted');
}

export const UNLOCK_FAILED = "Couldn't confirm that it's you.";

/** Asks the phone first either way, so that only its owner changes the lock. */
export async function setAppLock(services: Services, appLock: boolean) {
  const result = await services.appLock.unlock();
  if (result === 'unavailable' && appLock) {
    services.feedback.warn('Set a passcode or fingerprint on this phone first.');
  } else if (result === 'failed') {
    services.feedback.warn(UNLOCK_FAILED);
  } else if (result !== 'cancelled') {
    await saveSettings(services, { appLock });
  }
}

export async function setAutoDelete(services: Services, days: Settings['autoDeleteDays']) {
  const { store, feedback } = services;
  const current = store.state.getState().settings.autoDeleteDays ?? Infinity;
  const agreed =
    (days ?? Infinity) >= current ||
    (await feedback.ask({
      title: `Delete history after ${autoDeleteLabel(days)}?`,
      detail: `Anything older goes now. ${AUTO_DELETE_NOTE}`,
      answers: ['Turn on auto-delete'],
    }));
  if (agreed && (await saveSettings(services, { autoDeleteDays: days }))) {
    await feedback.saved(store.deleteExpired());
  }
}
