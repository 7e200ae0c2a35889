import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { PaidPlanChip } from '@/components/ui/chip';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useDeleteEventLocation } from '@/hooks/queries/use-event-locations';
import type { EventLocation } from '@/lib/api/generated';

import { RadiusPicker } from './radius-picker';

interface EventLocationRowProps {
  location: EventLocation;
}

export function EventLocationRow({ location }: EventLocationRowProps): ReactElement {
  const navigation = useNavigation();
  const isPaid = useCurrentUser().plan === 'paid';
  const deletion = useDeleteEventLocation(location.id);
  const [openSheet, setOpenSheet] = useState<'options' | 'delete' | null>(null);
  const { id, name, radiusKm, isActive } = location;
  const description = isActive ? `Within ${radiusKm} km` : 'Paused without Morrow Plus';

  const closeSheet = (): void => setOpenSheet(null);
  const openPaywall = (): void => {
    closeSheet();
    navigation.navigate('Paywall');
  };
  const openPicker = (): void => {
    closeSheet();
    navigation.navigate('CityPicker', { locationId: id });
  };

  return (
    <>
      <SettingsRow
        icon="mapPin"
        label={name}
        description={description}
        onPress={() => setOpenSheet('options')}
      />
      <Sheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        title={name}
        description={isPaid ? 'How far would you travel?' : description}
      >
        {isPaid && <RadiusPicker location={location} />}
        <View>
          {isActive && <SettingsRow icon="mapPin" label="Change city" onPress={openPicker} />}
          {!isPaid && (
            <SettingsRow
              icon="compass"
              label={isActive ? 'Change distance' : 'Use this place'}
              trailing={<PaidPlanChip />}
              onPress={openPaywall}
            />
          )}
          <SettingsRow
            icon="trash"
            label="Remove"
            isDestructive
            trailing={null}
            onPress={() => setOpenSheet('delete')}
          />
        </View>
      </Sheet>
      <ConfirmMutationSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Remove ${name}?`}
        description="You will not hear about live dates near it. Events that you follow stay in your list."
        confirmLabel="Remove place"
        isDestructive
        mutation={deletion}
      />
    </>
  );
}
