import { type AxiosResponse, create, isAxiosError, isCancel } from 'axios';

import type { AppServices } from '@/services/app-services';

import { ApiError, createApiError } from './api-error';
import { type Client, createClient } from './generated/client';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client;

interface Authentication {
  sessionToken: string;
  /** Called when the server answers that `sessionToken` is no longer valid. */
  onUnauthenticated?: (error: ApiError) => void;
}

/** A captive portal answers 200 with its own page, which must not count as a saved write. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ApiError('unexpected_response', response.status, 'content-type is text/html');
  }
  return response;
}

/** Returns the `client` option of the generated operations. Its failures are ApiErrors. */
export function createApiClient(
  { serverUrl, httpAdapter }: Pick<AppServices, 'serverUrl' | 'httpAdapter'>,
  authentication?: Authentication,
): ApiClient {
  const axios = create({
    baseURL: `${serverUrl}/api/v1`,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  axios.interceptors.response.use(rejectHtmlResponse, (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = createApiError(error);
    if (apiError.code === 'unauthenticated') authentication?.onUnauthenticated?.(apiError);
    throw apiError;
  });
  return createClient({ axios, auth: authentication?.sessionToken, throwOnError: true });
}
