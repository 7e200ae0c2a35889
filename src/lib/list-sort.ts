import type { ListSort, MyListEntry } from '@/lib/api/generated';

import { splitWords } from './text-filter';

/** Drops case, accents, punctuation and a leading English article. */
export function getTitleSortKey(title: string): string {
  return splitWords(title)
    .join(' ')
    .replace(/^(the|an?) /, '');
}

function getSortKey(entry: MyListEntry, sort: ListSort): string | number {
  if (sort === 'followed_at') return entry.followedAt ? -Date.parse(entry.followedAt) : -Infinity;
  return entry.targetType === 'item'
    ? getTitleSortKey(entry.item.title)
    : splitWords(entry.creator.name).join(' ');
}

/** Orders `entries` as the server does for `sort`. Date order is the one in which they arrive. */
export function sortListEntries(entries: MyListEntry[], sort: ListSort): MyListEntry[] {
  if (sort === 'date') return entries;
  return entries
    .map((entry) => ({ entry, key: getSortKey(entry, sort) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ entry }) => entry);
}
