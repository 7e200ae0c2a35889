import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

/** Asks for an event location, without which a followed creator's events are not listed. */
export function LocationRequest(): ReactElement {
  const navigation = useNavigation();

  return (
    <View marginTop="md">
      <Banner
        icon="mapPin"
        title="Someone you follow is on tour"
        message="See the dates near you."
        action={{ label: 'Add a place', onPress: () => navigation.navigate('CityPicker') }}
      />
    </View>
  );
}
