import type { AppContext } from '../context.js';
import { listExternalIdOwners, type CatalogTarget } from '../modules/catalog/storage/queries.js';
import type { CatalogProvider, ProviderRequestOptions } from '../providers/catalog-provider.js';
import { isSameExternalId, type ExternalId } from '../providers/entries.js';
import { callProviders, rejectOnAbort } from './provider-calls.js';
import { storeSummaries } from './store-catalog-entries.js';

interface IdLookup {
  /** The providers of a group are asked at once, and the groups in turn. */
  providerGroups: CatalogProvider[][];
  options: ProviderRequestOptions & { signal: AbortSignal };
}

interface Resolution {
  target?: CatalogTarget;
  /** The title that a provider gave with its aliases, to search for when none of them resolves. */
  title?: string;
  failedProviders: CatalogProvider[];
}

async function findOwner(
  { database }: AppContext,
  externalIds: ExternalId[],
): Promise<CatalogTarget | undefined> {
  const [owner] = await listExternalIdOwners(database, externalIds);
  return owner && { targetType: owner.targetType, id: owner.id };
}

/** Looks `requestedIds` up in the stored ids, then at the providers, and does the same for their aliases. */
export async function resolveExternalIds(
  context: AppContext,
  { providerGroups, options }: IdLookup,
  requestedIds: ExternalId[],
): Promise<Resolution> {
  const resolution: Resolution = {
    failedProviders: [],
    target: await findOwner(context, requestedIds),
  };
  const externalIds = [...requestedIds];

  for (const externalId of externalIds) {
    for (const providers of providerGroups) {
      if (resolution.target) return resolution;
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
        resolution.target ??= await findOwner(context, answer.externalIds);
        externalIds.push(
          ...answer.externalIds.filter(
            (alias) => !externalIds.some((known) => isSameExternalId(known, alias)),
          ),
        );
      }
    }
  }
  return resolution;
}
