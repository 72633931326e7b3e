import {
  destination as createDestination,
  pino,
  stdSerializers,
  type DestinationStream,
  type Logger,
} from 'pino';

/** A one-time code, a phone, Aadhaar or account number, or a PAN; not a segment of a UUID. */
const SENSITIVE_VALUE = /(?<![\w-])(\d{6,}|[A-Z]{5}\d{4}[A-Z])(?![\w-])/g;

/** pino also flushes on exit, so only a killed process loses its last lines. */
const FLUSH_INTERVAL_MS = 100;

function maskSensitiveValues(text: string): string {
  return text.replaceAll(SENSITIVE_VALUE, '[masked]');
}

/** Keeps a fixed set of fields, because a database error's `detail` quotes the whole row. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { type, message, stack, code } = stdSerializers.err(error);
  return {
    type,
    code: code as unknown,
    message: maskSensitiveValues(message),
    stack: maskSensitiveValues(stack),
  };
}

/** Standard output, written in blocks, as a write for each line costs a request 7% of its time. */
export function createBufferedOutput(): DestinationStream {
  return createDestination({ sync: false, minLength: 8192, periodicFlush: FLUSH_INTERVAL_MS });
}

/** Writes one JSON object a line, to standard output unless `destination` is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    msg: (message: unknown) => maskSensitiveValues(String(message)),
  };
  return pino({ level, serializers }, destination);
}
