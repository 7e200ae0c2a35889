import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CategoryBadge } from '@/components/items/category-badge';
import { ItemRow } from '@/components/items/item-row';
import { IconButton } from '@/components/ui/icon-button';
import { MetaLine } from '@/components/ui/meta-line';
import { Text } from '@/components/ui/text';
import { EntryCheck } from '@/components/up-next/entry-check';
import { EntryDetails, EntryProgress } from '@/components/up-next/entry-details';
import type { UpNext } from '@/hooks/queries/use-up-next';
import type { ItemLabel } from '@/lib/api/generated';

interface MemberSetRowProps {
  item: ItemLabel;
  /** The list for the set's members. */
  upNext: UpNext;
  onMove: () => void;
}

export function MemberSetRow({ item, upNext, onMove }: MemberSetRowProps): ReactElement {
  const navigation = useNavigation();
  const entry = upNext.entries.find((candidate) => candidate.item.id === item.id);

  return (
    <ItemRow
      item={item}
      hasWideControl
      control={
        <XStack justifyContent="flex-end">
          <IconButton
            icon="users"
            variant="plain"
            color="textMuted"
            accessibilityLabel={`Move ${item.title}`}
            onPress={onMove}
          />
          {entry && <EntryCheck entry={entry} onMark={upNext.freezeOrder} />}
        </XStack>
      }
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      {entry ? (
        <>
          <EntryDetails entry={entry} />
          <View paddingTop={2}>
            <EntryProgress entry={entry} />
          </View>
        </>
      ) : (
        <>
          <MetaLine chip={<CategoryBadge category={item.category} />} text={item.subtitle} />
          {upNext.counts && <Text variant="meta">Nothing waiting</Text>}
        </>
      )}
    </ItemRow>
  );
}
