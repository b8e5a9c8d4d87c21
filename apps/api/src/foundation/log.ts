import { type DestinationStream, type Logger, pino } from 'pino';

/** Logs go to standard error, apart from the set-up link on standard output. */
export function createLog(level: string, stream: DestinationStream = process.stderr): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        // A driver's error also carries the row or the recipient that it is about.
        err: ({ code, stack }: NodeJS.ErrnoException) => ({ code, stack }),
      },
    },
    stream,
  );
}
