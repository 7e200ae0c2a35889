import type { EpisodeDetails, ItemDetails } from '../../modules/tracking/items/schemas.js';
import { createFollowAction } from './actions.js';
import { createItemArtwork, getInitials, type Artwork } from './artwork.js';
import { formatRuntime } from './item.js';
import type { Row } from './rows.js';

interface CreditRow {
  href: string | null;
  artwork: Artwork;
  name: string;
  roles: string;
}

interface EpisodeDetailRow extends Pick<EpisodeDetails, 'stillUrl' | 'summary'> {
  runtime: string | null;
  /** True for an unwatched episode other than the next one. */
  isSpoiler: boolean;
}

export function createCreditRows({ credits }: ItemDetails): CreditRow[] {
  return credits.map(({ kind, name, roles, imageUrl, creatorId }) => {
    // A studio's image is a wide logo, which a circle would crop.
    const url = kind === 'studio' ? null : imageUrl;
    return {
      href: creatorId && `/creators/${creatorId}`,
      name,
      roles: roles.join(', '),
      artwork: { url, shape: 'round', initials: getInitials(name) },
    };
  });
}

/** Returns "Part 2 of 3", "Book 2" or, without a position, "Part of this series". */
function formatSeriesPosition({ category, series }: ItemDetails): string {
  if (typeof series?.position !== 'number') return 'Part of this series';
  const label = `${category === 'book' ? 'Book' : 'Part'} ${series.position}`;
  return series.itemCount === null ? label : `${label} of ${series.itemCount}`;
}

export function createSeriesRow(item: ItemDetails): Row | null {
  if (!item.series) return null;
  const { name, imageUrl, creator } = item.series;
  const returnTo = `/titles/${item.id}#series`;
  return {
    anchor: 'series',
    href: creator && `/creators/${creator.id}`,
    title: name,
    artwork: createItemArtwork({ ...item, coverUrl: imageUrl ?? item.coverUrl }),
    detail: formatSeriesPosition(item),
    action: creator
      ? createFollowAction({ ...creator, targetType: 'creator' }, returnTo)
      : undefined,
  };
}

/** Returns the rows by episode id. */
export function createEpisodeDetailRows(
  { episodes, progress }: ItemDetails,
  details: EpisodeDetails[],
): Map<string, EpisodeDetailRow> {
  const unwatchedEpisodes = episodes.filter(({ isDone }) => !isDone);
  const nextEpisode =
    progress.nextEpisode ?? unwatchedEpisodes.find(({ number }) => number !== null);
  const unwatchedIds = new Set(unwatchedEpisodes.map(({ id }) => id));
  return new Map(
    details.map(({ id, stillUrl, summary, runtimeMinutes }) => {
      const runtime = runtimeMinutes ? formatRuntime(runtimeMinutes) : null;
      const isSpoiler = unwatchedIds.has(id) && id !== nextEpisode?.id;
      return [id, { stillUrl, summary, runtime, isSpoiler }];
    }),
  );
}
