import type { AppContext } from '../context.js';
import { isSameExternalId } from '../modules/catalog/storage/entry-source.js';
import { callProviders, rejectOnAbort } from './provider-calls.js';
import { listExternalIdOwners, type CatalogTarget } from '../modules/catalog/storage/queries.js';
import type { CatalogProvider, ProviderSearchOptions } from '../providers/catalog-provider.js';
import type { ExternalId } from '../providers/entries.js';
import { storeSummaries } from './store-catalog-entries.js';

export interface ProviderSearch {
  providers: CatalogProvider[];
  options: ProviderSearchOptions & { signal: AbortSignal };
}

interface Resolution {
  target?: CatalogTarget;
  /** The title that a provider gave with its aliases, to search for when none of them resolves. */
  title?: string;
  failedProviders: CatalogProvider[];
}

/** Looks `linkId` up in the stored ids, then at the providers, and then does the same for each alias. */
export async function resolveExternalId(
  context: AppContext,
  { providers, options }: ProviderSearch,
  linkId: ExternalId,
): Promise<Resolution> {
  const resolution: Resolution = { failedProviders: [] };
  const externalIds = [linkId];

  for (const externalId of externalIds) {
    const [owner] = await listExternalIdOwners(context.database, [externalId]);
    if (owner) return { ...resolution, target: { targetType: owner.targetType, id: owner.id } };

    const { values, failedProviders } = await callProviders(
      context,
      providers,
      async (provider) => {
        const answer = await rejectOnAbort(
          provider.resolveExternalId(externalId, options),
          options.signal,
        );
        return answer && { provider, answer };
      },
    );
    resolution.failedProviders.push(...failedProviders);

    for (const { provider, answer } of values) {
      if (answer.kind === 'entry') {
        const [target] = await storeSummaries(context, provider.name, [answer.entry]);
        return { ...resolution, target };
      }
      resolution.title ??= answer.title;
      externalIds.push(
        ...answer.externalIds.filter(
          (alias) => !externalIds.some((known) => isSameExternalId(known, alias)),
        ),
      );
    }
  }
  return resolution;
}
