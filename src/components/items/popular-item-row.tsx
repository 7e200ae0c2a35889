import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { ItemSummary } from '@/lib/api/generated';

import { FollowToggle } from './follow-toggle';
import { ItemRow } from './item-row';
import { ReleaseLines } from './release-lines';

interface PopularItemRowProps {
  item: ItemSummary;
}

export const PopularItemRow = memo(function PopularItemRow({
  item,
}: PopularItemRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ItemRow
      item={item}
      control={<FollowToggle target={item} />}
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      {item.nextRelease && <ReleaseLines item={item} release={item.nextRelease} />}
    </ItemRow>
  );
});
