import { YStack } from '@tamagui/stacks';
import { useMemo, type ReactElement } from 'react';

import { EmptyFeed } from '@/components/feed/empty-feed';
import { FeedRow } from '@/components/feed/feed-row';
import { SyncBanner } from '@/components/offline/sync-banner';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { groupByRecency } from '@/components/ui/recency-sections';
import { SectionList, type ListSection } from '@/components/ui/section-list';
import { useToday } from '@/hooks/use-clock';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import { useFeed, useMarkFeedSeen } from '@/hooks/queries/use-feed';
import { useOpenTogether } from '@/hooks/use-open-together';
import type { FeedEntry } from '@/lib/api/generated';

function createSections(
  entries: FeedEntry[],
  newIds: ReadonlySet<string>,
  today: string,
): ListSection<FeedEntry>[] {
  const newEntries = entries.filter(({ id }) => newIds.has(id));
  const seenEntries = entries.filter(({ id }) => !newIds.has(id));
  return [{ key: 'new', title: 'New', items: newEntries }, ...groupByRecency(seenEntries, today)];
}

export function FeedScreen(): ReactElement {
  const openTogether = useOpenTogether();
  const today = useToday();
  const { isFeedEnabled } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const query = useFeed();
  const entries = query.data;
  const newIds = useMarkFeedSeen(query);
  const sections = useMemo(
    () => createSections(entries ?? [], newIds, today),
    [entries, newIds, today],
  );
  const hasEntries = entries !== undefined && entries.length > 0;

  const disabledNotice = {
    title: 'Your feed is off',
    message: 'Only recommendations show here.',
    action: { label: 'Turn on', onPress: () => updatePreferences({ isFeedEnabled: true }) },
  };

  function renderPlaceholder(): ReactElement {
    if (!entries) return <QueryPlaceholder query={query} errorTitle="Couldn’t load your feed" />;
    if (!isFeedEnabled) return <EmptyState icon="eyeOff" {...disabledNotice} />;
    return <EmptyFeed onOpenFriends={() => openTogether('friends')} />;
  }

  return (
    <SectionList
      sections={sections}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <FeedRow entry={entry} />}
      header={
        <YStack gap="sm">
          {entries && <SyncBanner error={query.error} />}
          {!isFeedEnabled && hasEntries && <Banner icon="eyeOff" {...disabledNotice} />}
        </YStack>
      }
      empty={renderPlaceholder()}
      paging={query}
      onRefresh={query.refetch}
    />
  );
}
