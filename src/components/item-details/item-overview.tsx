import type { ReactElement } from 'react';
import { View, YStack } from 'tamagui';

import { ItemCountdown } from '@/components/countdown/item-countdown';
import { ItemFriendsSummary } from '@/components/friends/item-friends-summary';
import { FollowOptionChips } from '@/components/items/follow-option-chips';
import { SyncBanner } from '@/components/offline/sync-banner';
import { CoViewersLine } from '@/components/viewing-groups/co-viewers-line';
import type { ItemDetails } from '@/lib/api/generated';

import { CaughtUpPrompt } from './caught-up-prompt';
import { FinishedToggle } from './finished-toggle';
import { FollowedCreatorLine } from './followed-creator-line';
import { Synopsis } from './synopsis';
import { ItemActionTiles } from './item-action-tiles';
import { ItemButtons } from './item-buttons';
import { ItemFacts } from './item-facts';
import { ItemHero } from './item-hero';

interface ItemOverviewProps {
  item: ItemDetails;
  error: Error | null;
}

/** The top of the Title page, and its left column on a wide screen. */
export function ItemOverview({ item, error }: ItemOverviewProps): ReactElement {
  return (
    <YStack gap="md">
      <View paddingBottom="xs">
        <ItemHero item={item} chips={item.isFollowed && <FollowOptionChips options={item} />}>
          <ItemFacts item={item} />
        </ItemHero>
      </View>
      <SyncBanner error={error} />
      <ItemButtons item={item} />
      <FollowedCreatorLine item={item} />
      <CaughtUpPrompt item={item} />
      <ItemActionTiles item={item} />
      <CoViewersLine item={item} />
      <ItemCountdown itemId={item.id} />
      <ItemFriendsSummary itemId={item.id} />
      <FinishedToggle item={item} />
      {item.synopsis ? <Synopsis text={item.synopsis} /> : null}
    </YStack>
  );
}
