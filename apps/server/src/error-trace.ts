const STACK_FRAME = /^ {4}at .+:\d+:\d+\)?$/gm;
const SYSTEM_CODE = /^[A-Z\d_]{1,40}$/;
const MAX_CAUSES = 4;

/** What an error was and where it arose, without its message, which can quote a user's text. */
class ErrorTrace {
  constructor(
    readonly type: string,
    readonly code?: string,
    readonly frames?: string[],
    readonly cause?: ErrorTrace
  ) {}
}

export function traceError(error: unknown, causesLeft = MAX_CAUSES): ErrorTrace | undefined {
  if (error === undefined || error instanceof ErrorTrace) return error;
  if (!(error instanceof Error)) return new ErrorTrace(typeof error);
  const { code } = error as NodeJS.ErrnoException;
  const frames = error.stack?.replace(error.message, '').match(STACK_FRAME);
  return new ErrorTrace(
    error.constructor.name,
    SYSTEM_CODE.test(String(code)) ? code : undefined,
    frames?.map(frame => frame.trim()),
    causesLeft ? traceError(error.cause, causesLeft - 1) : undefined
  );
}
