import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { ItemCountdown } from '@/components/countdown/item-countdown';
import {
  CustomItemOffer,
  CustomItemSettings,
} from '@/components/custom-items/custom-item-controls';
import { ItemFriendsSummary } from '@/components/friends/item-friends-summary';
import { Banner } from '@/components/ui/banner';
import { CoViewersLine } from '@/components/viewing-groups/co-viewers-line';
import { ItemMarksOffer } from '@/components/viewing-groups/item-marks-offer';
import type { ItemDetails } from '@/lib/api/generated';

import { FollowedCreatorLine } from './followed-creator-line';
import { ItemActions } from './item-actions';
import { ItemButtons } from './item-buttons';
import { ItemChips, ItemFacts } from './item-facts';
import { ItemHero } from './item-hero';
import { SeriesCard } from './series-card';
import { Synopsis } from './synopsis';

interface ItemOverviewProps {
  item: ItemDetails;
  /** What comes next: the next episode or the timeline. */
  children: ReactNode;
}

/** The top of the Title page, and its left column on a wide screen. */
export function ItemOverview({ item, children }: ItemOverviewProps): ReactElement {
  return (
    <YStack gap="md">
      <View paddingBottom="xs">
        <ItemHero item={item} chips={<ItemChips item={item} />}>
          <ItemFacts item={item} />
        </ItemHero>
      </View>
      <ItemButtons item={item} />
      <ItemActions item={item} />
      {item.coViewers.length > 0 && !item.isFollowed && (
        <Banner
          icon="info"
          title="Not on your list"
          message="You get this group’s marks, but no alerts until you follow it."
        />
      )}
      <CustomItemOffer item={item} />
      <ItemMarksOffer item={item} />
      <FollowedCreatorLine item={item} />
      <ItemCountdown itemId={item.id} />
      {children}
      {item.synopsis ? <Synopsis text={item.synopsis} /> : null}
      <CoViewersLine item={item} />
      {item.customItem ? (
        <CustomItemSettings item={item} />
      ) : (
        <ItemFriendsSummary itemId={item.id} />
      )}
      <SeriesCard item={item} />
    </YStack>
  );
}
