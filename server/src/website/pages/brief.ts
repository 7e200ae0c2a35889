import { z } from 'zod';

import { getNextOffset, idSchema } from '../../http/schemas.js';
import { findDueWatchPrompt } from '../../modules/alerts/watch-prompts/queries.js';
import { formatDate } from '../../modules/catalog/releases/labels.js';
import { getBrief } from '../../modules/lists/brief/queries.js';
import { getItemDetails } from '../../modules/lists/item-details/queries.js';
import type { PageInput, PageView } from '../page.js';
import { createPath } from '../paths.js';
import { createBriefRow, createUpcomingRows } from '../views/brief.js';
import { createMatchCard } from '../views/custom-item.js';
import { createPaging, offsetQuerySchema, PAGE_SIZE } from '../views/paging.js';
import {
  createEarlierEpisodesCard,
  createWatchPromptCard,
  type QuestionCard,
} from '../views/watch-prompt.js';
import { listPopularSections } from './search.js';

const OVERVIEW_SECTION_SIZE = 24;
const SUGGESTION_FOLLOW_THRESHOLD = 5;
const SECTION_NAMES = ['recentReleases', 'upcomingReleases', 'laterReleases'] as const;
const SECTION_HEADINGS = {
  recentReleases: 'Out Now',
  upcomingReleases: 'Coming Up',
  laterReleases: 'Later',
};

const briefQuerySchema = offsetQuerySchema.extend({ section: z.enum(SECTION_NAMES).optional() });
const watchedQuerySchema = z.object({ watchedItemId: idSchema, watchedEpisodeId: idSchema });

/** After a Yes, the offer to mark earlier episodes precedes the next prompt. */
async function findQuestionCard({
  context: { database },
  request,
  user,
  viewer,
}: PageInput): Promise<QuestionCard | undefined> {
  const { data: query } = watchedQuerySchema.safeParse(request.query);
  if (query) {
    const show = await getItemDetails(database, viewer, query.watchedItemId);
    const card = createEarlierEpisodesCard(show, query.watchedEpisodeId, viewer.today);
    if (card) return card;
  }
  const prompt = await findDueWatchPrompt(database, user, viewer.now);
  return prompt && createWatchPromptCard(prompt);
}

/** Shows the start of every section or, with `section` in the query, one page of that section. */
export async function showBrief(input: PageInput): Promise<PageView> {
  const { context, request, viewer } = input;
  const query = briefQuerySchema.parse(request.query);
  const { section, offset } = query;
  const page = section ? { offset, limit: PAGE_SIZE } : { offset: 0, limit: OVERVIEW_SECTION_SIZE };
  const [watchPrompt, brief] = await Promise.all([
    section ? undefined : findQuestionCard(input),
    getBrief(context.database, viewer, page),
  ]);
  const hasFewFollows = !section && brief.followCount < SUGGESTION_FOLLOW_THRESHOLD;
  const popularSections = hasFewFollows ? await listPopularSections(input, '/') : [];

  const sections = (section ? [section] : SECTION_NAMES).map((name) => {
    const totalCount = brief.totalCounts[name];
    const isTruncated = !section && totalCount > page.limit;
    return {
      heading: SECTION_HEADINGS[name],
      isShelf: !section && name === 'recentReleases',
      link: isTruncated && {
        label: `See all ${totalCount}`,
        href: createPath('/', { section: name }),
      },
      rows:
        name === 'upcomingReleases'
          ? createUpcomingRows(brief[name], viewer)
          : brief[name].map((entry) =>
              createBriefRow(
                entry,
                viewer,
                name === 'recentReleases' && entry.date === brief.today,
              ),
            ),
    };
  });
  const [match] = section ? [] : brief.customItemMatches;
  const releaseSections = sections.filter(({ rows }) => rows.length > 0);
  return {
    template: 'brief',
    title: 'My Brief',
    data: {
      date: formatDate(brief.today, 'long', viewer.region),
      isEventLocationMissing: brief.isEventLocationMissing,
      hasFollows: brief.followCount > 0,
      watchPrompt,
      matchCard: match && createMatchCard(match, '/', viewer),
      hasReleases: releaseSections.length > 0,
      sections: [...releaseSections, ...popularSections],
      paging: section && createPaging('/', query, getNextOffset(page, brief.totalCounts[section])),
    },
  };
}
