import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useEventLocations } from '@/hooks/queries/use-event-locations';

/** Without an event location, a followed performer has no rows and no alerts. */
export function MissingLocationBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { data } = useEventLocations();
  if (data?.locations.length !== 0) return null;

  return (
    <View paddingTop="sm">
      <Banner
        icon="mapPin"
        title="Where do you go to events?"
        message="Dates and alerts need a place."
        action={{ label: 'Choose', onPress: () => navigation.navigate('CityPicker') }}
      />
    </View>
  );
}
