import { randomUUID } from 'node:crypto';

import type { HistoryEntry, HistorySummary, Import, ItemDetails } from '@/lib/api/generated';

import { createCategoryCounts } from './lists';

export function createHistoryEntry(item: ItemDetails, date: string | null): HistoryEntry {
  return { ...item, date, isMarked: true };
}

export function createHistorySummary(fields: Partial<HistorySummary> = {}): HistorySummary {
  return {
    years: [],
    markCounts: createCategoryCounts([]),
    watchedMinutes: 0,
    periods: [],
    topCoViewer: null,
    ...fields,
  };
}

/** An import of two matched titles that is ready to confirm. */
export function createImportSummary(fields: Partial<Import> = {}): Import {
  return {
    id: randomUUID(),
    status: 'ready',
    createdAt: '2027-01-08T09:00:00Z',
    sources: ['tvtime'],
    entryCount: 2,
    episodeCount: 6180,
    categoryCounts: [{ category: 'tv', count: 2 }],
    statusCounts: { pending: 0, matched: 2, ambiguous: 0, unmatched: 0, skipped: 0 },
    retryableCount: 0,
    remainingSeconds: null,
    recentItems: [],
    totals: { titleCount: 2, episodeCount: 6180, finishedCount: 0, lovedCount: 0 },
    follows: { titleCount: 1, authorCount: 0, selectedCount: 0, availableCount: 25 },
    problemCount: 0,
    omissions: [],
    result: null,
    undoableUntil: null,
    ...fields,
  };
}
