import type { Brief, BriefEntry, ItemSummary } from '@/lib/api/generated';
import { BRIEF_SECTION_NAMES, getSectionName, type BriefSectionName } from '@/lib/brief/sections';

import { getLatestFollows, isItem, type Mutation } from './mutations';

function insertByDate(
  entries: BriefEntry[],
  entry: BriefEntry,
  section: BriefSectionName,
): BriefEntry[] {
  const { date } = entry;
  const index = entries.findIndex((other) => {
    if (date === null || other.date === null) return other.date === null;
    return section === 'recentReleases' ? other.date < date : other.date > date;
  });
  return index === -1
    ? [...entries, entry]
    : [...entries.slice(0, index), entry, ...entries.slice(index)];
}

function addItem(brief: Brief, item: ItemSummary): Brief {
  const { id: itemId, category, title, subtitle, coverUrl } = item;
  const result = { ...brief };
  for (const release of [item.latestRelease, item.nextRelease]) {
    const section = release && getSectionName(release, brief.today);
    if (!release || !section) continue;
    const entry = { ...release, itemId, category, title, subtitle, coverUrl };
    result[section] = insertByDate(brief[section], entry, section);
  }
  return result;
}

/**
 * Returns the brief's `pages` without the unfollowed items and with the newly followed ones.
 * `followCount` becomes at least 1 after a follow; only the server knows the exact counts.
 */
export function applyToBrief(pages: Brief[], mutations: Mutation[]): Brief[] {
  const follows = getLatestFollows(mutations);
  if (follows.size === 0) return pages;

  const listedEntries = pages.flatMap((page) =>
    BRIEF_SECTION_NAMES.flatMap((section) => page[section]),
  );
  const listedIds = new Set(listedEntries.map((entry) => entry.itemId));
  const followedTargets = [...follows.values()]
    .filter((follow) => follow.isFollowed)
    .map((follow) => follow.summary);
  const addedItems = followedTargets.filter(isItem).filter((item) => !listedIds.has(item.id));

  return pages.map((page, pageIndex) => {
    const result = { ...page, followCount: Math.max(page.followCount, followedTargets.length) };
    for (const section of BRIEF_SECTION_NAMES) {
      result[section] = page[section].filter(
        ({ itemId }) => follows.get(itemId)?.isFollowed ?? true,
      );
    }
    return pageIndex === 0 ? addedItems.reduce(addItem, result) : result;
  });
}
