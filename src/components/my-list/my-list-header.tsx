import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePreference } from '@/hooks/use-preference';
import type { ListSort } from '@/lib/api/generated';

// Below it, a third button would wrap the title. Account also leads to Share My List.
const SHARE_BUTTON_MIN_WIDTH = 360;

const SORT_OPTIONS: SheetOption<ListSort>[] = [
  { value: 'date', label: 'Release date' },
  { value: 'title', label: 'A to Z' },
  { value: 'followed_at', label: 'Recently added' },
];

export function MyListHeader(): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [layout, setLayout] = usePreference('listLayout');
  const [sort, setSort] = usePreference('listSort');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isGrid = layout === 'grid';

  return (
    <>
      <ScreenHeader title="My List">
        <IconButton
          icon="sort"
          accessibilityLabel="Sort"
          color={sort === 'date' ? undefined : 'accent'}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          icon={isGrid ? 'list' : 'grid'}
          accessibilityLabel={isGrid ? 'Show as list' : 'Show as grid'}
          onPress={() => setLayout(isGrid ? 'rows' : 'grid')}
        />
        {width >= SHARE_BUTTON_MIN_WIDTH && (
          <IconButton
            icon="share"
            accessibilityLabel="Share My List"
            onPress={() => navigation.navigate('ShareList')}
          />
        )}
      </ScreenHeader>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sort each group by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={setSort}
      />
    </>
  );
}
