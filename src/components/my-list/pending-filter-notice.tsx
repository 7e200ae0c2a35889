import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Banner } from '@/components/ui/banner';
import { Spinner } from '@/components/ui/spinner';
import type { MyListQuery } from '@/hooks/queries/use-my-list';

interface PendingFilterNoticeProps {
  query: MyListQuery;
}

/** Follows the local matches until the server has filtered the rest of a long list. */
export function PendingFilterNotice({ query }: PendingFilterNoticeProps): ReactElement {
  return (
    <View paddingVertical="lg">
      {query.isPaused || query.isError ? (
        <Banner
          icon="info"
          title="There may be more"
          message="Only the titles saved on this phone were searched."
          action={query.isPaused ? undefined : { label: 'Try again', onPress: query.refetch }}
        />
      ) : (
        <Spinner accessibilityLabel="Searching the rest of the list" />
      )}
    </View>
  );
}
