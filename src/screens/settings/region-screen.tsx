import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { View } from 'tamagui';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ToggleRow } from '@/components/ui/settings-row';
import { TextField } from '@/components/ui/text-field';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/use-current-user';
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

  function selectRegion(region: string): void {
    updatePreferences({ region });
    navigation.goBack();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen header={<ScreenHeader title="Region" />}>
        <View paddingHorizontal="lg" paddingBottom="sm">
          <TextField
            label="Search countries"
            isLabelHidden
            placeholder="Search countries"
            hint="Morrow shows the release dates of this country."
            icon="search"
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <FlashList
          // A new list starts at its first row.
          key={query}
          data={searchRegions(query, initialRegion)}
          keyExtractor={({ code }) => code}
          renderItem={({ item: { code, name } }) => (
            <ToggleRow
              role="radio"
              label={name}
              isChecked={code === user.region}
              onChange={() => selectRegion(code)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="globe"
              title="No country found"
              message="Check the spelling, or try its English name."
            />
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}
