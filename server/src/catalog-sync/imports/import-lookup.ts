import type { AppContext } from '../../context.js';
import type { Viewer } from '../../lib/viewer.js';
import type { ProviderRequestOptions } from '../../providers/catalog-provider.js';

/** For whom, and with which priority, an import's entries are looked up. */
export interface ImportLookup {
  context: AppContext;
  viewer: Viewer;
  options: ProviderRequestOptions & { signal: AbortSignal };
}
