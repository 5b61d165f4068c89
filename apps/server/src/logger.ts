import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const STACK_FRAME = /^ {4}at .+:\d+:\d+\)?$/gm;

// An error's message can quote a user's text or an upstream reply, so it is left out.
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    code: /^[A-Z\d_]{1,40}$/.test(String(code)) ? code : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .match(STACK_FRAME)
      ?.map(frame => frame.trim()),
  };
}

/** Log an error under `cause`: pino would copy the message of an `err` into the line. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { cause: describeError },
    },
    destination
  );
}
