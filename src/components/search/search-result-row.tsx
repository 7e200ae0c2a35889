import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { CategoryBadge } from '@/components/items/category-badge';
import { CreatorRow } from '@/components/items/creator-row';
import { FollowToggle } from '@/components/items/follow-toggle';
import { ItemRow } from '@/components/items/item-row';
import { MetaLine } from '@/components/ui/meta-line';
import { useDateContext } from '@/hooks/use-clock';
import type { ItemSearchResult, SearchResult } from '@/lib/api/generated';
import { formatItemStatus } from '@/lib/format/item-status';
import { joinDetails } from '@/lib/format/text';

/** Shows and movies that share a title differ by year, tour dates by city, others by subtitle. */
function formatDisambiguation({
  category,
  year,
  subtitle,
  city,
  venueName,
}: ItemSearchResult): string {
  if (city) return joinDetails(city, venueName);
  return category === 'tv' || category === 'movie'
    ? joinDetails(year, subtitle)
    : joinDetails(subtitle ?? year);
}

interface SearchResultRowProps {
  result: SearchResult;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
}: SearchResultRowProps): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const control = <FollowToggle target={result} />;

  if (result.targetType === 'creator') {
    return (
      <CreatorRow
        creator={result}
        control={control}
        onPress={() => navigation.navigate('Creator', { creatorId: result.id })}
      />
    );
  }
  return (
    <ItemRow
      item={result}
      control={control}
      onPress={() => navigation.navigate('Item', { itemId: result.id })}
    >
      <MetaLine
        chip={<CategoryBadge category={result.category} />}
        text={formatDisambiguation(result)}
      />
      {result.hasSchedule && <MetaLine text={formatItemStatus(result, dateContext)} />}
    </ItemRow>
  );
});
