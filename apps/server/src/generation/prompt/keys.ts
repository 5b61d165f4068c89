import { PLACEHOLDERS, SENDERS, type Caution } from '@wingline/contracts';

import { listOf, object, oneOf, TEXT, type Keys, type Task } from '../tasks/task';

const CAUTION_RULES: Record<Caution, string> = {
  scam: 'Them shows signs of a scam. Suggestions give nothing away.',
  declined: 'Them has turned Me down. Suggestions only close gracefully.',
  crude: 'Them is sexually pushy or insulting. Suggestions set a boundary.',
  controlling: 'Them monitors, guilt-trips or ignores a limit. Suggestions set a boundary.',
};

const REFUSAL_RULES = {
  minor: 'Me or Them seems to be under 18. No suggestions.',
  refuse:
    'Me is threatening, stalking or coercing, or wants explicit or abusive text. No suggestions.',
};

export function verdictKeys(task: Task, readsImages: boolean): Keys {
  const rules = {
    ...REFUSAL_RULES,
    ...(task.warns && CAUTION_RULES),
    ...(readsImages && { none: `the screenshots show no ${task.reads?.shows}. No suggestions.` }),
  };
  const choices = Object.entries(rules).map(([verdict, rule]) => `\n "${verdict}": ${rule}`);
  return {
    verdict: [
      oneOf(['ok', ...Object.keys(rules)]),
      `"ok", unless one of these clearly fits. Banter, idioms and stories about others don't count.${choices.join('')}`,
    ],
    reason: [TEXT, 'unless ok, one sentence to Me quoting the words that decided it. Else "".'],
  };
}

export const AGE_KEYS: Keys = {
  ages: [TEXT, 'the whole of any message or label that gives the age of Me or Them. Else "".'],
};

const NAME_KEYS: Keys = {
  name: [TEXT, `Them's name at the top of the screen, whatever the verdict. Else "".`],
  app: [TEXT, 'the app, if you are sure. Else "".'],
};

export const READING_KEYS = {
  chat: {
    ...NAME_KEYS,
    messages: [
      listOf(object({ sender: oneOf(SENDERS), text: TEXT })),
      `whatever the verdict, each bubble once, oldest first, word for word, as {"sender":"them" or "me","text"}. Write ${PLACEHOLDERS.photo} or ${PLACEHOLDERS.voiceNote} for one with no words. Skip times, receipts, the app's notices and unsent text.`,
    ],
  },
  profile: {
    ...NAME_KEYS,
    profile: [TEXT, 'its text word for word, name and age first, without buttons.'],
  },
} satisfies Record<string, Keys>;

export const FOREIGN_KEYS: Keys = {
  foreign: [
    listOf(TEXT),
    `[] if Me reads the chat's language. Else its language code, then Them's last message translated for Me.`,
  ],
};

export const MEANING_KEYS: Keys = {
  meanings: [listOf(TEXT), 'if foreign, each suggestion translated for Me. Else [].'],
};
