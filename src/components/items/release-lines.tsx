import type { ReactElement } from 'react';

import { MetaLine } from '@/components/ui/meta-line';
import { useDateContext } from '@/hooks/use-clock';
import type { ItemSummary, Release } from '@/lib/api/generated';
import { formatReleaseDateTime, formatReleaseDetail } from '@/lib/format/releases';

interface ReleaseLinesProps {
  item: Pick<ItemSummary, 'category' | 'subtitle'>;
  release: Release;
}

/** The two lines of an `ItemRow` that say what is released and when. */
export function ReleaseLines({ item, release }: ReleaseLinesProps): ReactElement {
  const dateContext = useDateContext();

  return (
    <>
      <MetaLine icon={item.category} text={formatReleaseDetail(release, item.subtitle)} />
      <MetaLine text={formatReleaseDateTime(release, dateContext)} />
    </>
  );
}
