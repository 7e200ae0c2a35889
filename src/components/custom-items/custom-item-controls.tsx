import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/panel';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import type { ItemDetails } from '@/lib/api/generated';
import { getCustomItemValues } from '@/lib/custom-items/summary';
import { SPACE } from '@/lib/theme/metrics';

import { CustomItemSheet } from './custom-item-sheet';
import { MatchCard } from './match-card';
import { useCustomItemActions } from './use-custom-item-actions';

interface CustomItemControlProps {
  item: ItemDetails;
}

export function EditCustomItemButton({ item }: CustomItemControlProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { updateValues } = useCustomItemActions(item);
  return (
    <>
      <Button label="Edit" icon="edit" variant="secondary" onPress={() => setIsSheetOpen(true)} />
      <CustomItemSheet
        mode="edit"
        initialValues={getCustomItemValues(item)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={updateValues}
      />
    </>
  );
}

/** Accepting replaces the Title page with that of the catalog item. */
export function CustomItemOffer({ item }: CustomItemControlProps): ReactElement | null {
  const navigation = useNavigation();
  if (!item.customItemMatch) return null;
  return (
    <View marginTop={-SPACE.md}>
      <MatchCard
        match={item.customItemMatch}
        onAccept={(itemId) => navigation.dispatch(StackActions.replace('Item', { itemId }))}
      />
    </View>
  );
}

export function CustomItemSettings({ item }: CustomItemControlProps): ReactElement {
  const navigation = useNavigation();
  const { setSearchEnabled, deleteItem } = useCustomItemActions(item);
  return (
    <RowGroup>
      <ToggleRow
        icon="search"
        label="Keep looking"
        description="We search the catalogues for this name once a week."
        isChecked={item.customItem?.isSearchEnabled === true}
        onChange={setSearchEnabled}
      />
      <SettingsRow
        icon="trash"
        label="Delete this title"
        isDestructive
        trailing={null}
        onPress={() => {
          navigation.goBack();
          deleteItem();
        }}
      />
    </RowGroup>
  );
}
