import { COACHING_TOURS } from './coaching';
import { FORM_TOURS } from './form';
import { HISTORY_TOURS } from './history';
import { MATCH_TOURS } from './match';
import { RESULTS_TOURS } from './results';
import { SETTINGS_TOURS } from './settings';

/** Walks through every screen and state, calling `stop` with the name of each. */
export const TOURS = {
  ...COACHING_TOURS,
  ...FORM_TOURS,
  ...HISTORY_TOURS,
  ...MATCH_TOURS,
  ...RESULTS_TOURS,
  ...SETTINGS_TOURS,
};
