import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';

const EMAIL_ADDRESS_PATTERN = /[^\s<>'"/]+@[^\s<>'"/]+/g;
const QUERY_STRING_PATTERN = /\?\S+=\S+/g;

function redactText(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[email]').replace(QUERY_STRING_PATTERN, '?[query]');
}

/** Drops an error's own properties, which can hold SQL parameters, recipients or request headers. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactText(String(error)) };
  return {
    type: error.name,
    message: redactText(error.message),
    stack: redactText(error.stack ?? ''),
  };
}

export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
