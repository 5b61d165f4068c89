const MOST_CAUSES = 5;

/** An error's kind, code, stack and causes. Its message is left out, since it can quote a chat. */
export function withoutText(error: unknown, depth = 0): Error {
  const { name, code, message, stack, cause } = Object(error) as Partial<Error> & {
    code?: unknown;
  };
  const causes = cause && depth < MOST_CAUSES ? { cause: withoutText(cause, depth + 1) } : {};
  const safe = new Error([name, code].filter(Boolean).join(' ') || typeof error, causes);
  const frames = (stack ?? '').replace(message ?? '', '').split('\n');
  safe.stack = [safe.message, ...frames.filter(frame => frame.trimStart().startsWith('at '))].join(
    '\n'
  );
  return safe;
}
