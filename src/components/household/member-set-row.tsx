import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { CategoryBadge } from '@/components/items/category-badge';
import { ItemRow } from '@/components/items/item-row';
import { IconButton } from '@/components/ui/icon-button';
import { MetaLine } from '@/components/ui/meta-line';
import { Text } from '@/components/ui/text';
import { EntryCheck } from '@/components/up-next/entry-check';
import { EntryDetails, EntryProgress } from '@/components/up-next/entry-details';
import type { UpNext } from '@/hooks/queries/use-up-next';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import type { ItemLabel } from '@/lib/api/generated';

/** In a narrower column, the text needs the room that two buttons side by side take. */
const BUTTON_ROW_MIN_COLUMN_WIDTH = 360;

interface MemberSetRowProps {
  item: ItemLabel;
  /** The list for the set's members. */
  upNext: UpNext;
  onMove: () => void;
}

export function MemberSetRow({ item, upNext, onMove }: MemberSetRowProps): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const hasButtonRow = useColumnWidth() >= BUTTON_ROW_MIN_COLUMN_WIDTH || hasLargeText;
  const entry = upNext.entries.find((candidate) => candidate.item.id === item.id);

  return (
    <ItemRow
      item={item}
      hasWideControl
      control={
        <View flexDirection={hasButtonRow ? 'row' : 'column'} justifyContent="flex-end">
          {entry && <EntryCheck entry={entry} onMark={upNext.freezeOrder} />}
          <IconButton
            icon="users"
            variant="plain"
            color="textMuted"
            accessibilityLabel={`Move ${item.title}`}
            onPress={onMove}
          />
        </View>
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
