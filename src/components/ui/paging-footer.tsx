import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import type { Paging } from '@/hooks/use-next-page-request';

import { Banner } from './banner';
import { Spinner } from './spinner';
import { Text } from './text';

interface PagingFooterProps {
  paging: Paging;
}

function PagingStatus({ paging }: PagingFooterProps): ReactElement {
  if (paging.isPaused) {
    return (
      <Text variant="meta" textAlign="center">
        More will load when you are back online.
      </Text>
    );
  }
  if (paging.isFetchNextPageError && !paging.isFetching) {
    return (
      <Banner
        icon="warning"
        tone="danger"
        title="Couldn’t load more"
        action={{ label: 'Try again', onPress: paging.fetchNextPage }}
      />
    );
  }
  return <Spinner accessibilityLabel="Loading more" />;
}

export function PagingFooter({ paging }: PagingFooterProps): ReactElement | null {
  if (!paging.hasNextPage) return null;
  return (
    <View paddingVertical="md">
      <PagingStatus paging={paging} />
    </View>
  );
}
