import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { FilterField } from '@/components/ui/filter-field';
import { ToggleRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { useBottomPadding } from '@/components/ui/use-bottom-padding';
import { VirtualList } from '@/components/ui/virtual-list';
import {
  usePendingPreferenceUpdate,
  useUpdateReleasePreferences,
} from '@/hooks/queries/use-release-preferences';
import type { StreamingService } from '@/lib/api/generated';
import { removeDuplicateIds } from '@/lib/collections';
import { matchesFilter } from '@/lib/text-filter';
import { SPACE } from '@/lib/theme/metrics';

import { AvailabilityCredit } from './availability-credit';
import { ServiceLogo } from './service-logo';

interface ServiceListProps {
  regionServices: StreamingService[];
  selectedServices: StreamingService[];
}

export function ServiceList({ regionServices, selectedServices }: ServiceListProps): ReactElement {
  const updatePreferences = useUpdateReleasePreferences();
  const { serviceChanges } = usePendingPreferenceUpdate();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  // These come first. A row must not move when it is pressed.
  const [initialServices] = useState(selectedServices);
  const services = removeDuplicateIds([...initialServices, ...regionServices]);

  if (services.length === 0) {
    return (
      <EmptyState
        icon="globe"
        title="No services listed"
        message="The catalogue knows none for your region. You can change the region in Settings."
      />
    );
  }

  const rows = services
    .filter(({ name }) => matchesFilter(name.replace('+', ' Plus'), query))
    .map((service) => ({
      service,
      isSelected:
        serviceChanges?.[service.id] ?? selectedServices.some(({ id }) => id === service.id),
    }));
  return (
    <>
      <View paddingHorizontal="lg" paddingBottom="sm">
        <FilterField label="Search services" value={query} onChange={setQuery} />
      </View>
      <VirtualList
        // A new list starts at its first row.
        key={query}
        data={rows}
        keyExtractor={({ service }) => String(service.id)}
        renderItem={({ item: { service, isSelected } }) => (
          <ToggleRow
            role="checkbox"
            label={service.name}
            leading={<ServiceLogo service={service} />}
            isChecked={isSelected}
            onChange={(isChecked) =>
              updatePreferences({ serviceChanges: { [service.id]: isChecked } })
            }
          />
        )}
        ListHeaderComponent={
          query ? null : (
            <View paddingVertical="sm">
              <Text variant="meta">
                Movies show their streaming dates for these. With none picked, every service counts.
              </Text>
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No service found"
            message="Check the spelling, or your region in Settings."
          />
        }
        ListFooterComponent={rows.length > 0 ? <AvailabilityCredit /> : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
      />
    </>
  );
}
