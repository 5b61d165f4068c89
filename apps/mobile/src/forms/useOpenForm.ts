import { CommonActions } from '@react-navigation/native';

import type { Prefill } from './drafts';
import { useServices } from '../state';
import { useAppNavigation } from '../routes';

const FORMS = { reply: 'Reply', opener: 'Opener', bio: 'Bio' } as const;

/** Opens a prefilled form, asking first if that would replace half-written text. */
export function useOpenForm(): (prefill: Prefill) => void {
  const navigation = useAppNavigation();
  const { store, feedback, newId } = useServices();

  async function open(prefill: Prefill) {
    const { kind, matchId, continuesChat, messages } = prefill.draft;
    const push = (params: { prefill?: Prefill }) =>
      navigation.dispatch(state => {
        // Two forms of one kind would overwrite each other's draft, so an open one gives way.
        const open = state.routes.findIndex(route => route.name === FORMS[kind]);
        const kept = open < 0 ? state.routes : state.routes.slice(0, open);
        const routes = [...kept, { key: newId(), name: FORMS[kind], params }];
        return CommonActions.reset({ ...state, routes, index: kept.length });
      });

    const unfinished = store.state.getState().drafts[kind];
    if (!unfinished) return push({ prefill });

    const awaitsAnswer = continuesChat && messages.every(row => !row.text);
    if (awaitsAnswer && unfinished.continuesChat && unfinished.matchId === matchId) return push({});

    const answer = await feedback.ask({
      title: `Replace your unfinished ${kind}?`,
      detail: 'The text you started earlier will be discarded.',
      answers: ['Replace'],
    });
    if (answer && (await feedback.saved(store.saveDraft(kind, null)))) push({ prefill });
  }

  return prefill => void open(prefill);
}
