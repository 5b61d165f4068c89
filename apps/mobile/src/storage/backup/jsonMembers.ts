/** A top-level member of a JSON object. A list comes as an empty list and then item by item. */
export interface Member {
  name: string;
  value: unknown;
  isItem: boolean;
  start: number;
  end: number;
}

function endOfString(text: string, start: number): number {
  for (let at = text.indexOf('"', start + 1); at > 0; at = text.indexOf('"', at + 1)) {
    let escapes = 0;
    while (text[at - 1 - escapes] === '\\') escapes += 1;
    if (escapes % 2 === 0) return at;
  }
  return text.length;
}

/** Finds only where a value ends. `JSON.parse` then judges it. */
function endOfValue(text: string, start: number): number {
  let [at, depth] = [start, 0];
  for (; at < text.length; at += 1) {
    const character = text[at];
    if (character === '"') at = endOfString(text, at);
    else if (character === '{' || character === '[') depth += 1;
    else if (character === '}' || character === ']') depth -= 1;
    if (depth < 0 || (depth === 0 && (character === ',' || character === ':'))) break;
  }
  return at;
}

/** Parses a large JSON object in small pieces. Throws on reaching anything that is not JSON. */
export function* jsonMembers(text: string): Generator<Member> {
  let at = 0;
  function take(character: string): boolean {
    while (/\s/.test(text.charAt(at))) at += 1;
    if (text.charAt(at) !== character) return false;
    at += 1;
    return true;
  }
  function expect(character: string) {
    if (!take(character)) throw new SyntaxError(`Unexpected character at ${at}.`);
  }
  function read() {
    const start = at;
    at = endOfValue(text, start);
    return { value: JSON.parse(text.slice(start, at)) as unknown, start, end: at };
  }

  expect('{');
  do {
    const name = String(read().value);
    expect(':');
    if (!take('[')) {
      yield { name, isItem: false, ...read() };
      continue;
    }
    yield { name, isItem: false, value: [], start: at, end: at };
    if (take(']')) continue;
    do yield { name, isItem: true, ...read() };
    while (take(','));
    expect(']');
  } while (take(','));
  expect('}');
  expect('');
}
