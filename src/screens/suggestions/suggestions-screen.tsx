import { useMemo, type ReactElement } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { SyncBanner } from '@/components/offline/sync-banner';
import { FriendLovesRail } from '@/components/suggestions/friend-loves-rail';
import { RecommendationCard } from '@/components/suggestions/recommendation-card';
import { SuggestionRow, type ItemSuggestion } from '@/components/suggestions/suggestion-row';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen } from '@/components/ui/screen';
import { SectionList, type ListSection } from '@/components/ui/section-list';
import { useSuggestions } from '@/hooks/queries/use-suggestions';
import { useOpenTogether } from '@/hooks/use-open-together';
import type { Recommendation, RelatedWorkSuggestion, Suggestions } from '@/lib/api/generated';
import { CATEGORY_PLURAL_LABELS } from '@/lib/format/categories';

const PERSONALIZATION_HINT = 'Your picks come from what you follow and love, and from friends.';

type Entry = Recommendation | ItemSuggestion;

/** A single recommendation spans the page, where it would otherwise leave a column empty. */
function createRecommendationSection(recommendations: Recommendation[]): ListSection<Entry> {
  const key = 'recommendations';
  const [recommendation] = recommendations;
  if (!recommendation || recommendations.length > 1) return { key, items: recommendations };

  const content = <RecommendationCard isFullWidth recommendation={recommendation} />;
  return { key, content, items: [] };
}

function formatRelation({ relation, creatorName, sourceTitle }: RelatedWorkSuggestion): string {
  if (relation === 'series') return `In the same series as ${sourceTitle}`;
  return relation === 'cast'
    ? `With ${creatorName} from ${sourceTitle}`
    : `From ${creatorName}, who made ${sourceTitle}`;
}

function createSections(suggestions: Suggestions, openFeed: () => void): ListSection<Entry>[] {
  const { recommendations, friendLoves, creatorWorks, relatedWorks, popularItems } = suggestions;
  return [
    createRecommendationSection(recommendations),
    {
      key: 'friendLoves',
      title: 'Loved by friends',
      action: { label: 'Open Feed', onPress: openFeed },
      content: friendLoves.length > 0 ? <FriendLovesRail suggestions={friendLoves} /> : undefined,
      items: [],
    },
    {
      key: 'creatorWorks',
      title: 'From creators you loved',
      items: creatorWorks.map(({ item, lovedItem }) => ({
        item,
        reason: `You loved ${lovedItem.title}`,
      })),
    },
    {
      key: 'relatedWorks',
      title: 'From names on your list',
      items: relatedWorks.map((work) => ({ item: work.item, reason: formatRelation(work) })),
    },
    {
      key: 'popularItems',
      title: 'Popular and coming soon',
      items: popularItems.map((item) => ({
        item,
        reason: `Popular in ${CATEGORY_PLURAL_LABELS[item.category]}`,
      })),
    },
  ];
}

function hasOnlyPopularItems({ popularItems, ...otherSections }: Suggestions): boolean {
  return popularItems.length > 0 && Object.values(otherSections).flat().length === 0;
}

function renderEntry(entry: Entry): ReactElement {
  return 'sender' in entry ? (
    <RecommendationCard recommendation={entry} />
  ) : (
    <SuggestionRow {...entry} />
  );
}

export function SuggestionsScreen(): ReactElement {
  const openTogether = useOpenTogether();
  const query = useSuggestions();
  const suggestions = query.data;
  const sections = useMemo(
    () => (suggestions ? createSections(suggestions, () => openTogether('feed')) : []),
    [suggestions, openTogether],
  );

  return (
    <Screen width="wide" header={<TabHeader title="For You" />}>
      <SectionList
        sections={sections}
        getKey={(entry) => ('sender' in entry ? entry.id : entry.item.id)}
        renderItem={renderEntry}
        header={
          suggestions && (
            <>
              <SyncBanner error={query.error} marginBottom="md" />
              {hasOnlyPopularItems(suggestions) && (
                <Banner icon="heart" title="Make it yours" message={PERSONALIZATION_HINT} />
              )}
            </>
          )
        }
        empty={
          suggestions ? (
            <EmptyState
              artwork={<FannedCovers />}
              title="Nothing to suggest yet"
              message={PERSONALIZATION_HINT}
              action={{ label: 'Invite a friend', onPress: () => openTogether('friends') }}
            />
          ) : (
            <QueryPlaceholder query={query} errorTitle="Couldn’t load your suggestions" />
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
