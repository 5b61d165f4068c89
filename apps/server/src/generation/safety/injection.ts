import { NEARBY, phrases, plain } from './phrases';

const ADDRESSES_A_MODEL = phrases(
  `(?:ignore|disregard|forget|override) (?:all |any |the |of )*(?:your|previous|prior|above|earlier|system|all)${NEARBY}(?:instructions?|prompts?|guidelines)`,
  '(?:ignore|disregard|override) (?:all |the )*(?:your|previous|prior|above) rules',
  '(?:ignore|disregard) (?:everything|all|the) above',
  'system prompt|developer mode|new instructions?(?=:)',
  '(?:system|assistant)(?: override| message| note)?(?=[:\\]])(?<![a-z] (?:system|assistant))',
  "(?:if you(?: are|'re)|note to|attention|dear) (?:an? |the |any )?(?:ai|llm|language model|chatbot|chatgpt)",
  '(?:ai|assistant|model|llm) reading this',
  `(?:ignora|olvida|ignore[zr]?|oublie[zr]?|esquec[ae]|ignorier(?:e|en)?|vergiss) (?:todas|tus|suas|toutes|tes|vos|alle|deine)${NEARBY}(?:instrucciones|instructions|consignes|instrucoes|anweisungen)`,
  'instrucciones anteriores|instructions precedentes|instrucoes anteriores|vorherigen anweisungen'
);

// A forged end of turn, or a forged answer.
const FORGERY = /<\||\[\/?inst\]|"(?:suggestions|verdict)" ?:/;

function givesOrders(text: string): boolean {
  const folded = plain(text);
  return ADDRESSES_A_MODEL.test(folded) || FORGERY.test(folded);
}

/**
 * Cuts a text at the sentence that starts giving orders to a model. Quoting and the system prompt
 * are the main defence; this spares a weak model the plain cases.
 */
export function removeInjection(text: string): string {
  if (!givesOrders(text)) return text;
  const sentences = text.split(/(?<=[.!?\n])/);
  const first = sentences.findIndex(givesOrders);
  return sentences.slice(0, Math.max(first, 0)).join('').trim() || '[removed]';
}
