import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { BackdropCard, type BackdropCardProps } from '@/components/ui/backdrop-card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import type { BriefRelease } from '@/lib/api/generated';
import { formatBatchProgress, formatBriefDetail, formatPerformer } from '@/lib/format/brief';
import { countDaysUntil, formatDayDistance, formatImminentDay } from '@/lib/format/dates';

import { useEntryHandlers } from './use-entry-handlers';
import { useSaleNotice } from './use-sale-notice';
import { ViewerAvatars } from './viewer-avatars';

interface ReleaseCardProps extends Pick<BackdropCardProps, 'control' | 'minHeight'> {
  /** Dated today or later. */
  entry: BriefRelease;
}

export function ReleaseCard({ entry, control, minHeight }: ReleaseCardProps): ReactElement {
  const context = useDateContext();
  const hasLargeText = useHasLargeText();
  const { openItem, openActions } = useEntryHandlers(entry);
  const saleNotice = useSaleNotice(entry);

  const { today } = context;
  const date = entry.date ?? today;
  const isImminent = formatImminentDay(date, today) !== null;
  // Without a backdrop, the cover occupies the corner.
  const hasDayCount = !isImminent && !hasLargeText && entry.backdropUrl !== null;
  const hasCornerAvatars = isImminent && !control && entry.backdropUrl !== null;
  const avatars = <ViewerAvatars coViewers={entry.coViewers} />;
  const dayCount = (
    <View alignItems="flex-end">
      <Text variant="title">{countDaysUntil(date, today)}</Text>
      <Text variant="meta" color="text">
        days
      </Text>
    </View>
  );

  return (
    <BackdropCard
      artwork={entry}
      title={entry.title}
      chip={
        <XStack flexWrap="wrap" alignItems="center" gap={6}>
          {!hasDayCount && (
            <Chip tone={isImminent ? 'amber' : 'neutral'} label={formatDayDistance(date, today)} />
          )}
          {!hasCornerAvatars && avatars}
        </XStack>
      }
      details={[
        formatPerformer(entry),
        formatBriefDetail(entry, context),
        formatBatchProgress(entry),
        saleNotice,
      ]}
      accessory={hasDayCount ? dayCount : hasCornerAvatars && avatars}
      control={control}
      minHeight={minHeight}
      onPress={openItem}
      onLongPress={openActions}
    />
  );
}
