import { ensureDetails } from '../../catalog-sync/ensure-details.js';
import { getCreatorDetails } from '../../modules/lists/creators/queries.js';
import type { PageInput, PageView } from '../page.js';
import { readPathId } from '../paths.js';
import {
  createCreatorHero,
  createCreatorSections,
  CREATOR_LINK_HEADINGS,
  describeMissingDates,
} from '../views/creator.js';
import { createPaging, offsetQuerySchema, PAGE_SIZE } from '../views/paging.js';

export async function showCreator({ context, request, viewer }: PageInput): Promise<PageView> {
  const query = offsetQuerySchema.parse(request.query);
  const { id } = await ensureDetails(context, { targetType: 'creator', id: readPathId(request) });
  const creator = await getCreatorDetails(context.database, viewer, id, {
    ...query,
    limit: PAGE_SIZE,
  });
  return {
    template: 'creator',
    title: creator.name,
    data: {
      creator,
      hero: createCreatorHero(creator),
      missingDatesText: describeMissingDates(creator),
      sections: createCreatorSections(creator, viewer),
      linkHeading: CREATOR_LINK_HEADINGS[creator.kind],
      paging: createPaging(`/creators/${id}`, query, creator.nextOffset),
    },
  };
}
