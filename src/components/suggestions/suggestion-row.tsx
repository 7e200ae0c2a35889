import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { FollowToggle } from '@/components/items/follow-toggle';
import { ItemRow } from '@/components/items/item-row';
import { MetaLine } from '@/components/ui/meta-line';
import { useDateContext } from '@/hooks/use-clock';
import type { ItemSummary } from '@/lib/api/generated';
import { formatReleaseDate, formatReleaseDetail } from '@/lib/format/releases';
import { joinDetails } from '@/lib/format/text';

export interface ItemSuggestion {
  item: ItemSummary;
  reason: string;
}

export const SuggestionRow = memo(function SuggestionRow({
  item,
  reason,
}: ItemSuggestion): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const release = item.nextRelease ?? item.latestRelease;
  const details = release
    ? joinDetails(
        formatReleaseDate(release, dateContext),
        formatReleaseDetail(release, item.subtitle),
      )
    : joinDetails(item.year, item.subtitle);

  return (
    <ItemRow
      item={item}
      control={<FollowToggle target={item} />}
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      <MetaLine icon={item.category} text={details} />
      <MetaLine text={reason} />
    </ItemRow>
  );
});
