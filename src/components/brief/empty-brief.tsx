import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'tamagui';

import { FollowToggle } from '@/components/items/follow-toggle';
import { ItemRow } from '@/components/items/item-row';
import { ReleaseLines } from '@/components/items/release-lines';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { SectionList } from '@/components/ui/section-list';
import { ListSkeleton } from '@/components/ui/skeleton';
import { usePopularItems } from '@/hooks/use-popular-items';

const NO_FOLLOWS_TEXT = {
  title: 'Follow your first release',
  message: 'Type a title or a name, or paste a link.\nWe will tell you the morning it comes out.',
};
const NO_RELEASES_TEXT = {
  title: 'Nothing coming up',
  message: 'What you follow is in My List. New dates will show here once they are announced.',
};

interface EmptyBriefProps {
  hasFollows: boolean;
  header?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Replaces a brief without entries, and offers popular titles to follow. */
export function EmptyBrief({ hasFollows, header, onRefresh }: EmptyBriefProps): ReactElement {
  const navigation = useNavigation();
  const { data: items = [], isLoading, isLoadingError, refetch } = usePopularItems();

  return (
    <SectionList
      header={
        <>
          {header}
          <EmptyState
            artwork={<FannedCovers />}
            {...(hasFollows ? NO_RELEASES_TEXT : NO_FOLLOWS_TEXT)}
          />
        </>
      }
      sections={[{ key: 'popular', title: 'Coming soon', items }]}
      getKey={(item) => item.id}
      renderItem={(item) => (
        <ItemRow
          item={item}
          control={<FollowToggle target={item} />}
          onPress={() => navigation.navigate('Item', { itemId: item.id })}
        >
          {item.nextRelease && <ReleaseLines item={item} release={item.nextRelease} />}
        </ItemRow>
      )}
      empty={
        <>
          {isLoading && <ListSkeleton rowCount={2} />}
          {isLoadingError && (
            <View paddingTop="xl">
              <Banner
                icon="warning"
                tone="danger"
                title="Couldn’t load popular titles"
                action={{ label: 'Try again', onPress: refetch }}
              />
            </View>
          )}
        </>
      }
      onRefresh={() => Promise.all([onRefresh(), refetch()])}
    />
  );
}
