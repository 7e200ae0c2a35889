import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Spinner } from '@/components/ui/spinner';
import type { MyListQuery } from '@/hooks/queries/use-my-list';

interface PartialListNoticeProps {
  query: MyListQuery;
  isFiltered: boolean;
}

/** Follows the loaded rows until the server has filtered or sorted the rest of a long list. */
export function PartialListNotice({ query, isFiltered }: PartialListNoticeProps): ReactElement {
  return (
    <View paddingVertical="lg">
      {query.isPaused || query.isError ? (
        <Banner
          icon="info"
          title="There may be more"
          message={`Only the titles saved on this phone were ${isFiltered ? 'searched' : 'sorted'}.`}
          action={query.isPaused ? undefined : { label: 'Try again', onPress: query.refetch }}
        />
      ) : (
        <Spinner
          accessibilityLabel={`${isFiltered ? 'Searching' : 'Sorting'} the rest of the list`}
        />
      )}
    </View>
  );
}
