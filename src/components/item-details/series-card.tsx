import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useFollow } from '@/components/items/use-follow';
import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { MetaLine } from '@/components/ui/meta-line';
import { RowCard } from '@/components/ui/row-card';
import type { CreatorSummary, ItemDetails, ItemSeries } from '@/lib/api/generated';
import { formatSeriesPosition } from '@/lib/format/item';

const COVER_WIDTH = 36;
const MAX_INDICATOR_COUNT = 7;

interface PositionIndicatorProps {
  series: ItemSeries;
}

function PositionIndicator({
  series: { position, itemCount },
}: PositionIndicatorProps): ReactElement | null {
  if (!Number.isInteger(position) || !itemCount || itemCount > MAX_INDICATOR_COUNT) return null;
  return (
    <XStack aria-hidden gap={3}>
      {Array.from({ length: itemCount }, (_, index) => (
        <View
          key={index}
          width={10}
          height={15}
          borderRadius={2}
          backgroundColor={index + 1 === position ? 'accent' : 'control'}
        />
      ))}
    </XStack>
  );
}

interface SeriesFollowButtonProps {
  creator: CreatorSummary;
}

function SeriesFollowButton({ creator }: SeriesFollowButtonProps): ReactElement {
  const { isFollowed, setFollowed } = useFollow(creator);
  return (
    <Button
      variant="secondary"
      size="small"
      icon={isFollowed ? 'check' : 'plus'}
      label={isFollowed ? 'Following' : 'Follow'}
      accessibilityLabel={`${isFollowed ? 'Following. Unfollow' : 'Follow'} ${creator.name}`}
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}

interface SeriesCardProps {
  item: ItemDetails;
}

export function SeriesCard({
  item: { series, category, coverUrl },
}: SeriesCardProps): ReactElement | null {
  const navigation = useNavigation();
  if (!series) return null;

  const { creator } = series;
  return (
    <RowCard
      title={series.name}
      leading={<Cover url={series.imageUrl ?? coverUrl} category={category} width={COVER_WIDTH} />}
      accessory={!creator && <PositionIndicator series={series} />}
      control={creator && <SeriesFollowButton creator={creator} />}
      hasWideControl
      onPress={
        creator ? () => navigation.navigate('Creator', { creatorId: creator.id }) : undefined
      }
    >
      <MetaLine text={formatSeriesPosition(category, series)} />
    </RowCard>
  );
}
