import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';

const EMAIL_ADDRESS_PATTERN = /[^\s<>"/]+@[^\s<>'"/]+/g;
const QUERY_STRING_PATTERN = /\?\S+=\S+/g;
const TOKEN_PATTERN = /[0-9a-f]{64,}/gi;

function redactText(text: string): string {
  return text
    .replace(EMAIL_ADDRESS_PATTERN, '[email]')
    .replace(QUERY_STRING_PATTERN, '?[query]')
    .replace(TOKEN_PATTERN, '[token]');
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
