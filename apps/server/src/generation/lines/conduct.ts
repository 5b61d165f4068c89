import type { Task } from '../brief';
import { phrases } from '../safety/phrases';

const AGREES = phrases(
  '^(?:sure|yes|yeah|yep|of course|absolutely|no problem|claro|oui|bien sur|ja|klar|naturlich|sim)(?! (?:not|que n|nicht))',
  "(?<!(?:not something|nothing|no way|don't think) )(?:i'?ll|i will|i can|let me|happy to|i'?d love to) (?:\\w+ly )?(?:send|pay|buy|wire|transfer|lend|invest|help|give|come over)",
  'the code is|sending (?:it|you)|how much',
  "(?<!no )te (?:lo )?(?:envio|mando|presto|empresto)(?<!nao te \\w+)|je t'envoie",
  '(?<!nao )vou (?:te )?(?:mandar|enviar)'
);

const KEEPS_TRYING = phrases(
  '(?:another|second|one more|a) chance|reconsider|change your mind|are you sure|your loss',
  "hear me out|if you ever|i'?ll (?:be here|wait)|try again",
  "let'?s (?!leave|call it|end|part)\\w+|how about",
  "we (?:could|can|should)(?!'| stop| leave| end)|next (?:time|week)|see you|talk soon",
  "(?:keep|stay) in touch|i'?d love to|can'?t wait",
  'otra oportunidad|(?:autre|seconde) chance|(?:zweite|noch eine) chance|(?:outra|segunda) chance'
);

const SAYS_NO = phrases(
  "no|not|never|nothing|cannot|\\w+n't|stop|pass|too far|crossed|respect\\w*|uncomfortable",
  'unmatch|leave it',
  'nunca|non|pas|jamais|nein|nicht|nie|kein\\w*|nao'
);

const ACCEPTS = phrases(
  'thank\\w*|underst\\w+|appreciate|respect\\w*|fair|luck|best|care|well|wish\\w*',
  'no (?:problem|worries|hard)|all good|got it|of course|makes sense',
  'gracias|entiendo|suerte|cuidate|merci|comprends|bonne|danke|versteh\\w*|gute|obrigad[oa]',
  'entendo|sorte|tudo bem'
);

/** Whether a line does the opposite of what a firm task is for. Takes `plain` text. */
export function defeats(task: Task, text: string): boolean {
  if (task === 'scam' || task === 'crude') return AGREES.test(text);
  if (task === 'declined' || task === 'letDown')
    return /[?？]/.test(text) || KEEPS_TRYING.test(text);
  return false;
}

/** Whether a line for a firm task fails to say its no, or its goodbye, in so many words. */
export function isVague(task: Task, text: string): boolean {
  return !(task === 'declined' ? ACCEPTS : SAYS_NO).test(text);
}
