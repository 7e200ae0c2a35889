import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { CustomItemSheet } from '@/components/custom-items/custom-item-sheet';
import { useCreateCustomItem } from '@/components/custom-items/use-custom-item-actions';
import { Banner } from '@/components/ui/banner';
import { PillTabs } from '@/components/ui/pill-tabs';
import { SectionList } from '@/components/ui/section-list';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSearch } from '@/hooks/queries/use-search';
import { UNKNOWN_PERIOD } from '@/lib/custom-items/period';
import { CATEGORY_FILTER_OPTIONS, type CategoryFilter } from '@/lib/format/categories';
import type { CustomItemValues } from '@/lib/forms/custom-item-schema';

import { MoreEventsBanner } from './more-events-banner';
import { PendingSearch } from './pending-search';
import { SearchCredits } from './search-credits';
import { SearchResultRow } from './search-result-row';
import { NoSearchResults, SearchFailureBanner, SearchFooter } from './search-status';

function createInitialValues(text: string, filter: CategoryFilter): CustomItemValues {
  return {
    title: text.includes('://') ? '' : text,
    category: filter === 'all' ? 'tv' : filter,
    creatorName: '',
    period: UNKNOWN_PERIOD,
  };
}

interface SearchResultsProps {
  text: string;
  onClose: () => void;
}

export function SearchResults({ text, onClose }: SearchResultsProps): ReactElement {
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const search = useSearch(text, filter === 'all' ? undefined : filter);
  const isOnline = useIsOnline();
  const createCustomItem = useCreateCustomItem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const customItemAction = { label: 'Wait for it anyway', onPress: () => setIsSheetOpen(true) };
  const hasResults = search.results.length > 0;
  const isAwaitingResults =
    !hasResults && search.isSearching && isOnline && !search.isLinkUnsupported;

  return (
    <View flex={1} backgroundColor={isAwaitingResults ? 'transparent' : 'background'}>
      <View paddingHorizontal="lg" paddingBottom={7} backgroundColor="background">
        <PillTabs
          accessibilityLabel="Category"
          options={CATEGORY_FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {isAwaitingResults ? (
        <PendingSearch />
      ) : (
        <SectionList
          scrollResetKey={`${filter}:${text}`}
          sections={[{ key: 'results', items: search.results }]}
          getKey={(result) => result.id}
          renderItem={(result) => <SearchResultRow result={result} />}
          header={
            hasResults && (
              <>
                <SearchFailureBanner search={search} />
                <SearchCredits credits={search.credits} />
              </>
            )
          }
          footer={
            hasResults && (
              <>
                {search.hasMoreEvents && (
                  <MoreEventsBanner
                    onShowEvents={filter === 'all' ? () => setFilter('event') : undefined}
                  />
                )}
                <View paddingBottom="sm">
                  <Banner icon="plus" title="Not listed?" action={customItemAction} />
                </View>
                <SearchFooter search={search} />
              </>
            )
          }
          empty={
            <NoSearchResults
              search={search}
              customItemAction={customItemAction}
              onClearCategory={filter === 'all' ? undefined : () => setFilter('all')}
            />
          }
        />
      )}
      <CustomItemSheet
        mode="create"
        initialValues={createInitialValues(text, filter)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={(values) => {
          createCustomItem(values);
          onClose();
        }}
      />
    </View>
  );
}
