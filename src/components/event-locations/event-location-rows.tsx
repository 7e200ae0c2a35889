import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LockedRow } from '@/components/billing/locked-row';
import { RowGroup } from '@/components/ui/panel';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { SettingsRow } from '@/components/ui/settings-row';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useEventLocations } from '@/hooks/queries/use-event-locations';
import type { EventLocations } from '@/lib/api/generated';

import { EventLocationRow } from './event-location-row';

function AddLocationRow({ locations, locationLimit }: EventLocations): ReactElement {
  const navigation = useNavigation();
  const { plan } = useCurrentUser();
  const openPicker = (): void => navigation.navigate('CityPicker');

  if (locations.length === 0) {
    return (
      <SettingsRow
        icon="plus"
        label="Add a place"
        description="Hear when someone you follow plays near you"
        onPress={openPicker}
      />
    );
  }
  const label = 'Add another place';
  if (locations.length < locationLimit) {
    return <SettingsRow icon="plus" label={label} onPress={openPicker} />;
  }
  if (plan === 'free') return <LockedRow icon="plus" label={label} />;
  return (
    <SettingsRow
      icon="info"
      label={`All ${locationLimit} places used`}
      description="Remove one to add another"
    />
  );
}

export function EventLocationRows(): ReactElement {
  const query = useEventLocations();
  if (!query.data)
    return <RowGroupPlaceholder query={query} errorTitle="Couldn’t load your places" />;

  return (
    <RowGroup>
      {query.data.locations.map((location) => (
        <EventLocationRow key={location.id} location={location} />
      ))}
      <AddLocationRow {...query.data} />
    </RowGroup>
  );
}
