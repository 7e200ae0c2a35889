import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';

import { createApiError, isOutcomeUnknown } from './api-error';

const HEADER_NAME = 'Idempotency-Key';

/** Returns the first segment of the API path, such as `friends`. */
function getResourceName({ url = '' }: InternalAxiosRequestConfig): string {
  return url.match(/\/api\/v1\/([\w-]+)/)?.[1] ?? '';
}

/**
 * Gives each write an idempotency key. One that repeats an unanswered write reuses its key, so the
 * server gives it the first one's answer. Any other write to that resource ends the repetition,
 * because it may have reversed the first.
 */
export function addIdempotencyKeys(axios: AxiosInstance): void {
  const unansweredWrites = new Map<string, { fingerprint: string; key: string }>();

  function recordAnswer(config: InternalAxiosRequestConfig): void {
    const resourceName = getResourceName(config);
    if (unansweredWrites.get(resourceName)?.key === config.headers.get(HEADER_NAME)) {
      unansweredWrites.delete(resourceName);
    }
  }

  axios.interceptors.request.use((config) => {
    if (config.method === 'get') return config;
    const resourceName = getResourceName(config);
    const fingerprint = JSON.stringify([config.method, config.url, config.data]);
    const lastWrite = unansweredWrites.get(resourceName);
    const key = lastWrite?.fingerprint === fingerprint ? lastWrite.key : randomUUID();
    unansweredWrites.set(resourceName, { fingerprint, key });
    config.headers.set(HEADER_NAME, key);
    return config;
  });
  axios.interceptors.response.use(
    (response) => {
      recordAnswer(response.config);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.config && !isOutcomeUnknown(createApiError(error))) {
        recordAnswer(error.config);
      }
      throw error;
    },
  );
}
