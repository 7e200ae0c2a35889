import {
  updateCustomItem,
  type Brief,
  type MyListEntry,
  type MyListItemEntry,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { getListGroup } from '@/lib/progress/schedule';

import { updateReleaseAlert, type CustomItemMutation } from './custom-item';
import type { MutationDefinition, Resources } from './definition';
import { createFollowMutation, followDefinition, type FollowMutation } from './follow';
import { applyFollows } from './follow-effects';

export interface CustomItemUpdateMutation extends Omit<CustomItemMutation, 'kind' | 'fields'> {
  kind: 'custom_item_update';
  /** Only those that the user changed. */
  fields: Partial<CustomItemMutation['fields']>;
  /** What the item's rows keep when they move to another list or section. */
  rowState: Pick<MyListItemEntry, 'isMuted' | 'progress'>;
}

/** Removes the item's rows and adds them again, where its new date puts them. */
function listFollows({ summary }: CustomItemUpdateMutation): FollowMutation[] {
  return [createFollowMutation(summary, false), createFollowMutation(summary, summary.isFollowed)];
}

function updateBrief(pages: Brief[], mutation: CustomItemUpdateMutation): Brief[] {
  const { isFinished } = mutation.rowState.progress;
  return applyFollows('brief', pages, listFollows(mutation)).map((page) => ({
    ...page,
    recentReleases: page.recentReleases.map((entry) =>
      entry.itemId === mutation.targetId ? { ...entry, isFinished } : entry,
    ),
  }));
}

function updateList(
  list: Resources['myList'],
  { summary, rowState }: CustomItemUpdateMutation,
): Resources['myList'] {
  const isListed = summary.isFollowed && summary.category === list.category;
  const { pages } = applyFollows('myList', list, [createFollowMutation(summary, isListed)]);
  const updateEntry = (entry: MyListEntry): MyListEntry =>
    entry.targetType === 'item' && entry.item.id === summary.id
      ? { ...entry, ...rowState, item: summary, group: getListGroup(summary) }
      : entry;
  return {
    ...list,
    pages: pages.map((page) => ({ ...page, entries: page.entries.map(updateEntry) })),
  };
}

export const customItemUpdateDefinition: MutationDefinition<CustomItemUpdateMutation> = {
  send: ({ fields }, request) =>
    updateCustomItem({ ...request, body: { ...request.body, ...fields } }),
  apply: {
    // Without `releases`, the timeline shows those of the summary.
    details: (item, { summary }) => ({ ...item, ...summary, releases: [] }),
    alerts: updateReleaseAlert,
    brief: updateBrief,
    calendarMonth: (month, mutation) => applyFollows('calendarMonth', month, listFollows(mutation)),
    myList: updateList,
    widgetReleases: (releases, mutation) =>
      applyFollows('widgetReleases', releases, listFollows(mutation)),
  },
  getAffectedQueryKeys: ({ summary }) => [
    ...followDefinition.getAffectedQueryKeys(createFollowMutation(summary, true)),
    QUERY_KEYS.myList,
    QUERY_KEYS.search,
  ],
};
