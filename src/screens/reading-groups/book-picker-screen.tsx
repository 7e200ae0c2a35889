import { useState, type ReactElement } from 'react';
import { View } from 'tamagui';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { BookSearchList, FollowedBookList } from '@/components/viewing-groups/book-lists';
import { ViewingGroupSheet } from '@/components/viewing-groups/viewing-group-sheet';
import { useSheetValue } from '@/hooks/use-sheet-value';
import type { ItemLabel } from '@/lib/api/generated';
import type { RootScreenProps } from '@/navigation/types';

const MAX_QUERY_LENGTH = 200;

export function BookPickerScreen({ navigation }: RootScreenProps<'BookPicker'>): ReactElement {
  const [text, setText] = useState('');
  const sheet = useSheetValue<ItemLabel>();
  const query = text.trim();

  return (
    <Screen header={<ScreenHeader title="Pick a book" />} width="wide">
      <View paddingHorizontal="lg" paddingBottom="xs">
        <TextField
          label="Search for a book"
          isLabelHidden
          placeholder="Search by title or author"
          icon="search"
          autoCorrect={false}
          clearButtonMode="while-editing"
          maxLength={MAX_QUERY_LENGTH}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
        />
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
