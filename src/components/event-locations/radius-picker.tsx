import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { ErrorText } from '@/components/ui/error-text';
import { PillRadioGroup } from '@/components/ui/pill-tabs';
import { useSetEventRadius } from '@/hooks/queries/use-event-locations';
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
      <ErrorText message={mutation.error && getErrorMessage(mutation.error)} />
    </YStack>
  );
}
