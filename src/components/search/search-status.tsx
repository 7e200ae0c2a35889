import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button, type Action } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Search } from '@/hooks/queries/use-search';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { Category } from '@/lib/api/generated';
import { formatCategoryList } from '@/lib/format/categories';

const UNAVAILABLE_TITLE = 'Search unavailable';

/** Returns why the answer is incomplete, or null if every provider answered. */
function getFailureMessage({ error, unavailableCategories }: Search): string | null {
  if (hasErrorCode(error, 'search_unavailable')) return 'The catalogue is not answering right now.';
  if (error) return getErrorMessage(error);
  if (unavailableCategories.length === 0) return null;
  return `${formatCategoryList(unavailableCategories)} could not be searched.`;
}

function describeUnconfigured(categories: Category[]): string {
  return `This server isn’t set up for ${formatCategoryList(categories)}.`;
}

/** Returns `advice`, unless a missing provider may be why nothing matches. */
export function getNoMatchMessage(unconfiguredCategories: Category[], advice: string): string {
  if (unconfiguredCategories.length === 0) return advice;
  return `${describeUnconfigured(unconfiguredCategories)} Whoever runs it can change that.`;
}

interface SearchStatusProps {
  search: Search;
}

/** Shown above results that may be incomplete. */
export function SearchFailureBanner({ search }: SearchStatusProps): ReactElement | null {
  const message = getFailureMessage(search);
  if (message === null || search.isSearching) return null;

  return (
    <View paddingBottom="sm">
      <Banner
        icon="warning"
        tone="danger"
        title={search.error ? UNAVAILABLE_TITLE : 'Some results are missing'}
        message={message}
        action={{ label: 'Try again', onPress: search.retry }}
      />
    </View>
  );
}

export function SearchFooter({ search }: SearchStatusProps): ReactElement {
  const { followCount, followLimit } = useCurrentUser();
  const isOnline = useIsOnline();

  return (
    <YStack gap="md" paddingTop="xs">
      {search.isSearching && isOnline && <Spinner accessibilityLabel="Searching" />}
      {search.unconfiguredCategories.length > 0 && (
        <Text variant="meta" textAlign="center">
          {describeUnconfigured(search.unconfiguredCategories)}
        </Text>
      )}
      {followLimit !== null && (
        <Text variant="meta" textAlign="center">
          {followCount > followLimit
            ? `You have ${followCount} follows. The free plan allows ${followLimit}.`
            : `${followCount} of ${followLimit} free follows used`}
        </Text>
      )}
    </YStack>
  );
}

interface NoSearchResultsProps extends SearchStatusProps {
  customItemAction: Action;
  /** Set while a category filter is active. */
  onClearCategory?: () => void;
}

export function NoSearchResults({
  search,
  customItemAction,
  onClearCategory,
}: NoSearchResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const failureMessage = getFailureMessage(search);

  if (search.isLinkUnsupported) {
    return (
      <EmptyState
        icon="unlink"
        title="Morrow can’t read this link"
        message="Type the title instead, or paste a link to its own page on a site such as IMDb, TVmaze or Goodreads."
        action={customItemAction}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        title="Search needs a connection"
        message="It will run once you are back online."
        action={customItemAction}
      />
    );
  }
  if (failureMessage) {
    return (
      <YStack gap="xs">
        <ErrorState title={UNAVAILABLE_TITLE} message={failureMessage} onRetry={search.retry} />
        <Button variant="plain" {...customItemAction} />
      </YStack>
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No matches"
      message={getNoMatchMessage(
        search.unconfiguredCategories,
        'Check the spelling, try fewer words or paste a link to the title.',
      )}
      action={customItemAction}
      secondaryAction={
        onClearCategory && { label: 'Search all categories', onPress: onClearCategory }
      }
    />
  );
}
