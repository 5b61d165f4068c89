import { pino, type DestinationStream, type Logger } from 'pino';

import { traceError } from './error-trace';

export type { Logger };

/** Log an error under `cause`: pino would copy the message of an `err` into the line. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { cause: (cause: unknown) => traceError(cause) },
    },
    destination
  );
}
