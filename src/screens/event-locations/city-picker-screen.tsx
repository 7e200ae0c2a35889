import { YStack } from '@tamagui/stacks';
import { useRef, useState, type ReactElement } from 'react';

import { CityResults } from '@/components/event-locations/city-results';
import { DevicePositionRow } from '@/components/event-locations/device-position-row';
import { Banner } from '@/components/ui/banner';
import { FilterField } from '@/components/ui/filter-field';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Spinner } from '@/components/ui/spinner';
import { useSaveEventLocation, type NamedPosition } from '@/hooks/queries/use-event-locations';
import { getErrorMessage } from '@/lib/api/error-messages';
import { MAX_CITY_QUERY_LENGTH } from '@/lib/api/generated/constants.gen';
import type { RootScreenProps } from '@/navigation/types';
import type { TextInputHandle } from '@/services/sheet-text-input';

export function CityPickerScreen({
  navigation,
  route,
}: RootScreenProps<'CityPicker'>): ReactElement {
  const locationId = route.params?.locationId;
  const { mutate, isPending, error } = useSaveEventLocation(locationId);
  const fieldRef = useRef<TextInputHandle>(null);
  const [text, setText] = useState('');
  const query = text.trim();

  const savePosition = (position: NamedPosition): void =>
    mutate(position, { onSuccess: () => navigation.goBack() });

  const header = (
    <ScreenHeader title={locationId ? 'Change place' : 'Add a place'}>
      {isPending && <Spinner accessibilityLabel="Saving" />}
    </ScreenHeader>
  );
  return (
    <ScrollScreen header={header}>
      <YStack gap="md">
        <FilterField
          ref={fieldRef}
          label="Search for a city"
          maxLength={MAX_CITY_QUERY_LENGTH}
          value={text}
          onChange={setText}
        />
        {error && (
          <Banner
            icon="warning"
            tone="danger"
            title="Couldn’t save this place"
            message={getErrorMessage(error)}
          />
        )}
        {query === '' ? (
          <DevicePositionRow
            isDisabled={isPending}
            onSelect={savePosition}
            onFailure={() => fieldRef.current?.focus()}
          />
        ) : (
          <CityResults query={query} isDisabled={isPending} onSelect={savePosition} />
        )}
      </YStack>
    </ScrollScreen>
  );
}
