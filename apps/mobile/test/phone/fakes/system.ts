import { EventEmitter } from 'node:events';

import { AppState } from 'react-native';

import { onAndroid } from './disk';

const events = new EventEmitter();

export const system = {
  reset() {
    AppState.currentState = 'active';
    Object.assign(system, {
      language: 'en-GB',
      colorScheme: 'unspecified',
      rememberedAppearance: null,
      /** `{ text }`, `{ image }`, or null for an empty clipboard. */
      clip: null,
      sharedOut: [],
      closesShareSheet: false,
    });
  },
  moveApp(state) {
    if (state === AppState.currentState) return;
    AppState.currentState = state;
    events.emit('change', state);
  },
};

AppState.addEventListener = (name, listener) => {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
};

export const haptics = { trigger: jest.fn() };

export const systemModules = {
  RNHapticFeedback: haptics,
  UserPreferences: {
    getLanguage: () => system.language,
    rememberAppearance: appearance => (system.rememberedAppearance = appearance),
  },
  Appearance: {
    addListener() {},
    removeListeners() {},
    getColorScheme: () => (system.colorScheme === 'dark' ? 'dark' : 'light'),
    setColorScheme: scheme => (system.colorScheme = scheme),
  },
  RNCClipboard: {
    addListener() {},
    removeListeners() {},
    setString: text => (system.clip = { text }),
    // The Java joins the clip's text to an empty string, even when it is null.
    getString: async () => system.clip?.text ?? (onAndroid && system.clip ? 'null' : ''),
  },
  // Android never learns whether the sheet was used.
  ShareModule: {
    async share({ message }) {
      system.sharedOut.push(message);
      return { action: 'sharedAction' };
    },
  },
  ActionSheetManager: {
    showShareActionSheetWithOptions({ message }, _onFailure, onClose) {
      system.sharedOut.push(message);
      onClose(!system.closesShareSheet);
    },
  },
};
