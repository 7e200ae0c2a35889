import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { DayCount } from '@/components/items/day-count';
import { Panel } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useDateContext, useNow } from '@/hooks/use-clock';
import type { ItemDetails, ItemRelease, Release, ReleaseType } from '@/lib/api/generated';
import type { DateContext } from '@/lib/format/dates';
import { formatSaleDateTime, isBeforeSale } from '@/lib/format/events';
import {
  formatPlatforms,
  formatReleaseDate,
  formatReleaseDateTime,
  formatReleaseName,
  formatWithdrawal,
} from '@/lib/format/releases';
import { joinDetails } from '@/lib/format/text';

/** Replaces the release names that would only repeat the item's category. */
const DATE_LABELS: Partial<Record<ReleaseType, string>> = {
  publication: 'Publication',
  album: 'Release',
  game: 'Release',
  event: 'Event',
};

/** A show's episodes have their own list, so only an announced season is a date here. */
function listReleases({ category, releases, nextRelease }: ItemDetails): Release[] {
  const awaitedReleases = nextRelease ? [nextRelease] : [];
  if (category === 'tv')
    return awaitedReleases.filter(({ type, season }) => type === 'season' && season !== null);
  return releases.length > 0 ? releases : awaitedReleases;
}

function formatDateMove(release: Release | ItemRelease, context: DateContext): string | null {
  if (!('previousDate' in release) || release.previousDate === null) return null;
  const previousRelease = {
    date: release.previousDate,
    datePrecision: release.previousDatePrecision,
  };
  return `moved from ${formatReleaseDate(previousRelease, context)}`;
}

interface DateRowProps {
  label: string;
  detail: string;
  children?: ReactNode;
}

function DateRow({ label, detail, children }: DateRowProps): ReactElement {
  return (
    <XStack alignItems="center" gap="md">
      <YStack flex={1} gap={3}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="meta">{detail}</Text>
      </YStack>
      {children}
    </XStack>
  );
}

interface DatesSectionProps {
  item: ItemDetails;
}

export function DatesSection({ item }: DatesSectionProps): ReactElement | null {
  const dateContext = useDateContext();
  const now = useNow();
  const releases = listReleases(item);
  const withdrawal = formatWithdrawal(item);
  if (!item.hasSchedule || releases.length === 0) return null;

  return (
    <>
      <SectionHeader title="Dates" />
      <Panel gap="lg">
        {releases.map((release, index) => (
          <DateRow
            key={index}
            label={joinDetails(
              DATE_LABELS[release.type] ?? formatReleaseName(release),
              formatPlatforms(release),
            )}
            detail={joinDetails(
              formatReleaseDateTime(release, dateContext, 'weekdayLong'),
              withdrawal ?? formatDateMove(release, dateContext),
            )}
          >
            {!withdrawal && <DayCount release={release} />}
          </DateRow>
        ))}
        {item.category === 'event' && item.subtitle ? (
          <DateRow label="Venue" detail={item.subtitle} />
        ) : null}
        {item.presales.map(({ name, startsAt }) => (
          <DateRow
            key={startsAt}
            label={name ?? 'Presale'}
            detail={formatSaleDateTime(startsAt, dateContext)}
          />
        ))}
        {item.onSaleAt && !withdrawal ? (
          <DateRow
            label={isBeforeSale(item.onSaleAt, now) ? 'Tickets go on sale' : 'On sale since'}
            detail={formatSaleDateTime(item.onSaleAt, dateContext)}
          />
        ) : null}
      </Panel>
    </>
  );
}
