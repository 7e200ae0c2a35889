import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { FilterField } from '@/components/ui/filter-field';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { BookSearchList, FollowedBookList } from '@/components/viewing-groups/book-lists';
import { ViewingGroupSheet } from '@/components/viewing-groups/viewing-group-sheet';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { ItemLabel } from '@/lib/api/generated';
import type { RootScreenProps } from '@/navigation/types';

export function BookPickerScreen({ navigation }: RootScreenProps<'BookPicker'>): ReactElement {
  const [text, setText] = useState('');
  const sheet = useSheetValue<ItemLabel>();
  const query = text.trim();

  return (
    <Screen header={<ScreenHeader title="Pick a book" />} width="wide">
      <View paddingHorizontal="lg" paddingBottom="xs">
        <FilterField label="Search for a book" value={text} onChange={setText} />
      </View>
      {query === '' ? (
        <FollowedBookList onSelect={sheet.open} />
      ) : (
        <BookSearchList text={query} onSelect={sheet.open} />
      )}
      {sheet.value && (
        <ViewingGroupSheet
          item={sheet.value}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          onChanged={navigation.goBack}
        />
      )}
    </Screen>
  );
}
