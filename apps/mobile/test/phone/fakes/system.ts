import { EventEmitter } from 'node:events';

import { AppState, Linking } from 'react-native';

const events = new EventEmitter();

function addEventListener(name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

export const system = {
  launchLink: null,
  reset() {
    system.launchLink = null;
    AppState.currentState = 'active';
  },
  openLink(url) {
    // MainActivity keeps the newest intent as its own.
    system.launchLink = url;
    events.emit('url', { url });
  },
  moveApp(state) {
    AppState.currentState = state;
    events.emit('change', state);
  },
};

Object.assign(Linking, { addEventListener, getInitialURL: async () => system.launchLink });
Object.assign(AppState, { addEventListener });

/** The link that ShareIntents.kt makes. */
export function shareLink({ id, text, images = [] }) {
  const fields = [['id', id], ['text', text], ...images.map(image => ['image', image])];
  const query = fields.flatMap(([key, value]) =>
    value ? `${key}=${encodeURIComponent(value)}` : []
  );
  return `wingline://share?${query.join('&')}`;
}
