import { CommonActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Scene } from '@wingline/contracts';

import type { Draft, Screenshot, SessionInput } from './storage';

/** What a form opens with in place of its draft. */
export interface Prefill {
  draft: Draft;
  screenshots?: readonly Screenshot[];
  /** From the clipboard or the share sheet, for the form to read once it is open. */
  pastedText?: string;
}

/** Why a screenshot led to a form instead of to cards. */
export type FormSetback = 'nothingFound' | 'unreadScript' | 'denied';

/** `matchId` is who the screenshot behind a setback was for. */
type FormParams = { prefill?: Prefill; setback?: FormSetback; matchId?: string | null } | undefined;

export const FORM_ROUTES = { reply: 'Reply', opener: 'Opener', bio: 'Bio' } as const;

export interface Submission {
  input: SessionInput;
  screenshots: readonly Screenshot[];
}

export type TabRoutes = {
  Home: undefined;
  Matches: undefined;
  Tips: undefined;
  /** A new `visit` clears the search and filters. */
  History: { visit: string } | undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Reply: FormParams;
  Opener: FormParams;
  Bio: FormParams;
  Results: Submission;
  HistoryDetail: { sessionId: string };
  Match: { matchId: string };
  EditChat: { matchId: string };
  MyProfile: undefined;
  Scenes: undefined;
  Practice: { scene: Scene };
  TipCategory: { categoryId: string };
  TipArticle: { articleId: string };
  Settings: undefined;
  Languages: undefined;
  Shortcuts: undefined;
  AiNotice: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

type Navigation = NativeStackNavigationProp<Routes>;

export const useAppNavigation = () => useNavigation<Navigation>();

/** Opens a route in place of the first of `names` on the stack and all above it, or else on top. */
export function replaceFrom(
  navigation: Navigation,
  route: { key: string; name: keyof Routes; params: object },
  names: readonly string[]
): void {
  const stack = navigation.getParent<Navigation | undefined>() ?? navigation;
  stack.dispatch(state => {
    const first = state.routes.findIndex(({ name }) => names.includes(name));
    const kept = first < 0 ? state.routes : state.routes.slice(0, first);
    return CommonActions.reset({ ...state, routes: [...kept, route], index: kept.length });
  });
}
