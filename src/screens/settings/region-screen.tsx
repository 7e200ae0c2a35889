import { View } from '@tamagui/core';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { FilterField } from '@/components/ui/filter-field';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ToggleRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { useBottomPadding } from '@/components/ui/use-bottom-padding';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import { searchRegions } from '@/lib/regions';
import { SPACE } from '@/lib/theme/metrics';
import type { RootScreenProps } from '@/navigation/types';

export function RegionScreen({ navigation }: RootScreenProps<'Region'>): ReactElement {
  const user = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const paddingBottom = useBottomPadding();
  // The order stays fixed while the screen closes after a selection.
  const [initialRegion] = useState(user.region);
  const [query, setQuery] = useState('');

  function handleRegionSelect(region: string): void {
    updatePreferences({ region });
    navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title="Region" />}>
      <View paddingHorizontal="lg" paddingBottom="sm">
        <FilterField label="Search countries" value={query} onChange={setQuery} />
      </View>
      <VirtualList
        // A new list starts at its first row.
        key={query}
        data={searchRegions(query, initialRegion)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <ToggleRow
            role="radio"
            label={name}
            isChecked={code === user.region}
            onChange={() => handleRegionSelect(code)}
          />
        )}
        ListHeaderComponent={
          query ? null : (
            <View paddingBottom="sm">
              <Text variant="meta">Morrow shows the release dates of this country.</Text>
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="globe"
            title="No country found"
            message="Check the spelling, or try its English name."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
      />
    </Screen>
  );
}
