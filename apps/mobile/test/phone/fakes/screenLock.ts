import { onAndroid } from './disk';
import { system } from './system';

export const security = {
  reset() {
    Object.assign(security, {
      hasScreenLock: true,
      beforeAndroid11: false,
      /** How the next prompts end. */
      answer: 'unlocked',
      prompts: 0,
      previewHidden: false,
    });
  },
};

export const ScreenLock = {
  async confirmOwner() {
    if (!security.hasScreenLock) return 'unavailable';
    security.prompts += 1;
    // The iOS prompt makes the app inactive. Before Android 11 the prompt is another activity.
    await Promise.resolve();
    if (!onAndroid) system.moveApp('inactive');
    else if (security.beforeAndroid11) system.moveApp('background');
    await Promise.resolve();
    system.moveApp('active');
    if (security.answer instanceof Error) throw security.answer;
    return security.answer;
  },
};

export const AppSwitcher = {
  setPreviewHidden(hidden) {
    security.previewHidden = hidden;
  },
};
