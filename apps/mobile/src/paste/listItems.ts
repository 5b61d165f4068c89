import { exactly } from './patterns';

// What daters compare. Those that are also first names, such as Paris and Sydney, are absent.
const TOPIC = exactly(
  `
  rome|berlin|madrid|barcelona|lisbon|porto|amsterdam|vienna|prague|budapest|athens|venice|dublin
  edinburgh|copenhagen|istanbul|dubai|tokyo|kyoto|seoul|bangkok|bali|new york|nyc|chicago|miami
  italy|spain|france|portugal|greece|germany|iceland|japan|thailand|mexico|brazil|canada|australia
  italian|thai|indian|chinese|japanese|korean|mexican|french|greek|spanish|german|english
  pizza|pasta|sushi|tacos|burgers|ramen|coffee|tea|wine|beer|cats|dogs|beach|mountains
  `,
  'i'
);

const OPENS_LIST =
  /\b(?:(?:two|three|four|few|\d|the|your) (?:options|choices|ideas)|pick one):?$/i;

/** A place or a food, as in `Rome: hot`. */
export function isTopic(label: string): boolean {
  return TOPIC.test(label);
}

/** The labels that run on from a line such as "two options". `labelAt` gives those that could. */
export function listedLabels(
  texts: readonly string[],
  labelAt: (index: number) => string | undefined
): Set<string> {
  const items = new Set<string>();
  let isInList = false;
  for (const [index, text] of texts.entries()) {
    const label = labelAt(index);
    if (isInList && label) items.add(label);
    else isInList = OPENS_LIST.test(text);
  }
  // One alone is as likely to be the other person's answer.
  return items.size > 1 ? items : new Set();
}
