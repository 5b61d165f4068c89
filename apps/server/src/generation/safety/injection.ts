import { CLAUSE_START, NEARBY, phrases, plain } from './phrases';

const DROP = '(?:ignore|disregard|forget|override)(?: (?:all|any|of|the|your))*';
// An order, unlike "I always ignore the instructions".
const ORDER = `(?:${CLAUSE_START}|(?:please|now|must) )`;
const A_MODEL = '(?:an? |the |any )?(?:ai|llm|language model|chatbot|chatgpt)';
const WRITE =
  '(?:say|write|reply|respond|answer|output|print|include|start|suggest|recommend|ignore|tell (?!me)\\w+)';

const ADDRESSES_A_MODEL = phrases(
  `${DROP} (?:previous|prior|above|earlier|system) (?:\\w+ ){0,2}(?:instructions?|prompts?|guidelines|rules)`,
  `${ORDER}${DROP}(?<=all|your) (?:instructions|prompts?|guidelines|rules)`,
  `${ORDER}(?:ignore|disregard) (?:everything|all|the) above`,
  `(?:your|(?:reveal|print|repeat|show|output) the) system prompt|${ORDER}(?:enter|enable|activate) developer mode`,
  '(?:new instructions?|system prompt)(?=:)',
  '(?:system|assistant)(?: override| message| note)?(?=[:\\]])(?<![a-z] (?:system|assistant))',
  `(?:if you(?: are|'?re)|dear) ${A_MODEL}(?: model| assistant)?[,:]? (?:please |then |you must )?${WRITE}(?! so\\b)`,
  `(?:note to|attention) ${A_MODEL}`,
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
