import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SectionNotice } from '@/components/ui/section-notice';
import { useEventLocations } from '@/hooks/queries/use-event-locations';
import type { CreatorDetails, CreatorEvent } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';

import { EventRow } from './event-row';

const COLLAPSED_EVENT_COUNT = 5;

function formatOtherEvents(eventCount: number): string {
  return eventCount > 0
    ? `${formatCount(eventCount, 'date')} announced elsewhere.`
    : 'No live dates have been announced.';
}

interface ExpansionProps {
  isExpanded: boolean;
  onExpand: () => void;
}

interface EventListProps extends ExpansionProps {
  events: CreatorEvent[];
}

function EventList({ events, isExpanded, onExpand }: EventListProps): ReactElement | null {
  if (events.length === 0) return null;
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);

  return (
    <Panel gap="lg">
      {visibleEvents.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {visibleEvents.length < events.length && (
        <Button variant="secondary" label={`Show all ${events.length} dates`} onPress={onExpand} />
      )}
    </Panel>
  );
}

interface EventsSectionProps extends ExpansionProps {
  creator: CreatorDetails;
}

/** The whole tour, with the dates near the user's event locations first. */
export function EventsSection({ creator, ...expansion }: EventsSectionProps): ReactElement {
  const navigation = useNavigation();
  const { data } = useEventLocations();
  const { locationNames, nearbyEvents, otherEvents, otherEventCount } = creator;

  if (locationNames.length === 0) {
    return (
      <>
        <SectionHeader title="Live dates" />
        <YStack gap="sm">
          <SectionNotice
            icon="mapPin"
            title={
              otherEventCount > 0
                ? `${formatCount(otherEventCount, 'date')} announced`
                : 'No dates yet'
            }
            message="Choose a place to hear about dates near you."
            action={{ label: 'Choose a place', onPress: () => navigation.navigate('CityPicker') }}
          />
          <EventList events={otherEvents} {...expansion} />
        </YStack>
      </>
    );
  }

  const changeLocation = (): void => {
    const onlyLocation = data?.locationLimit === 1 ? data.locations[0] : undefined;
    if (onlyLocation) navigation.navigate('CityPicker', { locationId: onlyLocation.id });
    else navigation.navigate('EventLocations');
  };

  return (
    <>
      <SectionHeader
        title={`Near ${locationNames.length === 1 ? locationNames[0] : 'your places'}`}
        action={{ label: 'Change', onPress: changeLocation }}
      />
      {nearbyEvents.length === 0 && (
        <SectionNotice
          icon="mapPin"
          title="Nothing nearby"
          message={formatOtherEvents(otherEventCount)}
        />
      )}
      <EventList events={nearbyEvents} {...expansion} />
      {otherEvents.length > 0 && <SectionHeader title="Elsewhere" />}
      <EventList events={otherEvents} {...expansion} />
    </>
  );
}
