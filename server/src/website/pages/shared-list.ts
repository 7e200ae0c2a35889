import { findSharedListPage } from '../../modules/lists/shared-lists/queries.js';
import { visibleListQuerySchema } from '../../modules/lists/shared-lists/schemas.js';
import { getDefaultLocale } from '../locale.js';
import type { PageView, PublicPageInput } from '../page.js';
import { readToken } from '../paths.js';
import { createCategoryTabs, createListSections } from '../views/lists.js';
import { createMessageView, type Message } from '../views/message.js';
import { createPaging, PAGE_SIZE } from '../views/paging.js';
import { createCreatorRow, createItemRow } from '../views/rows.js';

const listQuerySchema = visibleListQuerySchema.omit({ limit: true });

const REVOKED_MESSAGE: Message = {
  icon: 'eye-slash-fill',
  heading: 'This list is no longer shared',
  text: 'Ask the person who sent it for a new link.',
  link: { label: 'Go to Morrow', href: '/' },
};

export async function showSharedList({
  context,
  request,
  session,
}: PublicPageInput): Promise<PageView> {
  const token = readToken(request.params);
  const query = listQuerySchema.parse(request.query);
  const list = await findSharedListPage(context, token, { ...query, limit: PAGE_SIZE });
  if (!list) return createMessageView(REVOKED_MESSAGE, 404);

  const pathname = `/shared/${token}`;
  const { region } = session?.user ?? getDefaultLocale(request);
  const categories = list.categories.filter((category) => list.categoryCounts[category] > 0);
  return {
    template: 'shared-list',
    title: `${list.ownerName}’s list`,
    data: {
      tabs: createCategoryTabs(pathname, categories, list.categoryCounts, list.category),
      sections: createListSections(list.category, list.entries, (entry) =>
        entry.targetType === 'item'
          ? createItemRow(entry.item, { region, today: list.today })
          : createCreatorRow(entry.creator),
      ),
      paging: createPaging(pathname, query, list.nextOffset),
    },
  };
}
