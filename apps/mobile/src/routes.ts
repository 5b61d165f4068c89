import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Prefill } from './forms';
import type { Submission } from './results';
import type { TipCategory } from './tips';

export type TabRoutes = { Home: undefined; Tips: undefined; History: undefined };

type FormParams = { prefill?: Prefill; noConversation?: boolean } | undefined;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Reply: FormParams;
  Opener: FormParams;
  Bio: FormParams;
  Results: Submission;
  HistoryDetail: { sessionId: string };
  Matches: undefined;
  Match: { matchId: string };
  TipCategory: { category: TipCategory };
  TipArticle: { articleId: string };
  Settings: undefined;
  AiNotice: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
