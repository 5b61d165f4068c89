import { FORM_ROUTES, replaceFrom, useAppNavigation, type Prefill } from '../routes';
import { useServices } from '../state';
import { hasText } from './drafts';

/** Opens a prefilled form, asking first if that would replace half-written text. */
export function useOpenForm(): (prefill: Prefill) => void {
  const navigation = useAppNavigation();
  const { store, feedback, newId } = useServices();

  async function open(prefill: Prefill) {
    const { kind } = prefill.draft;
    const unfinished = store.state.getState().drafts[kind];
    if (unfinished && hasText(unfinished)) {
      const answer = await feedback.ask({
        title: `Replace your unfinished ${kind}?`,
        detail: 'The text you started earlier will be discarded.',
        answers: ['Replace'],
      });
      if (!answer || !(await feedback.saved(store.saveDraft(kind, null)))) return;
    }
    const form = { key: newId(), name: FORM_ROUTES[kind], params: { prefill } };
    // Two forms of one kind would overwrite each other's draft, so an open one gives way.
    replaceFrom(navigation, form, [FORM_ROUTES[kind], 'Results']);
  }

  return prefill => void open(prefill);
}
