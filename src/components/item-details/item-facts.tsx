import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { CategoryBadge } from '@/components/items/category-badge';
import { FollowOptionChips } from '@/components/items/follow-option-chips';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import type { ItemDetails } from '@/lib/api/generated';
import { formatImminentDay } from '@/lib/format/dates';
import { formatItemFacts, formatItemLength, getCurrentRelease } from '@/lib/format/item';
import { formatItemStatus } from '@/lib/format/item-status';
import { formatReleaseNameAndTime, formatWithdrawal, getExactDate } from '@/lib/format/releases';

import { Byline } from './byline';

interface ItemFactsProps {
  item: ItemDetails;
}

function StatusLine({ item }: ItemFactsProps): ReactElement | null {
  const dateContext = useDateContext();
  const withdrawal = formatWithdrawal(item);
  if (withdrawal) return <MetaLine chip={<Chip tone="danger" label={withdrawal} />} />;
  // The other categories have a timeline.
  if (item.category !== 'tv') return null;

  const release = getCurrentRelease(item, dateContext.today);
  const date = getExactDate(release);
  const imminentDay = date && formatImminentDay(date, dateContext.today);
  if (release && imminentDay) {
    const text = formatReleaseNameAndTime(release, dateContext);
    return <MetaLine chip={<Chip tone="amber" label={imminentDay} />} text={text} />;
  }
  const isDateAhead = Boolean(item.nextRelease?.date);
  return <MetaLine text={formatItemStatus(item, dateContext)} isAccented={isDateAhead} />;
}

/** The lines below the title. */
export function ItemFacts({ item }: ItemFactsProps): ReactElement {
  const facts = formatItemFacts(item);
  return (
    <>
      <Byline item={item} />
      {facts ? <Text variant="meta">{facts}</Text> : null}
      {item.hasSchedule && <StatusLine item={item} />}
    </>
  );
}

/** The last line of the hero: score, age rating, length and follow options. */
export function ItemChips({ item }: ItemFactsProps): ReactElement {
  const score = item.score?.toFixed(1);
  const length = formatItemLength(item);
  return (
    <>
      {score ? (
        <XStack alignItems="center" gap="xs">
          <Icon name="star" size={14} color="textMuted" />
          <Text variant="meta" font="bold" color="text" aria-label={`Rated ${score} out of 10`}>
            {score}
          </Text>
        </XStack>
      ) : null}
      {item.ageRating ? <Chip label={item.ageRating} /> : null}
      {length ? <Text variant="meta">{length}</Text> : <CategoryBadge category={item.category} />}
      {item.isFollowed && <FollowOptionChips options={item} />}
    </>
  );
}
