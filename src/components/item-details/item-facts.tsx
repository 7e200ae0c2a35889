import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import type { ItemDetails } from '@/lib/api/generated';
import { formatImminentDay } from '@/lib/format/dates';
import {
  formatItemStatus,
  formatReleaseNameAndTime,
  formatWithdrawal,
  getExactDate,
} from '@/lib/format/releases';
import { formatItemFacts, getCurrentRelease } from '@/lib/format/item';

interface ItemFactsProps {
  item: ItemDetails;
}

function StatusLine({ item }: ItemFactsProps): ReactElement | null {
  const dateContext = useDateContext();
  const withdrawal = formatWithdrawal(item);
  if (withdrawal) return <MetaLine chip={<Chip tone="danger" label={withdrawal} />} />;

  const release = getCurrentRelease(item, dateContext.today);
  const date = getExactDate(release);
  const imminentDay = date && formatImminentDay(date, dateContext.today);
  if (release && imminentDay) {
    const text = formatReleaseNameAndTime(release, dateContext);
    return <MetaLine chip={<Chip tone="amber" label={imminentDay} />} text={text} />;
  }
  const isDateAhead = Boolean(item.nextRelease?.date);
  // The Dates section has the past releases of the other categories.
  if (!isDateAhead && item.category !== 'tv') return null;
  return <MetaLine text={formatItemStatus(item, dateContext)} isAccented={isDateAhead} />;
}

export function ItemFacts({ item }: ItemFactsProps): ReactElement {
  const facts = formatItemFacts(item);
  return (
    <>
      {item.subtitle ? (
        <Text variant="label" font="medium" numberOfLines={3}>
          {item.subtitle}
        </Text>
      ) : null}
      {facts ? (
        <Text variant="meta" color="text">
          {facts}
        </Text>
      ) : null}
      {item.hasSchedule && <StatusLine item={item} />}
    </>
  );
}
