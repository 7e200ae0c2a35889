import type { Episode } from '../../../database/models/catalog.js';
import { groupBy } from '../../../lib/collections.js';
import type { ImportedEpisode } from '../../../lib/import-types.js';
import { normalizeTitle } from '../../../lib/text.js';
import { addDays } from '../../../lib/time.js';

export type CatalogEpisode = Pick<
  Episode,
  'id' | 'season' | 'number' | 'title' | 'airDate' | 'airsAt'
>;

/** Such a title only repeats the number. */
const GENERIC_TITLE_PATTERN = /^(?:tba|tbd|(?:episode|ep) [\d ]+|\d*)$/;

function getNumberKey({ season, number }: ImportedEpisode | CatalogEpisode): string {
  return `${String(season)},${String(number)}`;
}

/** Other catalogs number specials in season 0, where Morrow's have no number. */
function isRegular({ season, number }: ImportedEpisode): boolean {
  return Boolean(season && number);
}

/** Returns the regular episodes whose season and number `catalog` lacks. */
export function listMismatchedEpisodes(
  episodes: ImportedEpisode[],
  catalog: CatalogEpisode[],
): ImportedEpisode[] {
  const numberKeys = new Set(catalog.map(getNumberKey));
  return episodes.filter((episode) => isRegular(episode) && !numberKeys.has(getNumberKey(episode)));
}

/**
 * Returns the episodes to look up by id: specials, and all from the first season with a mismatch. A
 * split episode or season also moves the numbers around it, although those still exist.
 */
export function listAmbiguousEpisodes(
  episodes: ImportedEpisode[],
  catalog: CatalogEpisode[],
): ImportedEpisode[] {
  const firstSeason = Math.min(
    ...new Set(listMismatchedEpisodes(episodes, catalog).map(({ season = 0 }) => season)),
  );
  return episodes.filter((episode) => !isRegular(episode) || (episode.season ?? 0) >= firstSeason);
}

/**
 * In a season with a mismatch, a number can name a neighboring episode. Within an unbroken run from
 * episode 1 that one is watched too, so only the numbers after a gap are unreliable.
 */
function listUnreliableEpisodes(
  episodes: ImportedEpisode[],
  catalog: CatalogEpisode[],
): ImportedEpisode[] {
  const mismatchedSeasons = new Set(
    listMismatchedEpisodes(episodes, catalog).map(({ season }) => season),
  );
  return [...mismatchedSeasons].flatMap((season) =>
    episodes
      .filter((episode) => episode.season === season && isRegular(episode))
      .sort((left, right) => (left.number ?? 0) - (right.number ?? 0))
      .filter(({ number }, index) => number !== index + 1),
  );
}

function getOnlyElement<Value>(values: Value[]): Value | undefined {
  return values.length === 1 ? values[0] : undefined;
}

/**
 * Returns a function that finds one of `episodes` in `catalog`, by its title and air date where it
 * has them, and otherwise by the same season and number, if those are reliable.
 */
export function createEpisodeFinder(
  episodes: ImportedEpisode[],
  catalog: CatalogEpisode[],
): (episode: ImportedEpisode) => CatalogEpisode | undefined {
  const unreliableEpisodes = new Set(listUnreliableEpisodes(episodes, catalog));
  const rowsByNumber = groupBy(catalog, getNumberKey);
  const rowsByTitle = groupBy(catalog, ({ title }) => normalizeTitle(title));
  const rowsByDate = groupBy(catalog, ({ airDate }) => airDate);

  return (episode) => {
    const title = episode.title ? normalizeTitle(episode.title) : '';
    const titleRows = GENERIC_TITLE_PATTERN.test(title) ? [] : (rowsByTitle.get(title) ?? []);
    const numberRow =
      episode.number === undefined ? undefined : rowsByNumber.get(getNumberKey(episode))?.[0];
    const hasSameKind = (row: CatalogEpisode): boolean =>
      episode.season === undefined || isRegular(episode) === (row.number !== null);

    const { airDate } = episode;
    if (!airDate) {
      const titleRow = getOnlyElement(titleRows.filter(hasSameKind));
      return titleRow ?? (unreliableEpisodes.has(episode) ? undefined : numberRow);
    }

    // Catalogs can differ by a day for an episode that airs around midnight.
    const dateRows = [-1, 0, 1].flatMap((offset) => rowsByDate.get(addDays(airDate, offset)) ?? []);
    return (
      getOnlyElement(dateRows.filter((row) => titleRows.some(({ id }) => id === row.id))) ??
      getOnlyElement(titleRows.filter(hasSameKind)) ??
      getOnlyElement(dateRows.filter(hasSameKind)) ??
      (numberRow?.airDate === airDate ? numberRow : undefined)
    );
  };
}
