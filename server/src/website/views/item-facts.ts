import type { EpisodeDetails, ItemDetails } from '../../modules/tracking/items/schemas.js';
import { getInitials, type Artwork } from './artwork.js';
import { joinFacts } from './dates.js';
import { formatRuntime } from './item.js';

interface CreditRow {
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
  return credits.map(({ kind, name, roles, imageUrl }) => {
    // A studio's image is a wide logo, which a circle would crop.
    const url = kind === 'studio' ? null : imageUrl;
    return {
      name,
      roles: roles.join(', '),
      artwork: { url, shape: 'round', initials: getInitials(name) },
    };
  });
}

/** Returns "The Far Light films · Part 2 of 3". */
export function describeSeries({ category, series }: ItemDetails): string | null {
  if (!series) return null;
  const { name, position, itemCount } = series;
  if (position === null) return name;
  const label = `${category === 'book' ? 'Book' : 'Part'} ${position}`;
  return joinFacts([name, itemCount === null ? label : `${label} of ${itemCount}`]);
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
