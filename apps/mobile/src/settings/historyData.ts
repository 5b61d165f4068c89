import { format } from 'date-fns/format';

import { countOf } from '../sessions';
import type { Services } from '../state';
import { ExportTooLargeError, holdsScreenshots } from '../storage';

export async function exportHistory({ store, device, appLock, feedback, now }: Services) {
  try {
    const text = await store.exportHistory();
    const fileName = `wingline-${format(now(), 'yyyy-MM-dd')}.json`;
    const saved = await appLock.runErrand(() =>
      device.documents.save(fileName, append => append(text))
    );
    if (saved) feedback.toast('History exported');
  } catch (error) {
    const tooLarge = error instanceof ExportTooLargeError;
    feedback.warn(tooLarge ? error.message : "Couldn't export your history. Try again.");
  }
}

export async function importHistory({ store, device, appLock, feedback }: Services) {
  const explain = (detail: string) =>
    feedback.ask({ title: "Couldn't import that file", detail, answers: [], decline: 'OK' });
  try {
    const text = await appLock.runErrand(() => device.documents.open());
    if (text === null) return;
    if (holdsScreenshots(text) && !store.state.getState().settings.keepScreenshots) {
      const keep = await feedback.ask({
        title: 'This export holds screenshots',
        detail: 'Importing them switches on Keep screenshots. The messages come across either way.',
        answers: ['Keep screenshots'],
        decline: 'Import without them',
        harmless: true,
      });
      if (keep) await store.updateSettings({ keepScreenshots: true });
    }
    const result = await store.importHistory(text);
    if (result.status === 'rejected') return void explain(result.reason);

    const { sessions, matches } = result;
    const added = `${countOf(sessions, 'session')} and ${countOf(matches, 'match', 'matches')}`;
    feedback.toast(sessions + matches ? `Imported ${added}` : 'Your history is up to date');
  } catch {
    void explain("The file couldn't be read or saved. Check your free space and try again.");
  }
}

export async function confirmClearAll({ store, feedback, withPhotos }: Services) {
  const answer = await feedback.ask({
    title: 'Clear all history?',
    detail: 'Every session, favourite, match, draft and screenshot on this phone will be deleted.',
    answers: ['Clear all'],
  });
  const clear = () => withPhotos(() => store.clearAll());
  if (answer) await feedback.saved(clear(), 'History cleared');
}
