import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Cover } from '@/components/ui/cover';
import { MetaLine } from '@/components/ui/meta-line';
import { RowCard } from '@/components/ui/row-card';
import type { ItemDetails, ItemSeries } from '@/lib/api/generated';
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

interface SeriesCardProps {
  item: ItemDetails;
}

export function SeriesCard({
  item: { series, category, coverUrl },
}: SeriesCardProps): ReactElement | null {
  if (!series) return null;
  return (
    <RowCard
      title={series.name}
      leading={<Cover url={series.imageUrl ?? coverUrl} category={category} width={COVER_WIDTH} />}
      accessory={<PositionIndicator series={series} />}
    >
      <MetaLine text={formatSeriesPosition(category, series)} />
    </RowCard>
  );
}
