import type { ReactElement } from 'react';
import { View, YStack } from 'tamagui';

import { TitleCountdown } from '@/components/countdown/title-countdown';
import { ItemFriendsSummary } from '@/components/friends/item-friends-summary';
import { FollowOptionChips } from '@/components/items/follow-option-chips';
import { SyncBanner } from '@/components/offline/sync-banner';
import { CoViewersLine } from '@/components/viewing-groups/co-viewers-line';
import type { ItemDetails } from '@/lib/api/generated';

import { CaughtUpPrompt } from './caught-up-prompt';
import { FinishedToggle } from './finished-toggle';
import { FollowedCreatorLine } from './followed-creator-line';
import { Synopsis } from './synopsis';
import { TitleActionTiles } from './title-action-tiles';
import { TitleButtons } from './title-buttons';
import { TitleFacts } from './title-facts';
import { TitleHero } from './title-hero';

interface TitleOverviewProps {
  item: ItemDetails;
  error: Error | null;
}

/** The top of the Title page, and its left column on a wide screen. */
export function TitleOverview({ item, error }: TitleOverviewProps): ReactElement {
  return (
    <YStack gap="md">
      <View paddingBottom="xs">
        <TitleHero item={item} chips={item.isFollowed && <FollowOptionChips options={item} />}>
          <TitleFacts item={item} />
        </TitleHero>
      </View>
      <SyncBanner error={error} />
      <TitleButtons item={item} />
      <FollowedCreatorLine item={item} />
      <CaughtUpPrompt item={item} />
      <TitleActionTiles item={item} />
      <CoViewersLine item={item} />
      <TitleCountdown itemId={item.id} />
      <ItemFriendsSummary itemId={item.id} />
      <FinishedToggle item={item} />
      {item.synopsis ? <Synopsis text={item.synopsis} /> : null}
    </YStack>
  );
}
