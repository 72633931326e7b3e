import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

/** A one-time code, a phone, Aadhaar or account number, or a PAN; not a segment of a UUID. */
const SENSITIVE_VALUE = /(?<![\w-])(\d{6,}|[A-Z]{5}\d{4}[A-Z])(?![\w-])/g;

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

/** Writes one JSON object a line, to standard output unless `destination` is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    msg: (message: unknown) => maskSensitiveValues(String(message)),
  };
  return pino({ level, serializers }, destination);
}
