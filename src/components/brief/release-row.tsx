import { memo, type ReactElement, type ReactNode } from 'react';

import { ItemRow } from '@/components/items/item-row';
import { MetaLine } from '@/components/ui/meta-line';
import { useDateContext } from '@/hooks/use-clock';
import type { ListedRelease } from '@/lib/brief/releases';
import { formatBriefDetail, formatPerformer } from '@/lib/format/brief';
import { formatReleaseDateTime, formatReleaseDetail } from '@/lib/format/releases';

import { useEntryHandlers } from './use-entry-handlers';
import { useSaleNotice } from './use-sale-notice';
import { ViewerAvatars } from './viewer-avatars';

const COVER_WIDTH = 44;

interface EventLinesProps {
  entry: ListedRelease;
  venue: string;
}

function EventLines({ entry, venue }: EventLinesProps): ReactElement {
  const performer = formatPerformer(entry);
  const saleNotice = useSaleNotice(entry);

  return (
    <>
      {performer ? <MetaLine icon="event" text={performer} /> : null}
      <MetaLine text={venue} />
      {saleNotice ? <MetaLine text={saleNotice} isAccented /> : null}
    </>
  );
}

interface ReleaseRowProps {
  entry: ListedRelease;
  /** False in the timeline, where the date stands beside the row. */
  hasDate?: boolean;
  accessory?: ReactNode;
}

export const ReleaseRow = memo(function ReleaseRow({
  entry,
  hasDate = true,
  accessory,
}: ReleaseRowProps): ReactElement {
  const context = useDateContext();
  const { item, openItem } = useEntryHandlers(entry);
  const detail = hasDate
    ? formatReleaseDetail(entry, entry.subtitle)
    : formatBriefDetail(entry, context);

  return (
    <ItemRow item={item} coverWidth={COVER_WIDTH} accessory={accessory} onPress={openItem}>
      {entry.category === 'event' ? (
        <EventLines entry={entry} venue={detail} />
      ) : (
        <MetaLine icon={entry.category} text={detail} />
      )}
      {hasDate && <MetaLine text={formatReleaseDateTime(entry, context)} />}
      <ViewerAvatars coViewers={entry.coViewers} />
    </ItemRow>
  );
});
