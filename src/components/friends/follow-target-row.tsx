import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CreatorRow } from '@/components/items/creator-row';
import { FollowToggle } from '@/components/items/follow-toggle';
import { ItemRow } from '@/components/items/item-row';
import { MetaLine } from '@/components/ui/meta-line';
import type { RowCardProps } from '@/components/ui/row-card';
import { useDateContext } from '@/hooks/use-clock';
import { CATEGORY_LABELS } from '@/lib/format/categories';
import { formatItemStatus } from '@/lib/format/item-status';
import { isItem, type FollowTarget } from '@/lib/offline/follow-target';

interface FollowTargetRowProps extends Pick<RowCardProps, 'overline' | 'children'> {
  target: FollowTarget;
  /** Shown above an item's status. */
  subtitle?: string | null;
  hasCategoryIcon?: boolean;
}

/** A friend's item or creator, with the button that adds it to the user's own list. */
export function FollowTargetRow({
  target,
  subtitle,
  hasCategoryIcon = false,
  overline,
  children,
}: FollowTargetRowProps): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const cardProps = { overline, control: <FollowToggle target={target} /> };

  if (!isItem(target)) {
    return (
      <CreatorRow
        {...cardProps}
        creator={target}
        onPress={() => navigation.navigate('Creator', { creatorId: target.id })}
      />
    );
  }

  const { id, category, hasSchedule } = target;
  return (
    <ItemRow
      {...cardProps}
      item={target}
      onPress={() => navigation.navigate('Item', { itemId: id })}
    >
      {subtitle ? <MetaLine text={subtitle} /> : null}
      <MetaLine
        icon={hasCategoryIcon ? category : undefined}
        text={hasSchedule ? formatItemStatus(target, dateContext) : CATEGORY_LABELS[category]}
      />
      {children}
    </ItemRow>
  );
}
