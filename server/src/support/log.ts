import pino, { type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** An error's message and fields can quote a photo, a note or a token, so only its kind and place are kept. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, status } = error as { code?: unknown; status?: unknown };
  const afterMessage = error.stack?.split('\n').slice(error.message.split('\n').length) ?? [];
  const frames = afterMessage.filter((line) => line.startsWith('    at ')).map((line) => line.trim());
  return { type: error.constructor.name, code, status, frames: frames.slice(0, 4) };
}

export function createLog(level: string, destination: DestinationStream): Log {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
    },
    destination,
  );
}
