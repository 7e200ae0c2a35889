import type { ItemSummary, Release } from '@/lib/api/generated';
import { CUSTOM_RELEASE_TYPES } from '@/lib/api/generated/constants.gen';
import type { CustomItemValues } from '@/lib/forms/custom-item-schema';

import { UNKNOWN_PERIOD } from './period';

/** A custom show has no episodes, so it is marked as a whole, like the items of other categories. */
export function isMarkedByEpisode(item: Pick<ItemSummary, 'category' | 'customItem'>): boolean {
  return item.category === 'tv' && !item.customItem;
}

export function getCustomItemValues(item: ItemSummary): CustomItemValues {
  const { title, category, subtitle } = item;
  const { date, datePrecision } = item.nextRelease ?? item.latestRelease ?? UNKNOWN_PERIOD;
  return { title, category, creatorName: subtitle ?? '', period: { date, datePrecision } };
}

/** Returns the summary that the server will give once it has `values`. */
export function createCustomSummary(
  { id, isFollowed, customItem }: Pick<ItemSummary, 'id' | 'isFollowed' | 'customItem'>,
  { title, category, creatorName, period }: CustomItemValues,
  today: string,
): ItemSummary {
  const { date, datePrecision } = period;
  const release: Release = {
    ...period,
    type: CUSTOM_RELEASE_TYPES[category],
    time: null,
    startsAt: null,
    foreignRegion: null,
    platforms: [],
    season: null,
    episodeNumber: null,
    episodeCount: 0,
  };
  const isOut = date !== null && (datePrecision === 'day' ? date <= today : date < today);
  const releasedStatus = category === 'tv' ? 'aired' : 'out_now';
  return {
    id,
    isFollowed,
    customItem,
    category,
    title,
    subtitle: creatorName || null,
    coverUrl: null,
    backdropUrl: null,
    year: date === null ? null : Number(date.slice(0, 4)),
    lifecycle: 'active',
    hasSchedule: true,
    status: isOut ? releasedStatus : 'coming_soon',
    latestRelease: isOut ? release : null,
    nextRelease: isOut ? null : release,
  };
}
