// Every label that the phone tests know. When a screen changes, only this file follows it.
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { lineOf, requests } from './fakes/networking';
import { launchApp } from './launchApp';

export const QUESTION = 'what are you up to this weekend?';
export const REPLIES = ['feeding my sourdough 🍞', 'plotting a hike. you?', 'café, if you ask'];
export const ANSWER = {
  suggestions: REPLIES,
  messages: [{ sender: 'them', text: QUESTION }],
  transcript: null,
  requestId: 'request-1',
};

/** Text by which a screen or a state is known. */
export const SIGNS = {
  notice: 'Suggestions are written by AI; review before sending',
  home: 'Reply to a chat',
  settings: 'App lock',
  locked: 'Wingline is locked',
  unlockFailed: "Couldn't confirm that it's you.",
  photosDenied: /allow.*photo|photo.*allow/i,
  diskFull: /Free up some space/,
  crashed: 'Something went wrong',
  emptyHistory: /^Nothing saved yet/,
};

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const app = {
  launch: launchApp,
  sees: async text => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen(),
  doesNotSee: text => expect(screen.queryByText(text)).toBeNull(),
  message: position => screen.findByLabelText(`Message ${position}`),

  acceptNotice: () => press('Accept'),
  tryAgain: () => press('Try again'),
  unlock: () => press('Unlock'),
  copyReply: index => userEvent.press(screen.getAllByRole('button', { name: 'Copy' })[index]),

  async restart() {
    screen.unmount();
    await launchApp();
  },

  async openHome() {
    await launchApp();
    await app.acceptNotice();
    await app.sees(SIGNS.home);
  },

  async typeChat(text) {
    await press(/Reply to a chat/);
    await press('Type', 'tab');
    fireEvent.changeText(await app.message(1), text);
  },

  async pickFromGallery() {
    await press(/Reply to a chat/);
    await press('Screenshot', 'tab');
    await press('Add from gallery');
  },

  /** Returns the request, for the test to answer. */
  async generate() {
    await waitFor(() => expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled());
    await press('Generate');
    return app.sentRequest();
  },

  /** The request that follows from sharing screenshots to the app. */
  requestForShare: () => app.sentRequest(),

  async sentRequest() {
    await waitFor(() => expect(requests).toHaveLength(1));
    return requests[0];
  },

  async receiveAnswer(request) {
    await act(async () => {
      request.write(lineOf(ANSWER));
      request.end();
    });
    await app.sees(REPLIES[2]);
  },

  async openScenes() {
    await userEvent.press(screen.getAllByRole('button', { name: 'Tips' })[0]);
    await press('Practice');
  },

  async startPractice() {
    await app.openScenes();
    await press(/^One-word answers/);
    await press('Start');
    await screen.findByLabelText('Your reply');
  },

  async switchLockOn() {
    await press('Settings');
    await press('App lock', 'switch');
    await screen.findByRole('switch', { name: 'App lock', checked: true });
  },

  async deleteAsScreenReader(title) {
    await press('See all');
    const rows = await screen.findAllByRole('button', { name: new RegExp(title) });
    fireEvent(rows.at(-1), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await press('Delete');
  },
};
