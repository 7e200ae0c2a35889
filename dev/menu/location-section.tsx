import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ToggleRow } from '@/components/ui/settings-row';

import { DevSection, type DevSectionProps } from './dev-section';

export function LocationSection({ controls }: DevSectionProps): ReactElement {
  const { geolocation } = controls.fakes;
  const { isPermissionDenied } = useStore(geolocation.store);
  return (
    <DevSection title="Location" description="The browser preview is in Manchester.">
      <ToggleRow
        icon="locate"
        label="Deny location access"
        isChecked={isPermissionDenied}
        isDisabled={controls.runtime.services.geolocation !== geolocation}
        onChange={(isDenied) => geolocation.setPermissionDenied(isDenied)}
      />
    </DevSection>
  );
}
