import type { LabelViewer } from '../../modules/catalog/releases/labels.js';
import type { SearchResult } from '../../modules/lists/search/schemas.js';
import { createFollowAction } from './actions.js';
import { createCategoryChip } from './artwork.js';
import { hasNamedReleases, joinFacts } from './dates.js';
import { createCreatorRow, createItemRow, type Row } from './rows.js';

/** Returns a row whose Follow button returns to that row on the page at `pagePath`. */
export function createSearchResultRow(
  result: SearchResult,
  pagePath: string,
  viewer: LabelViewer,
): Row {
  const action = createFollowAction({ ...result, name: result.title }, `${pagePath}#${result.id}`);
  if (result.targetType === 'creator') return { ...createCreatorRow(result), action };

  // A show's or movie's next date can be years after its first, so only its year adds information.
  const isYearShown = hasNamedReleases(result) || !result.hasSchedule;
  return {
    ...createItemRow(result, viewer),
    badge: createCategoryChip(result.category),
    detail: joinFacts([result.subtitle, isYearShown && result.year]),
    action,
  };
}
