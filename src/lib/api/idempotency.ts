import { isAxiosError, type AxiosAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';

import { createApiError, isOutcomeUnknown } from './api-error';

interface Write {
  fingerprint: string;
  key: string;
  isAnswered: boolean;
}

/** Returns the first segment of the API path, such as `friends`. */
function getResourceName(url = ''): string {
  return url.match(/\/api\/v1\/([\w-]+)/)?.[1] ?? '';
}

/**
 * Gives each write an idempotency key. One that repeats an unanswered write reuses its key, so the
 * server gives it the first one's answer. Any other write to that resource ends the repetition,
 * because it may have reversed the first.
 */
export function createIdempotentAdapter(adapter: AxiosAdapter): AxiosAdapter {
  const lastWritesByResource = new Map<string, Write>();

  return async (config) => {
    if (config.method === 'get') return adapter(config);

    const resourceName = getResourceName(config.url);
    const fingerprint = JSON.stringify([config.method, config.url, config.data]);
    const lastWrite = lastWritesByResource.get(resourceName);
    const isRetry = lastWrite?.fingerprint === fingerprint && !lastWrite.isAnswered;
    const write = isRetry ? lastWrite : { fingerprint, key: randomUUID(), isAnswered: false };
    lastWritesByResource.set(resourceName, write);
    config.headers.set('Idempotency-Key', write.key);
    try {
      const response = await adapter(config);
      write.isAnswered = true;
      return response;
    } catch (error) {
      write.isAnswered ||= isAxiosError(error) && !isOutcomeUnknown(createApiError(error));
      throw error;
    }
  };
}
