import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SectionNotice } from '@/components/ui/section-notice';
import { useEventLocations } from '@/hooks/queries/use-event-locations';
import type { CreatorDetails } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';

import { NearbyEventRow } from './nearby-event-row';

const COLLAPSED_EVENT_COUNT = 5;

function formatOtherEvents(eventCount: number): string {
  return eventCount > 0
    ? `${formatCount(eventCount, 'date')} announced elsewhere.`
    : 'No live dates have been announced.';
}

interface NearbyEventsSectionProps {
  creator: CreatorDetails;
  isExpanded: boolean;
  onExpand: () => void;
}

export function NearbyEventsSection({
  creator,
  isExpanded,
  onExpand,
}: NearbyEventsSectionProps): ReactElement {
  const navigation = useNavigation();
  const { data } = useEventLocations();
  const { locationNames, nearbyEvents, otherEventCount } = creator;

  if (locationNames.length === 0) {
    return (
      <>
        <SectionHeader title="Live dates" />
        <SectionNotice
          icon="mapPin"
          title={
            otherEventCount > 0
              ? `${formatCount(otherEventCount, 'date')} announced`
              : 'No dates yet'
          }
          message="Choose a place to see dates near you."
          action={{ label: 'Choose a place', onPress: () => navigation.navigate('CityPicker') }}
        />
      </>
    );
  }

  const changeLocation = (): void => {
    const onlyLocation = data?.locationLimit === 1 ? data.locations[0] : undefined;
    if (onlyLocation) navigation.navigate('CityPicker', { locationId: onlyLocation.id });
    else navigation.navigate('EventLocations');
  };
  const visibleEvents = isExpanded ? nearbyEvents : nearbyEvents.slice(0, COLLAPSED_EVENT_COUNT);

  return (
    <>
      <SectionHeader
        title={`Near ${locationNames.length === 1 ? locationNames[0] : 'your places'}`}
        action={{ label: 'Change', onPress: changeLocation }}
      />
      {nearbyEvents.length === 0 ? (
        <SectionNotice
          icon="mapPin"
          title="Nothing nearby"
          message={formatOtherEvents(otherEventCount)}
        />
      ) : (
        <Panel gap="lg">
          {visibleEvents.map((event) => (
            <NearbyEventRow key={event.id} event={event} />
          ))}
          {visibleEvents.length < nearbyEvents.length && (
            <Button
              variant="secondary"
              label={`Show all ${nearbyEvents.length} dates`}
              onPress={onExpand}
            />
          )}
        </Panel>
      )}
    </>
  );
}
