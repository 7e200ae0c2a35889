import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import type { ServicePlannerEntry } from '@/lib/api/generated';
import {
  formatReleaseOutlook,
  formatServiceStatus,
  formatUnwatchedTime,
} from '@/lib/format/service-planner';
import { SPACE } from '@/lib/theme/metrics';

import { CoverLink } from './cover-link';
import { SeasonAlertButton } from './season-alert-button';
import { ServiceLogo } from './service-logo';

const CARD_PADDING = 14;
const INLINE_CHIP_MIN_WIDTH = 360;

interface ServiceCardProps {
  entry: ServicePlannerEntry;
}

function UnwatchedCovers({ entry }: ServiceCardProps): ReactElement {
  const hiddenCount = entry.unwatchedItemCount - entry.previewItems.length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -CARD_PADDING }}
      contentContainerStyle={{
        alignItems: 'center',
        gap: SPACE.sm,
        paddingHorizontal: CARD_PADDING,
      }}
    >
      {entry.previewItems.map((item) => (
        <CoverLink key={item.id} item={item} />
      ))}
      {hiddenCount > 0 && <Text variant="meta">{hiddenCount} more</Text>}
    </ScrollView>
  );
}

function ReleaseOutlook({ entry: { nextRelease, seasonEndDate } }: ServiceCardProps): ReactElement {
  const dateContext = useDateContext();
  if (!nextRelease) {
    return (
      <Text color="textMuted">
        You could pause it. Morrow tells you when something you follow arrives here.
      </Text>
    );
  }

  const { itemId, title, season, date } = nextRelease;
  return (
    <>
      <XStack alignItems="center" gap="md">
        <CoverLink item={{ ...nextRelease, id: itemId }} />
        <Text color="textMuted" flex={1}>
          <Text font="semibold">{title}</Text>{' '}
          {formatReleaseOutlook(nextRelease, seasonEndDate, dateContext)}
        </Text>
      </XStack>
      {season !== null && seasonEndDate !== date && <SeasonAlertButton itemId={itemId} />}
    </>
  );
}

export function ServiceCard({ entry }: ServiceCardProps): ReactElement {
  const dateContext = useDateContext();
  const hasLargeText = useHasLargeText();
  const isStacked = useColumnWidth() < INLINE_CHIP_MIN_WIDTH || hasLargeText;
  const hasUnwatched = entry.unwatchedMinutes > 0;
  const chip = (
    <Chip
      tone={hasUnwatched ? 'accent' : 'neutral'}
      label={formatUnwatchedTime(entry.unwatchedMinutes)}
    />
  );

  return (
    <Panel padding={CARD_PADDING}>
      <XStack alignItems={isStacked ? 'flex-start' : 'center'} gap="md">
        <ServiceLogo service={entry.service} />
        <YStack flex={1} gap={2}>
          <Text variant="rowTitle" role="heading">
            {entry.service.name}
          </Text>
          <Text variant="meta">{formatServiceStatus(entry, dateContext)}</Text>
          {isStacked && <XStack paddingTop="xs">{chip}</XStack>}
        </YStack>
        {!isStacked && chip}
      </XStack>
      {hasUnwatched ? <UnwatchedCovers entry={entry} /> : <ReleaseOutlook entry={entry} />}
    </Panel>
  );
}
