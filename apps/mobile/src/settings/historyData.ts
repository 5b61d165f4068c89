import { format } from 'date-fns/format';

import { countOf } from '../sessions';
import type { Services } from '../state';

type OnProgress = (share: number) => void;

const tell = ({ feedback }: Services, title: string, detail: string) =>
  void feedback.ask({ title, detail, answers: [], decline: 'OK' });

export async function exportHistory(services: Services, onProgress: OnProgress) {
  const { store, device, appLock, feedback, now } = services;
  const fileName = `wingline-${format(now(), 'yyyy-MM-dd')}.json`;
  let leftOut = 0;
  try {
    const saved = await appLock.runErrand(() =>
      device.documents.save(fileName, async append => {
        leftOut = (await store.exportHistory({ append, onProgress })).screenshotsLeftOut;
      })
    );
    if (!saved) return;
    if (leftOut === 0) return feedback.toast('History exported');
    tell(
      services,
      'History exported',
      `All of the text is in the file, but ${countOf(leftOut, 'screenshot')} did not fit.`
    );
  } catch (error) {
    feedback.warn(`Couldn't export your history. ${feedback.adviseOn(error)}`);
  }
}

export async function importHistory(services: Services, onProgress: OnProgress) {
  const { store, device, appLock, feedback } = services;
  const explain = (detail: string) => tell(services, "Couldn't import that file", detail);
  const keepScreenshots = () =>
    feedback
      .ask({
        title: 'This export holds screenshots',
        detail: 'Importing them switches on Keep screenshots. The messages come across either way.',
        answers: ['Keep screenshots'],
        decline: 'Import without them',
        harmless: true,
      })
      .then(Boolean);

  try {
    const text = await appLock.runErrand(() => device.documents.open());
    if (text === null) return;
    const result = await store.importHistory(text, { keepScreenshots, onProgress });
    if (result.status === 'rejected') return explain(result.reason);

    const { added, updated } = result;
    const changes = [
      added > 0 && `${countOf(added, 'item')} added`,
      updated > 0 && `${updated} updated`,
    ];
    feedback.toast(
      added + updated > 0
        ? `Imported: ${changes.filter(Boolean).join(', ')}`
        : 'Your history is up to date'
    );
  } catch (error) {
    explain(`It couldn't be read or saved. ${feedback.adviseOn(error)}`);
  }
}

export async function confirmClearAll({ store, feedback, withPhotos }: Services) {
  const answer = await feedback.ask({
    title: 'Clear all history?',
    detail:
      'Every chat, favourite, match, draft, practice, saved profile and screenshot on this phone will be deleted.',
    answers: ['Clear all'],
  });
  const clear = () => withPhotos(() => store.clearAll());
  if (answer) await feedback.saved(clear(), 'History cleared');
}
