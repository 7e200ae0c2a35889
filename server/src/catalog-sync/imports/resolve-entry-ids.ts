import type { EntryFields } from '../../lib/import-types.js';
import { isSameExternalId } from '../../modules/catalog/storage/entry-source.js';
import type { CatalogTarget } from '../../modules/catalog/storage/queries.js';
import { findStoredTarget } from '../../modules/imports/matching/queries.js';
import type { CatalogProvider } from '../../providers/catalog-provider.js';
import { callProviders } from '../provider-calls.js';
import { storeSummaries } from '../store-catalog-entries.js';
import { assertProvidersAnswered, type ImportLookup } from './import-lookup.js';

/**
 * Resolves the entry's ids and their aliases. A search asks all providers at once to save time; an
 * import asks one at a time, those of the entry's category first, to save requests.
 */
export async function resolveEntryIds(
  { context, options }: ImportLookup,
  { category, externalIds = [] }: EntryFields,
): Promise<CatalogTarget | undefined> {
  const getRank = ({ categories }: CatalogProvider): number =>
    category && categories.includes(category) ? 0 : 1;
  const providers = context.catalogProviders.toSorted(
    (left, right) => getRank(left) - getRank(right),
  );
  const failedProviders: CatalogProvider[] = [];
  const queuedIds = [...externalIds];

  for (const externalId of queuedIds) {
    for (const provider of providers) {
      const outcome = await callProviders(context, [provider], () =>
        provider.resolveExternalId(externalId, options),
      );
      failedProviders.push(...outcome.failedProviders);
      const [answer] = outcome.values;
      if (!answer) continue;
      if (answer.kind === 'entry') {
        const [target] = await storeSummaries(context, provider.name, [answer.entry]);
        return target;
      }
      const aliasOwner = await findStoredTarget(context.database, answer);
      if (aliasOwner) return aliasOwner;
      queuedIds.push(
        ...answer.externalIds.filter(
          (alias) => !queuedIds.some((id) => isSameExternalId(id, alias)),
        ),
      );
    }
  }
  assertProvidersAnswered(failedProviders);
  return undefined;
}
