import { removeDuplicates } from '../../lib/collections.js';
import type { EntryFields, EntryReason } from '../../lib/import-types.js';
import type { CatalogTarget } from '../../modules/catalog/storage/queries.js';
import {
  findStoredTarget,
  listCandidates,
  listNamesakeIds,
} from '../../modules/imports/matching/queries.js';
import {
  getShortTitle,
  hasSameKind,
  isMatchingCandidate,
  isNamesake,
  listReadings,
  type Candidate,
  type TitleReading,
} from '../../modules/imports/matching/titles.js';
import type { CatalogProvider } from '../../providers/catalog-provider.js';
import { refreshTarget } from '../refresh-target.js';
import { resolveExternalIds } from '../resolve-external-ids.js';
import { searchProviders } from '../search-providers.js';
import type { ImportLookup } from './import-lookup.js';
import { assertProvidersAnswered } from '../provider-calls.js';

const MAX_CANDIDATE_COUNT = 8;
const MAX_QUERY_LENGTH = 200;

export interface UnresolvedEntry {
  reason: EntryReason;
  candidates: CatalogTarget[];
}

interface ReadingSearch {
  candidates: Candidate[];
  failedProviders: CatalogProvider[];
}

function createUnresolvedEntry(reason: EntryReason, candidates: Candidate[] = []): UnresolvedEntry {
  const targets = removeDuplicates(candidates, ({ id }) => id).slice(0, MAX_CANDIDATE_COUNT);
  return { reason, candidates: targets.map(({ targetType, id }) => ({ targetType, id })) };
}

function listProviders({ context }: ImportLookup, { category }: EntryFields): CatalogProvider[] {
  return context.catalogProviders.filter(
    ({ categories }) => !category || categories.includes(category),
  );
}

/** A title alone, or a year that is one off, can match a namesake that is not stored yet. */
async function findStoredTitle(
  { context: { database } }: ImportLookup,
  fields: EntryFields,
): Promise<CatalogTarget | undefined> {
  for (const reading of listReadings(fields)) {
    const namesakes = await listCandidates(database, await listNamesakeIds(database, reading));
    const [match, otherMatch] = namesakes.filter((candidate) =>
      isMatchingCandidate(reading, candidate),
    );
    if (!match || otherMatch) continue;
    if (reading.authors?.length || reading.year === match.year) return match;
  }
  return undefined;
}

/** Asks one provider at a time, those of the entry's category first, to save requests. */
async function resolveEntryIds(
  lookup: ImportLookup,
  fields: EntryFields,
): Promise<CatalogTarget | undefined> {
  const { context, viewer, options } = lookup;
  const providers = new Set([...listProviders(lookup, fields), ...context.catalogProviders]);
  const providerGroups = [...providers].map((provider) => [provider]);
  const { target, failedProviders } = await resolveExternalIds(
    context,
    { providerGroups, options },
    fields.externalIds ?? [],
  );
  if (!target) assertProvidersAnswered(failedProviders);
  if (!target || !fields.targetType || target.targetType === fields.targetType) return target;

  // An event's id resolves to its performer, whose refresh stores the event.
  await refreshTarget(context, target, options);
  return findStoredTarget(context.database, fields, viewer.userId);
}

/** Asks a provider with a small quota only if no other has a matching candidate. */
async function searchReading(lookup: ImportLookup, reading: TitleReading): Promise<ReadingSearch> {
  const { context, options } = lookup;
  const query = [getShortTitle(reading), reading.authors?.[0]]
    .join(' ')
    .trim()
    .slice(0, MAX_QUERY_LENGTH);
  const search: ReadingSearch = { candidates: [], failedProviders: [] };
  const foundIds: string[] = [];
  for (const isFallback of [false, true]) {
    const providers = listProviders(lookup, reading).filter(
      ({ isSearchFallback = false }) => isSearchFallback === isFallback,
    );
    const results = await searchProviders(context, { providers, options }, query, undefined);
    foundIds.push(...results.providerAnswers.flat().map(({ id }) => id));
    const storedIds = await listNamesakeIds(context.database, reading);
    search.candidates = await listCandidates(context.database, [...foundIds, ...storedIds]);
    search.failedProviders.push(...results.failedProviders);
    if (search.candidates.some((candidate) => isMatchingCandidate(reading, candidate))) break;
  }
  return search;
}

/** The first reading that any candidate matches decides. It resolves if exactly one does. */
async function searchByTitle(
  lookup: ImportLookup,
  fields: EntryFields,
  isTitleDecisive: boolean,
): Promise<CatalogTarget | UnresolvedEntry> {
  const namesakes: Candidate[] = [];
  const suggestions: Candidate[] = [];
  const failedProviders: CatalogProvider[] = [];
  for (const reading of listReadings(fields)) {
    const search = await searchReading(lookup, reading);
    failedProviders.push(...search.failedProviders);
    namesakes.push(...search.candidates.filter((candidate) => isNamesake(reading, candidate)));
    suggestions.push(...search.candidates.filter((candidate) => hasSameKind(reading, candidate)));

    const matches = search.candidates.filter((candidate) =>
      isMatchingCandidate(reading, candidate),
    );
    if (matches.length > 1) return createUnresolvedEntry('several_matches', matches);
    if (!matches[0]) continue;
    const isCertain = isTitleDecisive && failedProviders.length === 0;
    if (isCertain) return matches[0];
    if (reading.category) assertProvidersAnswered(failedProviders);
    return createUnresolvedEntry('uncertain_match', [...matches, ...namesakes]);
  }
  if (namesakes.length > 0) return createUnresolvedEntry('uncertain_match', namesakes);
  assertProvidersAnswered(failedProviders);
  const hasProvider = listProviders(lookup, fields).length > 0;
  return createUnresolvedEntry(hasProvider ? 'not_found' : 'provider_missing', suggestions);
}

/** Finds the item or creator of an entry. One that is stored costs no request. */
export async function findEntryTarget(
  lookup: ImportLookup,
  fields: EntryFields,
): Promise<CatalogTarget | UnresolvedEntry> {
  // An ISBN names one edition of a book. Any other unknown id may well belong to a namesake.
  const isTitleDecisive = !fields.externalIds?.length || Boolean(fields.authors?.length);
  const target =
    (await findStoredTarget(lookup.context.database, fields, lookup.viewer.userId)) ??
    (isTitleDecisive ? await findStoredTitle(lookup, fields) : undefined) ??
    (await resolveEntryIds(lookup, fields));
  if (target) return target;
  if (fields.unsupportedReason) return createUnresolvedEntry(fields.unsupportedReason);
  return searchByTitle(lookup, fields, isTitleDecisive);
}
