import { z } from 'zod';

import { searchCatalog } from '../../catalog-sync/search-catalog.js';
import { getStoredEntry, presentEntries } from '../../modules/imports/records/entry-queries.js';
import { getStoredImport } from '../../modules/imports/records/queries.js';
import { searchQuerySchema } from '../../modules/lists/search/schemas.js';
import { entryParamsSchema } from '../../modules/imports/records/schemas.js';
import type { PageInput, PageResult } from '../page.js';
import { readReturnPath } from '../paths.js';
import { CATEGORY_OPTIONS } from '../views/custom-item.js';
import { createCandidateRow, createEntryRow } from '../views/import.js';

const entryQuerySchema = z.object({ query: searchQuerySchema.shape.query.default('') });

/** Lets the user choose one of an entry's candidates, search for another, or skip the entry. */
export async function showImportEntry({
  context,
  request,
  user,
  viewer,
}: PageInput): Promise<PageResult> {
  const { database } = context;
  const { id, entryId } = entryParamsSchema.parse(request.params);
  const importPath = `/imports/${id}`;
  const stored = await getStoredImport(database, user.id, id);
  const [entry] = await presentEntries(database, viewer, [
    await getStoredEntry(database, stored, entryId),
  ]);
  if (!entry || stored.status !== 'ready') return { redirectTo: importPath };

  const { query } = entryQuerySchema.parse(request.query);
  const search = query ? await searchCatalog(context, user, { query, scope: 'all' }) : null;
  const entryPath = `${importPath}/entries/${entryId}`;
  const returnTo = readReturnPath({ returnTo: importPath, ...request.query });
  const rows = (search?.results ?? entry.candidates).map((candidate) =>
    createCandidateRow(candidate, entryPath, returnTo, viewer),
  );
  const sections =
    rows.length > 0 ? [{ heading: 'Which one is it?', rows, credits: search?.credits }] : [];
  return {
    template: 'import-entry',
    title: entry.title,
    data: {
      entry: createEntryRow(entry, null, viewer),
      entryPath,
      returnTo,
      query,
      sections,
      category: entry.category,
      categoryOptions: CATEGORY_OPTIONS,
    },
  };
}
