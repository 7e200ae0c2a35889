import { useMemo, type ReactElement } from 'react';
import { YStack } from 'tamagui';

import { FeedRow } from '@/components/feed/feed-row';
import { SyncBanner } from '@/components/offline/sync-banner';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { groupByRecency } from '@/components/ui/recency-sections';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { useToday } from '@/hooks/use-clock';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/use-current-user';
import { useFeed, useMarkFeedSeen } from '@/hooks/use-feed';
import type { RootScreenProps } from '@/navigation/types';

export function FeedScreen({ navigation }: RootScreenProps<'Feed'>): ReactElement {
  const today = useToday();
  const { isFeedEnabled } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const query = useFeed();
  const entries = query.data;
  const sections = useMemo(() => groupByRecency(entries ?? [], today), [entries, today]);
  const newIds = useMarkFeedSeen(query);

  const disabledNotice = {
    title: 'Your feed is off',
    message: 'Only recommendations show here.',
    action: { label: 'Turn on', onPress: () => updatePreferences({ isFeedEnabled: true }) },
  };

  function renderPlaceholder(): ReactElement {
    if (!entries) return <QueryPlaceholder query={query} errorTitle="Couldn’t load your feed" />;
    if (!isFeedEnabled) return <EmptyState icon="eyeOff" {...disabledNotice} />;
    return (
      <EmptyState
        icon="feed"
        title="Nothing here yet"
        message="What your friends add, finish, love and recommend will show here."
        action={{ label: 'Invite a friend', onPress: () => navigation.popTo('Friends') }}
      />
    );
  }

  return (
    <Screen width="wide" header={<ScreenHeader title="Feed" />}>
      <SectionList
        sections={sections}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <FeedRow entry={entry} isNew={newIds.has(entry.id)} />}
        header={
          <YStack gap="sm">
            {entries && <SyncBanner error={query.error} />}
            {!isFeedEnabled && sections.length > 0 && <Banner icon="eyeOff" {...disabledNotice} />}
          </YStack>
        }
        empty={renderPlaceholder()}
        paging={query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
