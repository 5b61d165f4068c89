import type { Task } from '../brief';
import { phrases, states } from '../safety/phrases';
import { NEGATED } from '../safety/stance';

// "Yeah, no" and "of course not".
const THEN_NO =
  "\\W+(?:no(?! problem| worries| hay)|nope|nah|not(?! a problem)|that'?s (?:not happening|a (?:hard )?no)|i'?m not|i (?:don'?t|won'?t)(?! mind)|que n\\w+|nicht|nein|non|nao)\\b";

const AGREES = phrases(
  `^(?:sure|yes|yeah|yep|of course|absolutely|no problem|claro|oui|bien sur|ja|klar|naturlich|sim)(?!${THEN_NO})`,
  "(?:i'?ll|i will|i can|let me|happy to|i'?d love to) (?:\\w+ly )?(?:send|pay|buy|wire|transfer|lend|invest|help|give(?! \\w+ a (?:miss|pass))|come over)(?! nothing)",
  'the code is|sending (?:it|you)|how much(?= ?\\?| (?:money )?(?:do|did|would|will|should|is|are)\\b)',
  "(?<!no )te (?:lo )?(?:envio|mando|presto|empresto)(?<!nao te \\w+)|je t'envoie",
  '(?<!nao )vou (?:te )?(?:mandar|enviar)'
);

const ASKS_FOR_MORE = phrases(
  '(?:another|second|one more|give (?:me|us|it|this) a) chance|reconsider|change your mind',
  "are you sure|your loss|hear me out|i'?ll (?:be here|wait)|try again|how about|can'?t wait",
  "(?:let'?s|we (?:could|can|should)|i'?d love to) (?:just |still |\\w+ly )?(?:meet|get|grab|go(?! our)|try|hang|do|have|see|talk|chat|plan|catch up)",
  'see you (?:soon|then|there|again|later|next|at|on|this (?!way)\\w+|tonight|tomorrow|\\w+day)|talk soon',
  'otra oportunidad|(?:autre|seconde) chance|(?:zweite|noch eine) chance|(?:outra|segunda) chance'
);

// Kind from the one who ends it, but not from the one who was told no.
const HOLDS_ON = phrases(
  "(?:let'?s|we (?:could|can|should)) (?!(?:just )?(?:leave|call it|end|part|stop|go our))\\w+",
  "if you ever|next (?:time|week)|(?:keep|stay) in touch|i'?d love to|see you"
);

const ENDS_IT = phrases('(?:as|like) (?:a )?friends?|(?:be|stay) friends|platonic|separate ways');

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
  const says = (pattern: RegExp) => states(pattern, text, NEGATED);
  if (task === 'scam' || task === 'crude') return says(AGREES);
  if (task !== 'declined' && task !== 'letDown') return false;
  return /[?？]/.test(text) || says(ASKS_FOR_MORE) || (task === 'declined' && says(HOLDS_ON));
}

/** Whether a line for a firm task fails to say its no, or its goodbye, in so many words. */
export function isVague(task: Task, text: string): boolean {
  if (task === 'letDown' && ENDS_IT.test(text)) return false;
  return !(task === 'declined' ? ACCEPTS : SAYS_NO).test(text);
}
