import { setImmediate } from 'node:timers/promises';

import { generationRequestSchema } from '@wingline/contracts';

import { GenerationFailure } from '../../src/api';
import { runCall } from '../../src/calls';
import { toInput } from '../../src/forms/drafts';
import { createDraftForm } from '../../src/forms/useDraft';
import { firstAsk, withActions, workOn } from '../../src/results/actions';
import { createResults } from '../../src/results/createResults';
import { viewOf } from '../../src/results/resultsView';
import { createServices } from '../../src/state';
import { createMemoryDevice, newTestId, TEST_TIME } from '../support';

/** With OCR the chat and the name ride on the first line. The model gives them only in the last. */
export const READERS = ['ocr', 'model'];

/** Lines that start with ">" are the user's own. */
export const chat = (...lines) =>
  lines.map(line => ({
    sender: line.startsWith('>') ? 'me' : 'them',
    text: line.replace(/^>/, ''),
  }));

export const CLIMBING = chat(
  'just back from bouldering in Fontainebleau',
  '>jealous, did your fingers survive',
  'barely, I taped three of them together'
);
export const BAKING = chat(
  'my sourdough starter exploded overnight',
  '>condolences to your kitchen ceiling',
  'the landlord must never discover this'
);

/** The app's rules on a memory device, with a server whose answers the test gives piece by piece. */
export async function openApp(reader = 'ocr') {
  const device = createMemoryDevice();
  const [requests, waiting] = [[], []];
  let [time, running] = [Date.parse(TEST_TIME), Promise.resolve(true)];

  const generate = (request, { onLines }) =>
    new Promise((resolve, reject) => {
      requests.push(generationRequestSchema.parse(request));
      waiting.push({ onLines, resolve, reject, number: requests.length });
    });
  const now = () => new Date((time += 1));
  const services = await createServices({ device, generate, now, newId: newTestId });
  const stored = () => services.store.state.getState();

  /** Opens Results, as Generate does. */
  function submit(input, screenshots) {
    const results = createResults(services, { input, screenshots });
    const handle = withActions(results, ask => {
      results.dispatch({ type: 'started', ask });
      const work = send => workOn(results)(ask, send);
      return (running = runCall(services, results.dispatch, work, new AbortController().signal));
    });
    void handle.start(firstAsk(input));

    const view = () => viewOf(results.state.getState(), results.session(), stored().matches);
    return {
      ...handle,
      view,
      now: results.state.getState,
      texts: () => view().cards.map(card => card?.text ?? null),
      regenerate: (change = {}) => void handle.start({ choices: { ...view().choices, ...change } }),
    };
  }

  /** A form that stays open, so that it can be sent again. Each string stands for a screenshot. */
  function openForm(fields = {}, kind = 'reply') {
    const form = createDraftForm(services, kind);
    form.update({ ...(fields.messages && { inputMode: 'text' }), ...fields });
    function send(...images) {
      const screenshots = images.map(image => [image]);
      form.update({});
      return submit(toInput(form.state.getState(), screenshots), screenshots);
    }
    return { ...form, send };
  }

  /** Sends the first cards of the answer to the next request. */
  async function begin(answer = {}, cards = 1) {
    while (waiting.length === 0) await setImmediate();
    const [call, ended] = [waiting.shift(), running];
    const { suggestions = [1, 2, 3].map(at => `Card ${at} of answer ${call.number}`) } = answer;
    const { messages, match, profileText, coach, ...lead } = answer;
    const first = reader === 'ocr' ? { ...lead, messages, match } : lead;
    const lines = suggestions.map((suggestion, at) => ({ ...(at === 0 && first), suggestion }));
    for (let count = 1; count <= cards; count += 1) call.onLines(lines.slice(0, count));

    return {
      finish() {
        call.resolve({ ...answer, suggestions, transcript: null, requestId: 'request' });
        return ended;
      },
      fail(reason, details = {}) {
        call.reject(new GenerationFailure(reason, details));
        return ended;
      },
    };
  }

  const answer = async (fields = {}) => (await begin(fields, 3)).finish();
  const fail = async (reason, details = {}) => (await begin({}, 0)).fail(reason, details);

  /** A screenshot of a chat, from Home or under a match, answered in full. */
  async function screenshot(name, messages, { matchId = null, facts = [] } = {}) {
    const results = openForm({ matchId }).send(newTestId());
    await answer({ messages, match: { name, app: 'Hinge', facts } });
    return results;
  }

  return {
    device,
    services,
    requests,
    stored,
    openForm,
    begin,
    answer,
    fail,
    screenshot,
    /** Waits for a dialog, and returns it. */
    async question() {
      while (!services.feedback.state.getState().question) await setImmediate();
      return services.feedback.state.getState().question;
    },
    refuse: (response = {}) => fail('refused', { response }),
    /** Waits for a call that ends without the server. */
    settle: () => running,
    /** Waits for every write so far. */
    flush: () => services.store.updateSettings({}),
    onDisk: () => [...device.keyValue.rows.values()].join(),
    lastRequest: () => JSON.stringify(requests.at(-1)),
    chatOf: id =>
      stored()
        .matches.find(match => match.id === id)
        .chat.map(({ sender, text }) => ({ sender, text })),
    /** Returns the ID of a match that the app makes from a screenshot. */
    meet: async (name, messages, facts = []) =>
      (await screenshot(name, messages, { facts })).session().matchId,
  };
}
