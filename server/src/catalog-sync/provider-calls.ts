import PQueue from 'p-queue';

import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { ProviderNotFoundError, type CatalogProvider } from '../providers/catalog-provider.js';

/** Below the 8 open requests that IGDB allows. */
const CONCURRENCY_PER_PROVIDER = 3;

interface ProviderOutcomes<Value> {
  /** The answers other than null, in provider order. */
  values: Value[];
  failedProviders: CatalogProvider[];
  /** Whether a provider answered 404 for one of its own ids. */
  isNotFound: boolean;
}

/** Settles like `promise`, or rejects when `signal` aborts, whichever comes first. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => {
      reject(new Error('signal aborted before the provider answered', { cause: signal.reason }));
    };
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    void promise.then(resolve, reject).finally(() => {
      signal.removeEventListener('abort', rejectAsAborted);
    });
  });
}

/** Whether `rejectOnAbort` rejected because the caller canceled, as opposed to a timeout. */
function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error && error.cause instanceof Error && error.cause.name === 'AbortError'
  );
}

/** Runs `call` for all `providers` at once. A failure is logged and leaves the other answers intact. */
export async function callProviders<Value>(
  { logger }: AppContext,
  providers: CatalogProvider[],
  call: (provider: CatalogProvider) => Promise<Value | null>,
): Promise<ProviderOutcomes<Value>> {
  const outcomes: ProviderOutcomes<Value> = { values: [], failedProviders: [], isNotFound: false };
  const answers = providers.map((provider) =>
    call(provider).catch((error: unknown) => {
      if (error instanceof ProviderNotFoundError) {
        outcomes.isNotFound = true;
      } else if (!isCancellation(error)) {
        outcomes.failedProviders.push(provider);
        logger.warn({ err: error, provider: provider.name }, 'Catalog provider call failed');
      }
      return null;
    }),
  );
  for (const answer of answers) {
    const value = await answer;
    if (value !== null) outcomes.values.push(value);
  }
  return outcomes;
}

/** A failure must not be taken for "no match". */
export function assertProvidersAnswered(failedProviders: CatalogProvider[]): void {
  if (failedProviders.length === 0) return;
  const names = failedProviders.map(({ name }) => name).join(', ');
  throw new HttpError('search_unavailable', `No answer from ${names}`);
}

/** Maps `values` with a function that calls one provider, a few at a time. */
export function mapConcurrently<Value, Result>(
  values: Value[],
  mapValue: (value: Value, index: number) => Promise<Result>,
): Promise<Result[]> {
  return new PQueue({ concurrency: CONCURRENCY_PER_PROVIDER }).addAll(
    values.map((value, index) => () => mapValue(value, index)),
    { throwOnTimeout: true },
  );
}
