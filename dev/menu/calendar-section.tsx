import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ToggleRow } from '@/components/ui/settings-row';

import { DevSection, type DevSectionProps } from './dev-section';

export function CalendarSection({ controls }: DevSectionProps): ReactElement | null {
  const { deviceCalendar } = controls.fakes;
  const { isPermissionDenied } = useStore(deviceCalendar.store);

  if (controls.runtime.services.deviceCalendar !== deviceCalendar) return null;
  return (
    <DevSection title="Calendar">
      <ToggleRow
        icon="calendar"
        label="Deny calendar access"
        isChecked={isPermissionDenied}
        onChange={(isDenied) => deviceCalendar.store.setState({ isPermissionDenied: isDenied })}
      />
    </DevSection>
  );
}
