import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { PillRadioGroup } from '@/components/ui/pill-tabs';
import { Text } from '@/components/ui/text';
import { useSetEventRadius } from '@/hooks/use-event-locations';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { EventLocation } from '@/lib/api/generated';

const RADIUS_OPTIONS = [25, 50, 100, 250].map((value) => ({ value, label: `${value} km` }));

interface RadiusPickerProps {
  location: EventLocation;
}

export function RadiusPicker({ location }: RadiusPickerProps): ReactElement {
  const mutation = useSetEventRadius(location.id);

  return (
    <YStack gap="xs">
      <PillRadioGroup
        accessibilityLabel="Distance"
        options={RADIUS_OPTIONS}
        value={mutation.isPending ? mutation.variables : location.radiusKm}
        onChange={mutation.mutate}
      />
      {mutation.error && (
        <Text variant="meta" color="danger" role="alert" aria-live="polite">
          {getErrorMessage(mutation.error)}
        </Text>
      )}
    </YStack>
  );
}
