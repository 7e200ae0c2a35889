import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ItemRow } from '@/components/items/item-row';
import { IconButton } from '@/components/ui/icon-button';
import { MetaLine } from '@/components/ui/meta-line';
import { useSession } from '@/hooks/use-session';
import type { ReadingGroup } from '@/lib/api/generated';
import { formatNames, formatReadingProgress } from '@/lib/format/viewing-groups';

interface ReadingGroupRowProps {
  group: ReadingGroup;
  onShowMembers: () => void;
}

export function ReadingGroupRow({
  group: { item, members },
  onShowMembers,
}: ReadingGroupRowProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const otherMembers = members.filter(({ id }) => id !== userId);

  return (
    <ItemRow
      item={item}
      control={
        <IconButton
          icon="users"
          accessibilityLabel={`Readers of ${item.title}`}
          onPress={onShowMembers}
        />
      }
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      {otherMembers.length === 0 ? (
        <MetaLine text="Only you so far" />
      ) : (
        <>
          <MetaLine text={`With ${formatNames(otherMembers)}`} />
          <MetaLine text={formatReadingProgress(members)} />
        </>
      )}
    </ItemRow>
  );
}
