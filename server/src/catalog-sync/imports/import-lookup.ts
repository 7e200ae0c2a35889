import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import type { Viewer } from '../../lib/viewer.js';
import type { CatalogProvider, ProviderRequestOptions } from '../../providers/catalog-provider.js';

/** For whom, and with which priority, an import's entries are looked up. */
export interface ImportLookup {
  context: AppContext;
  viewer: Viewer;
  options: ProviderRequestOptions & { signal: AbortSignal };
}

/** A failure must not be taken for "no match", so it ends the attempt to match the entry. */
export function assertProvidersAnswered(failedProviders: CatalogProvider[]): void {
  if (failedProviders.length === 0) return;
  const names = failedProviders.map(({ name }) => name).join(', ');
  throw new HttpError('search_unavailable', `No answer from ${names}`);
}
