import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/panel';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SettingsRow } from '@/components/ui/settings-row';
import { RowGroupSkeleton } from '@/components/ui/row-group-placeholder';
import { useCitySearch } from './use-cities';
import type { City } from '@/lib/api/generated';

interface CityResultsProps {
  query: string;
  isDisabled: boolean;
  onSelect: (city: City) => void;
}

export function CityResults({ query, isDisabled, onSelect }: CityResultsProps): ReactElement {
  const search = useCitySearch(query);

  if (!search.data || search.isPaused) {
    return (
      <QueryPlaceholder
        query={search}
        errorTitle="Couldn’t search cities"
        skeleton={<RowGroupSkeleton rowCount={3} />}
      />
    );
  }
  if (search.data.length === 0) {
    return (
      <EmptyState
        icon="mapPin"
        title="No city found"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }
  return (
    <RowGroup>
      {search.data.map((city) => (
        <SettingsRow
          key={city.id}
          icon="mapPin"
          label={city.name}
          description={city.area}
          trailing={null}
          isDisabled={isDisabled}
          onPress={() => onSelect(city)}
        />
      ))}
    </RowGroup>
  );
}
