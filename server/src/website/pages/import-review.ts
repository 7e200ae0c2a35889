import { z } from 'zod';

import { formatList } from '../../lib/text.js';
import {
  listImportEntries,
  listImportProblems,
} from '../../modules/imports/records/entry-queries.js';
import { listImportFollows } from '../../modules/imports/records/follow-queries.js';
import { getImport, getStoredImport } from '../../modules/imports/records/queries.js';
import type { ImportSummary } from '../../modules/imports/records/schemas.js';
import type { PageInput, PageResult, PageView } from '../page.js';
import { createPath, readPathId } from '../paths.js';
import { createItemArtwork } from '../views/artwork.js';
import { joinFacts } from '../views/dates.js';
import { formatCount, OMISSION_NAMES } from '../views/import-text.js';
import {
  createEntryRow,
  createFollowRow,
  describeProblem,
  formatLocalDay,
  formatSources,
} from '../views/import.js';
import { createMessageView } from '../views/message.js';
import { createPaging, offsetQuerySchema, PAGE_SIZE } from '../views/paging.js';

const REFRESH_INTERVAL_SECONDS = 3;

const tabSchema = z.enum(['titles', 'authors', 'unresolved', 'problems', 'all']);
type TabName = z.output<typeof tabSchema>;
const reviewQuerySchema = offsetQuerySchema.extend({ tab: tabSchema.optional() });

function formatRemainingTime(remainingSeconds: number | null): string {
  if (remainingSeconds === null) return '';
  const minuteCount = Math.round(remainingSeconds / 60);
  return minuteCount === 0
    ? 'Less than a minute left'
    : `About ${formatCount(minuteCount, 'minute')} left`;
}

function createProgressView({ response }: PageInput, summary: ImportSummary): PageView {
  const { entryCount, episodeCount } = summary;
  response.set('Refresh', String(REFRESH_INTERVAL_SECONDS));
  return {
    template: 'import-progress',
    title: 'Import',
    data: {
      summary,
      sourceNames: formatSources(summary),
      contents: joinFacts([
        formatCount(entryCount, 'title'),
        episodeCount > 0 && formatCount(episodeCount, 'episode'),
      ]),
      remainingTime: formatRemainingTime(summary.remainingSeconds),
      covers: summary.recentItems.map(createItemArtwork),
    },
  };
}

function listTabs(summary: ImportSummary): { name: TabName; label: string; count: number }[] {
  const { follows, statusCounts, status } = summary;
  const tabs = [
    { name: 'titles', label: 'Follow', count: follows.titleCount },
    { name: 'authors', label: 'Authors', count: follows.authorCount },
    {
      name: 'unresolved',
      label: status === 'ready' ? 'Need your help' : 'Not imported',
      count: statusCounts.ambiguous + statusCounts.unmatched,
    },
    { name: 'problems', label: 'Left out', count: summary.problemCount },
    { name: 'all', label: 'All titles', count: summary.entryCount },
  ] as const;
  return tabs.filter(({ count }) => count > 0);
}

async function getTabContent(
  { context: { database }, viewer }: PageInput,
  { id, status }: ImportSummary,
  query: { tab: TabName; offset: number },
): Promise<{ rows?: object[]; problems?: object[]; nextOffset: number | null }> {
  const { tab, offset } = query;
  const stored = await getStoredImport(database, viewer.userId, id);
  const page = { offset, limit: PAGE_SIZE };
  const importPath = `/imports/${id}`;
  const returnTo = createPath(importPath, query);

  if (tab === 'problems') {
    const { problems, nextOffset } = await listImportProblems(database, stored, page);
    return { problems: problems.map(describeProblem), nextOffset };
  }
  if (tab === 'titles' || tab === 'authors') {
    const { follows, nextOffset } = await listImportFollows(database, viewer, stored, {
      ...page,
      kind: tab,
    });
    return {
      rows: follows.map((follow) => createFollowRow(follow, importPath, returnTo, viewer)),
      nextOffset,
    };
  }
  const { entries, nextOffset } = await listImportEntries(database, viewer, stored, {
    ...page,
    filter: tab,
  });
  const rows = entries.map((entry) => {
    const entryPath = createPath(`${importPath}/entries/${entry.id}`, { returnTo });
    return createEntryRow(entry, status === 'ready' ? entryPath : null, viewer);
  });
  return { rows, nextOffset };
}

/** The preview, and after confirmation the result with what was left out. */
async function createReviewView(input: PageInput, summary: ImportSummary): Promise<PageView> {
  const { id, status, undoableUntil, omissions, totals } = summary;
  const importPath = `/imports/${id}`;
  const requestedQuery = reviewQuerySchema.parse(input.request.query);
  const tabs = listTabs(summary);
  const tab = (tabs.find(({ name }) => name === requestedQuery.tab) ?? tabs[0])?.name ?? 'all';
  const query = { tab, offset: tab === requestedQuery.tab ? requestedQuery.offset : 0 };
  const content = await getTabContent(input, summary, query);
  return {
    template: 'import-review',
    title: status === 'ready' ? 'Review import' : 'Import complete',
    data: {
      ...content,
      paging: createPaging(importPath, query, content.nextOffset),
      summary,
      importPath,
      tab,
      tabs: tabs.map(({ name, label, count }) => ({
        label,
        count,
        href: createPath(importPath, { tab: name }),
        isCurrent: name === tab,
      })),
      omissionNames: formatList(omissions.map((omission) => OMISSION_NAMES[omission])),
      confirmLabel: `Import ${formatCount(totals.titleCount, 'title')}`,
      undoDay: undoableUntil && formatLocalDay(undoableUntil, input.viewer),
    },
  };
}

export async function showImport(input: PageInput): Promise<PageResult> {
  const summary = await getImport(input.context.database, input.viewer, readPathId(input.request));
  switch (summary.status) {
    case 'canceled':
      return { redirectTo: '/import' };
    case 'undone':
      return createMessageView({
        icon: 'arrow-counter-clockwise-bold',
        heading: 'Import undone',
        text: 'What it added is gone. Anything that you changed since has stayed.',
        link: { label: 'Start another import', href: '/import' },
      });
    case 'ready':
    case 'applied':
      return createReviewView(input, summary);
    default:
      return createProgressView(input, summary);
  }
}
