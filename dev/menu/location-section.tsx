import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ToggleRow } from '@/components/ui/settings-row';

import { DevSection, type DevSectionProps } from './dev-section';

export function LocationSection({ controls }: DevSectionProps): ReactElement | null {
  const { geolocation } = controls.fakes;
  const { isPermissionDenied } = useStore(geolocation.store);

  if (controls.runtime.services.geolocation !== geolocation) return null;
  return (
    <DevSection title="Location" description="The browser preview is in Manchester.">
      <ToggleRow
        icon="locate"
        label="Deny location access"
        isChecked={isPermissionDenied}
        onChange={(isDenied) => geolocation.setPermissionDenied(isDenied)}
      />
    </DevSection>
  );
}
